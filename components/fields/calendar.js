/**
 * A phone's calendar runs in UTC, so that the day tapped is the day given whatever its zone.
 * @param {string} day
 * @param {(day: string) => void} onChange
 */
export const calendarProps = (day, onChange) => ({
  value: new Date(`${day}T12:00:00Z`),
  timeZoneName: 'UTC',
  /** @param {unknown} _event @param {Date} date */
  onValueChange: (_event, date) => onChange(date.toISOString().slice(0, 10)),
});
