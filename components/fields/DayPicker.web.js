import { useEffect, useRef } from 'react';
import { useLocked } from '../FormState';

/** @type {import('react').CSSProperties} */
const UNSEEN = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  height: '100%',
  padding: 0,
  border: 0,
  opacity: 0,
  cursor: 'pointer',
};

/** @param {import('./DayPicker.js').DayPickerProps} props */
export function DayPicker({ label, day, onChange }) {
  // Not React's `value`: a leading 0 empties the field for a moment, and React would put the old day back.
  const input = useRef(/** @type {HTMLInputElement | null} */ (null));
  useEffect(() => {
    if (input.current && input.current.value !== day) input.current.value = day;
  }, [day]);
  return (
    <input
      ref={input}
      type="date"
      aria-label={label}
      disabled={useLocked()}
      max="9998-12-31"
      style={UNSEEN}
      onClick={(event) => event.currentTarget.showPicker()}
      onChange={({ target }) => target.value && onChange(target.value)}
      onBlur={({ target }) => (target.value = day)}
    />
  );
}
