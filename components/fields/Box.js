import { useState } from 'react';
import { View } from 'react-native';
import { height, radius, space, themed } from '../theme';

const useStyles = themed((colors) => ({
  box: {
    minHeight: height.field,
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.control,
    backgroundColor: colors.card,
  },
  padded: { paddingHorizontal: space.md, gap: space.sm },
  bare: { borderColor: 'transparent' },
  focused: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
  invalid: { borderColor: colors.error, boxShadow: `0 0 0 1px ${colors.error}` },
}));

/**
 * The outline that every kind of input sits in. It shows the focus of whatever it holds.
 * @param {import('react-native').ViewProps & { invalid?: boolean, padded?: boolean, bare?: boolean }} props
 */
export function Box({ invalid, padded, bare, style, children }) {
  const styles = useStyles();
  const [focused, setFocused] = useState(false);
  return (
    <View
      onFocus={() => setFocused(true)}
      onBlur={() => setFocused(false)}
      style={[
        styles.box,
        padded && styles.padded,
        bare && styles.bare,
        focused && styles.focused,
        invalid && styles.invalid,
        style,
      ]}
    >
      {children}
    </View>
  );
}
