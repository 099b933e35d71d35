import { useState } from 'react';

/** A view's width, 0 until it is laid out, and the `onLayout` that measures it. */
export function useWidth() {
  const [width, setWidth] = useState(0);
  /** A screen that is out of view may have no size. @param {import('react-native').LayoutChangeEvent} event */
  const measure = ({ nativeEvent: { layout } }) => void (layout.width > 0 && setWidth(layout.width));
  return /** @type {const} */ ([width, measure]);
}
