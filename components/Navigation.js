import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo } from 'react';
import { useDirection } from './Direction';
import { useColors } from './theme';

/** Screens draw their own header. In a browser, a card scrolls only once it has a height. */
export const STACK_OPTIONS = { headerShown: false, cardStyle: { flex: 1 } };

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
