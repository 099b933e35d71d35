import { memo } from 'react';
import { Notice } from '@kit/Notice';
import { Text } from '@kit/Text';
import { withSlot } from '../../../utils/forms/slotForm.js';
import { fitsHours, slotOf } from '../../../utils/hours/slots.js';
import { dayOf, formatTime } from '../../../utils/time.js';
import { slotText } from '../../i18n/slots';
import { useWords } from '../../i18n/useWords';

/** @import { Span } from '../../../utils/hours/opening.js' */

/** Names what a mend changes. @param {import('../../i18n/useWords').Words} words @param {Span} span @param {Span} mend @param {number} now */
function mendText(words, span, mend, now) {
  if (mend.start === span.start) return words.t('slots.endAt', { time: formatTime(mend.end) });
  if (dayOf(mend.start) === dayOf(span.start))
    return words.t('slots.startAt', { time: formatTime(mend.start) });
  return slotText(words, slotOf(mend), now);
}

/**
 * The chosen slot with its date, or why it cannot be booked and the nearest that can. It stands above the main
 * button, where neither a long day of slots nor the keyboard hides it.
 * @param {{ form: import('./useSlotForm').SlotForm }} props
 */
function Verdict({ form: { store, now, span, trouble, change } }) {
  const words = useWords();
  const { t } = words;
  if (!span) return null;
  if (trouble) {
    const { cause, at, mend } = trouble;
    return (
      <Notice
        text={t(`slots.causes.${cause}`, { time: at === undefined ? '' : formatTime(at) })}
        action={
          mend && {
            label: mendText(words, span, mend, now),
            onPress: () => change((values) => withSlot(values, mend, store)),
          }
        }
      />
    );
  }
  const slot = slotOf(span);
  const text = slotText(words, slot, now);
  if (!fitsHours(slot, store)) return <Notice tone="note" text={t('slots.outsideNow')} detail={text} />;
  return (
    <Text size="row" strong center aria-live="polite">
      {text}
    </Text>
  );
}

/** It holds still while a time is being typed. */
export const SlotVerdict = memo(Verdict, (_before, { form }) => form.typing);
