import debounce from 'lodash/debounce';
import { useEffect, useMemo, useRef } from 'react';
import { useDirection } from './Direction';

const SETTLED_MS = 120;

/**
 * The browser's scroll snapping, which keeps the animation library out of the web build.
 * @template Item
 * @param {import('./Carousel.js').CarouselProps<Item>} props
 */
export function Carousel({ items, index, height, onSwipe, renderSlide }) {
  const strip = useRef(/** @type {HTMLDivElement | null} */ (null));
  const sign = useDirection() === 'rtl' ? -1 : 1;

  useEffect(() => {
    strip.current?.scrollTo({ left: sign * index * strip.current.clientWidth });
  }, [index, sign, items.length]);

  const settle = useMemo(
    () =>
      debounce((/** @type {HTMLElement} */ { scrollLeft, clientWidth }) => {
        if (clientWidth > 0) onSwipe(Math.round(Math.abs(scrollLeft) / clientWidth));
      }, SETTLED_MS),
    [onSwipe],
  );

  return (
    <div
      ref={strip}
      tabIndex={0}
      onScroll={(event) => settle(event.currentTarget)}
      style={{
        display: 'flex',
        height,
        overflowX: 'auto',
        scrollSnapType: 'x mandatory',
        scrollbarWidth: 'none',
      }}
    >
      {items.map((item, place) => (
        <div key={place} style={{ display: 'flex', flex: '0 0 100%', scrollSnapAlign: 'center' }}>
          {renderSlide(item, place)}
        </div>
      ))}
    </div>
  );
}
