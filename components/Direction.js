import { createContext, useContext } from 'react';
import { Platform, View } from 'react-native';

const DirectionContext = createContext(/** @type {'ltr' | 'rtl'} */ ('ltr'));

export const DirectionProvider = DirectionContext.Provider;
export const useDirection = () => useContext(DirectionContext);

/**
 * A root view that lays out what it holds in the reading direction.
 * @param {import('react-native').ViewProps} props
 */
export function DirectionRoot({ style, ...props }) {
  const direction = useDirection();
  const directed = Platform.OS === 'web' ? { dir: direction, style } : { style: [style, { direction }] };
  return <View {...props} {...directed} />;
}
