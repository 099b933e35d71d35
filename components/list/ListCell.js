import { useLayoutEffect, useRef } from 'react';
import { View } from 'react-native';

/**
 * A cell of a FlashList. A layout is reported a moment late, and FlashList throws if the list has lost that row
 * meanwhile: https://github.com/Shopify/flash-list/issues/2291
 * @param {import('react').ComponentPropsWithRef<typeof View> & { index: number }} props
 */
export function ListCell({ index, onLayout, ...props }) {
  const shown = useRef(/** @type {number | null} */ (null));
  useLayoutEffect(() => {
    shown.current = index;
    return () => void (shown.current = null);
  }, [index]);
  return <View {...props} onLayout={(event) => shown.current === index && onLayout?.(event)} />;
}
