import { Badge } from '@kit/Badge';
import { Button, IconButton } from '@kit/Button';
import { Card, Divider } from '@kit/Card';
import { Choice } from '@kit/Choice';
import { DayField } from '@kit/DayField';
import { FieldError } from '@kit/Field';
import { Row, Stack } from '@kit/Stack';
import { Text } from '@kit/Text';
import { DISCOUNT_KINDS } from '../../../utils/choices.js';
import { newDiscount, previewPrices } from '../../../utils/forms/productForm.js';
import { LIMITS } from '../../../utils/limits.js';
import { discountPhase } from '../../../utils/pricing.js';
import { dayOf, endOfDay, lastDayBefore, startOfDay } from '../../../utils/time.js';
import { useWords } from '../../i18n/useWords';
import { serverNow } from '../../platform/clock';
import { AmountField, CountField } from '../forms/fields';
import { Price } from './Price';

/**
 * @typedef {import('../forms/useForm').Form<import('../../../utils/forms/productForm.js').ProductValues>} ProductForm
 */

const PHASE_TONES = /** @type {const} */ ({ active: 'success', upcoming: 'progress', ended: 'neutral' });

/** @param {{ form: ProductForm, index: number, price: number | undefined }} props */
function Discount({ form, index, price }) {
  const { t, format } = useWords();
  const { discounts } = form.values;
  const { kind, startsAt, endsAt } = discounts[index];
  const at = `discounts[${index}]`;
  const place = index + 1;
  const phase = discountPhase({ startsAt, endsAt }, serverNow());
  const Saving = kind === 'percent' ? CountField : AmountField;

  /** @param {string} day */
  const showing = (day) => ({
    day,
    shown: format.day(day),
    locale: format.locale,
    doneLabel: t('common.done'),
  });

  return (
    <Stack gap="md">
      <Row>
        <Row grow wrap>
          <Text strong>{t('discounts.one', { place })}</Text>
          <Badge tone={PHASE_TONES[phase]} label={t(`discounts.phases.${phase}`)} />
        </Row>
        <IconButton
          icon="trash-2"
          label={t('discounts.remove', { place })}
          onPress={() =>
            form.set(
              'discounts',
              discounts.filter((_discount, other) => other !== index),
            )
          }
        />
      </Row>
      <Choice
        label={t('discounts.kind')}
        value={kind}
        options={DISCOUNT_KINDS.map((value) => ({ value, label: t(`discounts.kinds.${value}`) }))}
        onChange={(chosen) => form.set(`${at}.kind`, chosen)}
      />
      <Saving
        label={t(`discounts.values.${kind}`)}
        {...(kind === 'percent' && { unit: '%' })}
        hint={price === undefined ? undefined : t('discounts.result', { price: format.money(price) })}
        {...form.field(`${at}.value`, { isAmount: kind === 'fixed' })}
      />
      <DayField
        label={t('discounts.firstDay')}
        {...showing(dayOf(startsAt))}
        error={form.errorAt(`${at}.startsAt`)}
        onChange={(day) => form.set(`${at}.startsAt`, startOfDay(day))}
      />
      <DayField
        label={t('discounts.lastDay')}
        {...showing(lastDayBefore(endsAt))}
        error={endsAt <= startsAt ? t('field.ends_before_start') : form.errorAt(`${at}.endsAt`)}
        onChange={(day) => form.set(`${at}.endsAt`, endOfDay(day))}
      />
      <Divider />
    </Stack>
  );
}

/** @param {{ form: ProductForm }} props */
export function DiscountsCard({ form }) {
  const { t } = useWords();
  const { discounts } = form.values;
  const preview = previewPrices(form.values);
  return (
    <Card title={t('discounts.title')}>
      {discounts.map((_discount, index) => (
        <Discount key={index} form={form} index={index} price={preview.discounts[index]?.price} />
      ))}
      <FieldError error={form.errorAt('discounts')} />
      {discounts.length > 0 && preview.price > 0 && (
        <Row spread wrap>
          <Text>{t('discounts.priceNow')}</Text>
          <Price
            product={{
              price: preview.price,
              discounts: preview.discounts.filter((discount) => discount !== null),
            }}
          />
        </Row>
      )}
      {discounts.length < LIMITS.discounts && (
        <Button
          kind="secondary"
          icon="tag"
          label={t('discounts.add')}
          onPress={() => form.set('discounts', [...discounts, newDiscount(serverNow())])}
        />
      )}
    </Card>
  );
}
