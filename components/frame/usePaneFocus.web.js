import { useEffect, useRef } from 'react';

/**
 * Takes the keyboard's focus to the screen that opens, and back to its row when none is left. An endless list would
 * otherwise lie between the two.
 * @param {string | undefined} screen
 */
export function usePaneFocus(screen) {
  const ref = useRef(/** @type {HTMLElement | null} */ (null));
  const opener = useRef(/** @type {HTMLElement | null} */ (null));

  useEffect(() => {
    const focused = /** @type {HTMLElement} */ (document.activeElement);
    const lost = focused === document.body;
    if (!screen) {
      if (lost || focused === ref.current) opener.current?.focus({ preventScroll: true });
      opener.current = null;
      return;
    }
    const inPane = ref.current?.contains(focused);
    if (!lost && !inPane) opener.current = focused;
    // Someone is typing, or a dialog holds the focus.
    if (!focused.matches('input, textarea, [aria-modal] *')) ref.current?.focus({ preventScroll: true });
  }, [screen]);

  return { ref, tabIndex: -1 };
}
