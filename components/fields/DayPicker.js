import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../Button';
import { calendarProps } from './calendar';
import { Dialog } from '../overlays/Dialog';
import { Tap } from '../Tap';

/**
 * @typedef {object} DayPickerProps
 * @property {string} label
 * @property {string} doneLabel
 * @property {string} locale
 * @property {string} day As YYYY-MM-DD.
 * @property {(day: string) => void} onChange
 */

/**
 * Lies unseen over its parent, and opens the platform's calendar: here, that of iOS.
 * @param {DayPickerProps} props
 */
export function DayPicker({ label, doneLabel, locale, day, onChange }) {
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);
  return (
    <>
      <Tap aria-label={label} onPress={() => setOpen(true)} style={StyleSheet.absoluteFill} />
      {open && (
        <Dialog title={label} onClose={close} actions={<Button label={doneLabel} onPress={close} />}>
          <DateTimePicker display="inline" locale={locale} {...calendarProps(day, onChange)} />
        </Dialog>
      )}
    </>
  );
}
