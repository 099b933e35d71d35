import { Box } from './Box';
import { DayPicker } from './DayPicker';
import { Field } from './Field';
import { Icon } from '../Icon';
import { Text } from '../Text';

/** @param {import('./Field').FieldProps & import('./DayPicker').DayPickerProps & { shown: string }} props */
export function DayField({ hint, error, shown, ...picker }) {
  return (
    <Field label={picker.label} hint={hint} error={error}>
      <Box padded invalid={Boolean(error)}>
        <Text flex="grow">{shown}</Text>
        <Icon name="calendar" color="muted" />
        <DayPicker {...picker} />
      </Box>
    </Field>
  );
}
