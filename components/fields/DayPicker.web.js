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
  return (
    <input
      type="date"
      aria-label={label}
      value={day}
      disabled={useLocked()}
      max="9998-12-31"
      style={UNSEEN}
      onClick={(event) => event.currentTarget.showPicker()}
      onChange={({ target }) => target.value && onChange(target.value)}
    />
  );
}
