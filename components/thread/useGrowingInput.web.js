import { useLayoutEffect, useRef } from 'react';

/** A keyboard on a screen has no Shift+Enter, so its Enter must break the line. */
const hasKeys = () => !matchMedia('(pointer: coarse)').matches;

/** @param {string} value @param {() => void} onEnter */
export function useGrowingInput(value, onEnter) {
  const ref = useRef(/** @type {HTMLTextAreaElement | null} */ (null));

  useLayoutEffect(() => {
    const input = /** @type {HTMLTextAreaElement} */ (ref.current);
    const holder = /** @type {HTMLElement} */ (input.parentElement);
    // The holder keeps its height while the text is measured, or a list above it would lose its place.
    holder.style.height = `${holder.offsetHeight}px`;
    input.style.height = '0';
    input.style.height = value ? `${input.scrollHeight}px` : '';
    holder.style.height = '';
  }, [value]);

  /** @param {import('react').KeyboardEvent} event */
  function onKeyPress(event) {
    if (event.key !== 'Enter' || event.shiftKey || event.nativeEvent.isComposing || !hasKeys()) return;
    event.preventDefault();
    onEnter();
  }

  // A click on a button takes the focus, and a phone's keyboard goes with it.
  return { props: { ref, rows: 1, onKeyPress }, keepFocus: () => ref.current?.focus() };
}
