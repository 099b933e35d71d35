import { StyleSheet, View } from 'react-native';
import { space } from './theme';

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  top: { alignItems: 'flex-start' },
  spread: { justifyContent: 'space-between' },
  wrap: { flexWrap: 'wrap', rowGap: space.xs },
  grow: { flex: 1, minWidth: 0 },
});

/** @typedef {import('react-native').ViewProps & { gap?: keyof typeof space, grow?: boolean }} StackProps */

/** Children one under another. @param {StackProps} props */
export function Stack({ gap, grow, style, ...props }) {
  return <View {...props} style={[gap && { gap: space[gap] }, grow && styles.grow, style]} />;
}

/** Children side by side. @param {StackProps & { top?: boolean, spread?: boolean, wrap?: boolean }} props */
export function Row({ gap = 'sm', top, spread, wrap, style, ...props }) {
  const layout = [styles.row, top && styles.top, spread && styles.spread, wrap && styles.wrap];
  return <Stack {...props} gap={gap} style={[layout, style]} />;
}
