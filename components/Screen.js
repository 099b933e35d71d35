import { useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AboveKeyboard, FooterHeightProvider, Scroll } from './keyboard';
import { column, space, themed } from './theme';

/** @import { ReactNode } from 'react' */

const useStyles = themed((colors) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  body: { ...column, flex: 1 },
  page: { ...column, padding: space.lg, gap: space.md },
  footer: { backgroundColor: colors.card, borderTopWidth: 1, borderColor: colors.line },
  actions: { ...column, paddingHorizontal: space.lg, paddingVertical: space.md, gap: space.sm },
}));

/**
 * A header, a body, and the main action pinned at the bottom.
 * @param {{ header?: ReactNode, footer?: ReactNode, inTabs?: boolean, children: ReactNode }} props
 */
export function Screen({ header, footer, inTabs, children }) {
  const styles = useStyles();
  const [footerHeight, setFooterHeight] = useState(0);
  const { bottom } = useSafeAreaInsets();
  const clearOfHomeBar = { paddingBottom: inTabs ? 0 : bottom };
  return (
    <View style={[styles.screen, !footer && clearOfHomeBar]}>
      {header}
      <FooterHeightProvider value={footer ? footerHeight : 0}>{children}</FooterHeightProvider>
      {Boolean(footer) && (
        <AboveKeyboard style={[styles.footer, clearOfHomeBar]}>
          <View
            style={styles.actions}
            onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
          >
            {footer}
          </View>
        </AboveKeyboard>
      )}
    </View>
  );
}

/**
 * A body that scrolls as a whole, under a `banner` as wide as the window.
 * @param {{ banner?: ReactNode, children: ReactNode }} props
 */
export function Page({ banner, children }) {
  return (
    <Scroll keyboardShouldPersistTaps="handled" tabIndex={0}>
      {banner}
      <View style={useStyles().page}>{children}</View>
    </Scroll>
  );
}

/** A body that holds a list, which does its own scrolling. @param {{ children: ReactNode }} props */
export function Body({ children }) {
  return <View style={useStyles().body}>{children}</View>;
}
