import { Pressable, StyleSheet } from 'react-native';
import { height } from './theme';

const styles = StyleSheet.create({
  target: { minHeight: height.touch, minWidth: height.touch, justifyContent: 'center' },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.45 },
});

/**
 * Anything that can be tapped: large enough for a thumb, and showing that it was pressed.
 * @param {Omit<import('react-native').PressableProps, 'style'> & Pick<import('react-native').ViewProps, 'style'>} props
 */
export function Tap({ style, ...props }) {
  return (
    <Pressable
      role="button"
      {...props}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        props.disabled && styles.disabled,
      ]}
    />
  );
}
