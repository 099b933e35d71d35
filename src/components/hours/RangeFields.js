import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from '@kit/Button';
import { Icon } from '@kit/Icon';
import { Row, Stack } from '@kit/Stack';
import { Text } from '@kit/Text';
import { readRange } from '../../../utils/forms/hoursForm.js';
import { parseTime } from '../../../utils/hours/typedTime.js';
import { fieldErrorText } from '../../i18n/failures';
import { useWords } from '../../i18n/useWords';
import { TimeField } from './TimeField';

/** @import { FieldError } from '../../../utils/errorCodes.js' */
/** @import { Range } from '../../../utils/hours/week.js' */

const styles = StyleSheet.create({ fields: { alignItems: 'flex-start' } });

/**
 * Checked once it has been left with something in it, or once the form has refused it.
 * @param {Omit<import('@kit/fields/TextField').TextFieldProps, 'error'> & { value: string, refusal?: FieldError }} props
 */
function CheckedTime({ refusal, ...field }) {
  const words = useWords();
  const [left, setLeft] = useState(false);
  const code = refusal?.code ?? (left ? parseTime(field.value).code : undefined);
  return (
    <Stack grow>
      <TimeField
        {...field}
        error={code && fieldErrorText(words, { field: '', code })}
        onBlur={() => setLeft(field.value !== '')}
      />
    </Stack>
  );
}

/**
 * One range of a day: when it opens, and when it closes.
 * @param {object} props
 * @param {Range} props.range
 * @param {string} props.day Its name.
 * @param {number} props.place From 1.
 * @param {(end: number) => FieldError | undefined} props.refusalAt
 * @param {(range: Range) => void} props.onChange
 * @param {() => void} [props.onRemove]
 */
export function RangeFields({ range, day, place, refusalAt, onChange, onRemove }) {
  const { t } = useWords();
  const labels = [t(place === 1 ? 'hours.day.opens' : 'hours.day.reopens'), t('hours.day.closes')];
  const [open, close] = readRange(range) ?? [];
  const runsIntoNextDay = open !== undefined && close !== undefined && close <= open && close !== '00:00';
  return (
    <Stack gap="xs">
      <Row style={styles.fields}>
        {labels.map((label, end) => (
          <CheckedTime
            key={end}
            label={label}
            aria-label={t('hours.day.time', { label, day, place })}
            value={range[end]}
            refusal={refusalAt(end)}
            onChange={(typed) => onChange(end === 0 ? [typed, range[1]] : [range[0], typed])}
          />
        ))}
        {onRemove && (
          <Stack gap="xs">
            {/* As tall as a label at any text size, so that the button lines up with the fields. */}
            <Text size="small" aria-hidden>
              {'\u00a0'}
            </Text>
            <IconButton icon="x" label={t('hours.day.remove', { place })} onPress={onRemove} />
          </Stack>
        )}
      </Row>
      {runsIntoNextDay && (
        <Row gap="xs">
          <Icon name="moon" size={14} color="muted" />
          <Text size="caption" color="muted">
            {t('hours.day.nextDay', { time: close })}
          </Text>
        </Row>
      )}
    </Stack>
  );
}
