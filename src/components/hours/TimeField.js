import { CountField } from '../forms/fields';

/** The decimal keypad's dot or comma serves as the colon. @param {import('@kit/fields/TextField').TextFieldProps} props */
export const TimeField = (props) => (
  <CountField inputMode="decimal" autoComplete="off" autoCorrect={false} selectTextOnFocus {...props} />
);
