import { useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { Row, Stack } from '@kit/Stack';
import { Text } from '@kit/Text';
import { space } from '@kit/theme';
import { withEnd, withStart } from '../../../utils/forms/slotForm.js';
import { formatTime } from '../../../utils/time.js';
import { useWords } from '../../i18n/useWords';
import { TimeField } from '../hours/TimeField';

const styles = StyleSheet.create({ fields: { alignItems: 'flex-start', paddingBottom: space.sm } });

/** A start and an end to type. @param {{ form: import('./useSlotForm').SlotForm }} props */
export function FreeTimes({ form }) {
  const { t } = useWords();
  const {
    typing,
    values: { slotStart, slotEnd },
  } = form;

  // The verdict on what was typed makes the footer taller. A phone moves the field clear by itself; a browser does not.
  const fields = useRef(
    /** @type {(import('react-native').View & Partial<Pick<Element, 'scrollIntoView'>>) | null} */ (null),
  );
  useEffect(() => {
    const row = fields.current;
    return typing ? () => row?.scrollIntoView?.({ block: 'nearest' }) : undefined;
  }, [typing]);

  /** @param {'slotStart' | 'slotEnd'} name */
  const field = (name) => ({
    ...form.field(name),
    // The notice gives the reason, with its mend.
    ...(form.trouble && { error: undefined, invalid: !form.typing && form.trouble.field === name }),
  });

  return (
    <Stack gap="xs">
      <Text role="heading" size="row" strong>
        {t('slots.free')}
      </Text>
      <Row ref={fields} style={styles.fields}>
        <Stack grow>
          <TimeField
            label={t('slots.start')}
            {...field('slotStart')}
            value={slotStart}
            onChange={(typed) => form.type((values) => withStart(values, typed))}
          />
        </Stack>
        <Stack grow>
          <TimeField
            label={t('slots.end')}
            {...field('slotEnd')}
            value={slotEnd ?? (form.end === undefined ? '' : formatTime(form.end))}
            onChange={(typed) => form.type((values) => withEnd(values, typed))}
          />
        </Stack>
      </Row>
    </Stack>
  );
}
