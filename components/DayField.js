import { View } from 'react-native';
import { DayPicker } from './DayPicker';
import { Field, useBoxStyles } from './Field';
import { Icon } from './Icon';
import { Text } from './Text';

/** @param {import('./Field').FieldProps & import('./DayPicker').DayPickerProps & { shown: string }} props */
export function DayField({ hint, error, shown, ...picker }) {
  const box = useBoxStyles();
  return (
    <Field label={picker.label} hint={hint} error={error}>
      <View style={[box.box, box.padded, Boolean(error) && box.invalid]}>
        <Text flex="grow">{shown}</Text>
        <Icon name="calendar" color="muted" />
        <DayPicker {...picker} />
      </View>
    </Field>
  );
}
