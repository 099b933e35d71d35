import { DefaultTheme, NavigationContainer, useIsFocused } from '@react-navigation/native';
import { useMemo } from 'react';
import { Platform } from 'react-native';
import { useDirection } from '../Direction';
import { Stack } from '../Stack';
import { useColors } from '../theme';

/** @import { ReactNode } from 'react' */

const IN_BROWSER = Platform.OS === 'web';

/**
 * A browser keeps the other screens in the page, where the keyboard would reach them.
 * @param {{ children: ReactNode }} props
 */
function HiddenWhenAway({ children }) {
  const away = !useIsFocused() && IN_BROWSER;
  return (
    <Stack grow style={/** @type {object} */ (away ? { visibility: 'hidden' } : {})}>
      {children}
    </Stack>
  );
}

/** Screens draw their own header. */
export const TAB_PROPS = {
  screenLayout: (/** @type {{ children: ReactNode }} */ { children }) => (
    <HiddenWhenAway>{children}</HiddenWhenAway>
  ),
  screenOptions: { headerShown: false },
};

export const STACK_PROPS = {
  ...TAB_PROPS,
  screenOptions: {
    ...TAB_PROPS.screenOptions,
    // In a browser, a card scrolls only once it has a height.
    cardStyle: { flex: 1 },
    // And a detached screen has no size: its list would lose its place, and find every row in view.
    detachPreviousScreen: !IN_BROWSER,
  },
};

/**
 * React Navigation's container, in the kit's colours and direction.
 * @template {object} Routes
 * @param {Parameters<typeof NavigationContainer<Routes>>[0] & { title: string }} props
 */
export function Navigation({ title, ...props }) {
  const { page } = useColors();
  const theme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: page } }),
    [page],
  );
  return (
    <NavigationContainer
      theme={theme}
      direction={useDirection()}
      documentTitle={{ formatter: () => title }}
      {...props}
    />
  );
}
