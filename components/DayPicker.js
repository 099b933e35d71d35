import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { Tap } from './Tap';

/**
 * @typedef {object} DayPickerProps
 * @property {string} label
 * @property {string} doneLabel
 * @property {string} locale
 * @property {string} day As YYYY-MM-DD.
 * @property {(day: string) => void} onChange
 */

/** Lies unseen over its parent, and opens the platform's calendar. @param {DayPickerProps} props */
export function DayPicker({ label, doneLabel, locale, day, onChange }) {
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);
  // The calendar runs in UTC, so that the day tapped is the day given whatever the phone's zone.
  const calendar = open && (
    <DateTimePicker
      testID="calendar"
      value={new Date(`${day}T12:00:00Z`)}
      timeZoneName="UTC"
      locale={locale}
      display={Platform.OS === 'ios' ? 'inline' : 'default'}
      onDismiss={close}
      onValueChange={(_event, date) => {
        if (Platform.OS === 'android') close();
        onChange(date.toISOString().slice(0, 10));
      }}
    />
  );
  return (
    <>
      <Tap
        aria-label={label}
        aria-valuetext={day}
        onPress={() => setOpen(true)}
        style={StyleSheet.absoluteFill}
      />
      {Platform.OS === 'ios' && open ? (
        <Dialog title={label} onClose={close} actions={<Button label={doneLabel} onPress={close} />}>
          {calendar}
        </Dialog>
      ) : (
        calendar
      )}
    </>
  );
}
