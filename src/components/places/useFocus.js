import { useState } from 'react';

/** @import { Area, Pin } from '../../../utils/types.js' */

/**
 * What a `ShopMap` shows: `first`, until it is sent somewhere else.
 * @param {(Pin | Area)[]} first
 */
export function useFocus(first) {
  const [focus, setFocus] = useState({ show: first, turn: 0 });
  return {
    focus,
    goTo: (/** @type {Pin} */ pin) => setFocus(({ turn }) => ({ show: [pin], turn: turn + 1 })),
  };
}
