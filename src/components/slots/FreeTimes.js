import { StyleSheet } from 'react-native';
import { Row, Stack } from '@kit/Stack';
import { Text } from '@kit/Text';
import { withEnd, withStart } from '../../../utils/forms/slotForm.js';
import { formatTime } from '../../../utils/time.js';
import { useWords } from '../../i18n/useWords';
import { TimeField } from '../hours/TimeField';

const styles = StyleSheet.create({ fields: { alignItems: 'flex-start' } });

/** A start and an end to type. @param {{ form: import('./useSlotForm').SlotForm }} props */
export function FreeTimes({ form }) {
  const { t } = useWords();
  const { slotStart, slotEnd } = form.values;

  /** @param {'slotStart' | 'slotEnd'} name */
  const field = (name) => ({
    ...form.field(name),
    // The notice gives the reason, with its mend.
    ...(form.trouble && { error: undefined, invalid: form.trouble.field === name }),
  });

  return (
    <Stack gap="xs">
      <Text role="heading" size="row" strong>
        {t('slots.free')}
      </Text>
      <Row style={styles.fields}>
        <Stack grow>
          <TimeField
            label={t('slots.start')}
            {...field('slotStart')}
            value={slotStart}
            onChange={(typed) => form.change((values) => withStart(values, typed))}
          />
        </Stack>
        <Stack grow>
          <TimeField
            label={t('slots.end')}
            {...field('slotEnd')}
            value={slotEnd ?? (form.end === undefined ? '' : formatTime(form.end))}
            onChange={(typed) => form.change((values) => withEnd(values, typed))}
          />
        </Stack>
      </Row>
    </Stack>
  );
}
