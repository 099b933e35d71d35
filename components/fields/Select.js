import { StyleSheet, View } from 'react-native';
import PickerSelect from 'react-native-picker-select';
import { Box } from './Box';
import { Field } from './Field';
import { useLocked } from '../FormState';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { height, useDark } from '../theme';

// The platform's own picker lies unseen over a box that is drawn like every other field.
const COVER = /** @type {const} */ ({ position: 'absolute', top: 0, bottom: 0, start: 0, end: 0 });
const UNSEEN = { height: '100%', minHeight: height.field, opacity: 0 };
const pickerStyles = { viewContainer: COVER, headlessAndroidContainer: UNSEEN, inputWeb: UNSEEN };
const styles = StyleSheet.create({ cover: COVER, touch: { minHeight: height.field } });

/**
 * @param {import('./Field').FieldProps & {
 *   value: string,
 *   options: { value: string, label: string }[],
 *   emptyLabel: string,
 *   doneLabel: string,
 *   onChange: (value: string) => void,
 * }} props
 */
export function Select({ label, hint, error, value, options, emptyLabel, doneLabel, onChange }) {
  const chosen = options.find((option) => option.value === value);
  return (
    <Field label={label} hint={hint} error={error}>
      <Box padded invalid={Boolean(error)}>
        <Text typed flex="grow" color={chosen ? 'ink' : 'muted'} aria-hidden>
          {chosen?.label ?? emptyLabel}
        </Text>
        <Icon name="chevron-down" color="muted" />
        <View style={styles.cover}>
          <PickerSelect
            value={value}
            disabled={useLocked()}
            items={options}
            placeholder={{ label: emptyLabel, value: '' }}
            onValueChange={(picked) => picked !== value && onChange(picked)}
            doneText={doneLabel}
            darkTheme={useDark()}
            pickerProps={{ accessibilityLabel: label }}
            touchableWrapperProps={{ accessibilityLabel: label, accessibilityValue: { text: chosen?.label } }}
            style={/** @type {import('react-native-picker-select').PickerStyle} */ (pickerStyles)}
          >
            <View style={styles.touch} />
          </PickerSelect>
        </View>
      </Box>
    </Field>
  );
}
