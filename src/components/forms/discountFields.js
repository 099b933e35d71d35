// The fields that a product's discount and a promotion have in common.
import { Choice } from '@kit/fields/Choice';
import { DayField } from '@kit/fields/DayField';
import { DISCOUNT_KINDS } from '../../../utils/choices.js';
import { dayOf, endOfDay, lastDayBefore, startOfDay } from '../../../utils/time.js';
import { useWords } from '../../i18n/useWords';
import { AmountField, CountField } from './fields';

/**
 * @typedef {object} Props
 * @property {Pick<import('./useForm').Form<{}>, 'field' | 'errorAt' | 'set'>} form
 * @property {import('../../../utils/forms/discountForm.js').DiscountValues} terms
 * @property {string} [at] What the fields' names start with, such as "discounts[0].".
 */

export const PHASE_TONES = /** @type {const} */ ({
  active: 'success',
  upcoming: 'progress',
  ended: 'neutral',
});

/** A percent or an amount. @param {Props & { hint?: string }} props */
export function SavingFields({ form, terms: { kind }, at = '', hint }) {
  const { t } = useWords();
  const Saving = kind === 'percent' ? CountField : AmountField;
  return (
    <>
      <Choice
        label={t('discounts.kind')}
        value={kind}
        options={DISCOUNT_KINDS.map((value) => ({ value, label: t(`discounts.kinds.${value}`) }))}
        onChange={(chosen) => form.set(`${at}kind`, chosen)}
      />
      <Saving
        label={t(`discounts.values.${kind}`)}
        {...(kind === 'percent' && { unit: '%' })}
        hint={hint}
        {...form.field(`${at}value`, { isAmount: kind === 'fixed' })}
      />
    </>
  );
}

/** The first day and the last. @param {Props} props */
export function PeriodFields({ form, terms: { startsAt, endsAt }, at = '' }) {
  const { t, format } = useWords();

  /** @param {string} day */
  const showing = (day) => ({
    day,
    shown: format.day(day),
    locale: format.locale,
    doneLabel: t('common.done'),
  });

  return (
    <>
      <DayField
        label={t('discounts.firstDay')}
        {...showing(dayOf(startsAt))}
        error={form.errorAt(`${at}startsAt`)}
        onChange={(day) => form.set(`${at}startsAt`, startOfDay(day))}
      />
      <DayField
        label={t('discounts.lastDay')}
        {...showing(lastDayBefore(endsAt))}
        error={endsAt <= startsAt ? t('field.ends_before_start') : form.errorAt(`${at}endsAt`)}
        onChange={(day) => form.set(`${at}endsAt`, endOfDay(day))}
      />
    </>
  );
}
