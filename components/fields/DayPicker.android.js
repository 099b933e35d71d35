import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { StyleSheet } from 'react-native';
import { calendarProps } from './calendar';
import { Tap } from '../Tap';

/**
 * Opened by a call: as a component, the calendar would lose its selection whenever the form redrew.
 * @param {import('./DayPicker.js').DayPickerProps} props
 */
export function DayPicker({ label, day, onChange }) {
  return (
    <Tap
      aria-label={label}
      onPress={() => DateTimePickerAndroid.open(calendarProps(day, onChange))}
      style={StyleSheet.absoluteFill}
    />
  );
}
