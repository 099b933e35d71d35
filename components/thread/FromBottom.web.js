// An inverted list is a mirror image in a browser: its keys, its selection and its reading order run backwards. A
// reversed column scrolls from its end by itself, and keeps its rows in order.
import { useImperativeHandle, useLayoutEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { column, height, space } from '../theme';

/** A row counts as on screen once its first line is. */
const FIRST_LINE = 24;

/** Safari has no scroll anchoring, so it is done here for every browser. @type {import('react').CSSProperties} */
const SCROLLER = {
  flex: 1,
  minHeight: 0,
  display: 'flex',
  flexDirection: 'column-reverse',
  overflowX: 'hidden',
  overflowY: 'auto',
  overflowAnchor: 'none',
  outlineOffset: -2,
};

const styles = StyleSheet.create({ content: { ...column, paddingVertical: space.sm } });

/** How far a row starts above the end, however the list is scrolled. @param {Element} row */
const riseOf = (row) =>
  (row.parentElement?.getBoundingClientRect().bottom ?? 0) - row.getBoundingClientRect().top;

/**
 * @template {{ id: string }} Item
 * @param {import('./FromBottom.js').FromBottomProps<Item>} props
 */
export function FromBottom({ items, renderItem, label, top, onNearTop, onAtBottom, onSeen, ref }) {
  const scroller = useRef(/** @type {HTMLDivElement | null} */ (null));
  /** The rows on screen, which stay still while the list is scrolled up. */
  const anchors = useRef(/** @type {{ row: Element, rise: number }[]} */ ([]));

  function look() {
    const box = scroller.current;
    if (!box) return;
    const frame = box.getBoundingClientRect();
    const shown = [...box.querySelectorAll('[data-row]')].filter((row) => {
      const edges = row.getBoundingClientRect();
      return edges.bottom > frame.top && edges.top + FIRST_LINE <= frame.bottom;
    });
    anchors.current = shown.map((row) => ({ row, rise: riseOf(row) }));
    // The offset is 0 at the end, and negative above it.
    onAtBottom(-box.scrollTop <= height.touch);
    onNearTop(box.scrollHeight + box.scrollTop < 2 * box.clientHeight);
    const newest = shown.at(-1)?.getAttribute('data-row');
    if (newest) onSeen(newest);
  }

  useLayoutEffect(() => {
    const box = /** @type {HTMLDivElement} */ (scroller.current);
    const anchor = anchors.current.findLast(({ row }) => row.isConnected);
    const moved = anchor ? riseOf(anchor.row) - anchor.rise : 0;
    if (Math.abs(moved) >= 1) box.scrollTop = -box.scrollTop <= height.touch ? 0 : box.scrollTop - moved;
    look();
  });

  useImperativeHandle(ref, () => ({ toBottom: () => scroller.current?.scrollTo(0, 0) }));

  return (
    <div ref={scroller} role="region" aria-label={label} tabIndex={0} style={SCROLLER} onScroll={look}>
      <View style={styles.content} onLayout={look}>
        {top}
        {[...items].reverse().map((item) => (
          <div key={item.id} data-row={item.id}>
            {renderItem(item)}
          </div>
        ))}
      </View>
    </div>
  );
}
