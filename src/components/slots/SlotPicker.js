import { StyleSheet } from 'react-native';
import { Choice } from '@kit/fields/Choice';
import { Icon } from '@kit/Icon';
import { Row, Stack } from '@kit/Stack';
import { Text } from '@kit/Text';
import { SLOT_LENGTHS, withDay, withLength } from '../../../utils/forms/slotForm.js';
import { firstStart } from '../../../utils/hours/offer.js';
import { dayOf, formatTime } from '../../../utils/time.js';
import { dayHoursText } from '../../i18n/hours';
import { useWords } from '../../i18n/useWords';
import { DayChips } from './DayChips';
import { FreeTimes } from './FreeTimes';
import { SlotChips } from './SlotChips';

const styles = StyleSheet.create({ lengths: { minWidth: '56%', maxWidth: '100%' } });

const LENGTH_NAMES = /** @type {const} */ ({ 30: 'halfHour', 60: 'hour', 120: 'twoHours' });

/** The body of a form that chooses a slot. `SlotVerdict` goes in its footer. @param {{ form: import('./useSlotForm').SlotForm }} props */
export function SlotPicker({ form }) {
  const words = useWords();
  const { t } = words;
  const { store, now, change } = form;
  const { day, minutes } = form.values;
  const earliest = firstStart(now);
  return (
    <>
      <DayChips
        store={store}
        now={now}
        day={day}
        onChange={(chosen) => change((values) => withDay(values, chosen))}
      />
      <Row gap="xs">
        <Icon name="clock" size={14} color="muted" />
        <Text size="caption" color="muted" flex="grow">
          {dayHoursText(words, store, day)}
        </Text>
      </Row>
      <Row spread wrap>
        <Stack>
          <Text role="heading" size="row" strong>
            {t('slots.heading')}
          </Text>
          {dayOf(earliest) === day && (
            <Text size="caption" color="muted">
              {t('slots.earliest', { time: formatTime(earliest) })}
            </Text>
          )}
        </Stack>
        <Stack style={styles.lengths}>
          <Choice
            label={t('slots.length')}
            value={String(minutes)}
            options={SLOT_LENGTHS.map((length) => ({
              value: String(length),
              label: t(`slots.lengths.${LENGTH_NAMES[length]}`),
            }))}
            onChange={(length) => change((values) => withLength(values, Number(length)))}
          />
        </Stack>
      </Row>
      <SlotChips form={form} />
      <FreeTimes form={form} />
    </>
  );
}
