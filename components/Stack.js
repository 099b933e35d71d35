import { StyleSheet, View } from 'react-native';
import { space } from './theme';

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  spread: { justifyContent: 'space-between' },
  wrap: { flexWrap: 'wrap', maxWidth: '100%', rowGap: space.xs },
  even: { alignItems: 'stretch' },
  grow: { flex: 1, minWidth: 0 },
});

/** @typedef {import('react').ComponentPropsWithRef<typeof View> & { gap?: keyof typeof space, grow?: boolean }} StackProps */

/** Children one under another. @param {StackProps} props */
export function Stack({ gap, grow, style, ...props }) {
  return <View {...props} style={[gap && { gap: space[gap] }, grow && styles.grow, style]} />;
}

/** Children side by side. @param {StackProps & { even?: boolean, spread?: boolean, wrap?: boolean }} props */
export function Row({ gap = 'sm', even, spread, wrap, style, ...props }) {
  const layout = [styles.row, even && styles.even, spread && styles.spread, wrap && styles.wrap];
  return <Stack {...props} gap={gap} style={[layout, style]} />;
}
