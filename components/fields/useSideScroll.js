import { useCallback, useEffect, useRef, useState } from 'react';
import { Platform } from 'react-native';
import { useDirection } from '../Direction';
import { height } from '../theme';

/** @import { NativeScrollEvent, ScrollView, View } from 'react-native' */

const IN_BROWSER = Platform.OS === 'web';
/** What an arrow covers, at either edge. */
const EDGE = height.touch;
/** A wheel that counts in lines moves this far for each. */
const LINE = 32;

/**
 * A mouse's wheel turns one way only. At the row's end it goes back to the page.
 * @param {HTMLElement} row
 * @param {1 | -1} sign
 */
function followWheel(row, sign) {
  // The arrows lie over the row, in its parent.
  const frame = row.parentElement;
  /** @param {WheelEvent} event */
  function turn(event) {
    if (event.ctrlKey || Math.abs(event.deltaX) >= Math.abs(event.deltaY)) return;
    const before = row.scrollLeft;
    row.scrollLeft += sign * event.deltaY * (event.deltaMode === event.DOM_DELTA_PIXEL ? 1 : LINE);
    if (row.scrollLeft !== before) event.preventDefault();
  }
  frame?.addEventListener('wheel', turn, { passive: false });
  return () => frame?.removeEventListener('wheel', turn);
}

/** A row that scrolls sideways. Every distance here is from the start of the line, in either direction of reading. */
export function useSideScroll() {
  const rtl = useDirection() === 'rtl';
  const scroller = useRef(/** @type {ScrollView | null} */ (null));
  const content = useRef(/** @type {View | null} */ (null));
  const [shown, setShown] = useState(0);
  const [total, setTotal] = useState(0);
  const scrolled = useRef(0);
  const [offset, setOffset] = useState(0);

  // From right to left, a browser counts down from 0, and a phone still counts from the left.
  const scrollTo = useCallback(
    (/** @type {number} */ distance, /** @type {number} */ whole) => {
      const mirrored = IN_BROWSER ? -distance : whole - shown - distance;
      scroller.current?.scrollTo({ x: rtl ? mirrored : distance });
    },
    [rtl, shown],
  );

  /** @param {{ nativeEvent: NativeScrollEvent }} event */
  function onScroll({
    nativeEvent: {
      contentOffset: { x },
    },
  }) {
    scrolled.current = rtl && !IN_BROWSER ? total - shown - x : Math.abs(x);
    setOffset(scrolled.current);
  }

  const reveal = useCallback(
    (/** @type {View} */ item) => {
      const row = content.current;
      if (!row || shown === 0) return;
      // The row is measured again, since the item may have only just joined it.
      row.measure((_x, _y, whole) =>
        item.measureLayout(row, (left, _top, width) => {
          const start = rtl ? whole - left - width : left;
          if (start - EDGE < scrolled.current) scrollTo(Math.max(0, start - EDGE), whole);
          else if (start + width + EDGE > scrolled.current + shown)
            scrollTo(start + width + EDGE - shown, whole);
        }),
      );
    },
    [rtl, shown, scrollTo],
  );

  useEffect(
    () => (IN_BROWSER ? followWheel(scroller.current?.getScrollableNode(), rtl ? -1 : 1) : undefined),
    [rtl],
  );

  return {
    content,
    reveal,
    moreBefore: offset > 1,
    moreAfter: shown > 0 && total - shown - offset > 1,
    /** @param {1 | -1} pages */
    turnPage: (pages) => scrollTo(scrolled.current + pages * (shown - 3 * EDGE), total),
    /** @type {import('react').ComponentPropsWithRef<typeof ScrollView>} */
    scrollProps: {
      ref: scroller,
      onScroll,
      scrollEventThrottle: 50,
      onLayout: ({ nativeEvent }) => setShown(nativeEvent.layout.width),
      onContentSizeChange: setTotal,
    },
  };
}
