import { Card } from '@kit/Card';
import { Choice } from '@kit/Choice';
import { Field } from '@kit/Field';
import { TextField } from '@kit/TextField';
import { FULFILMENTS, PAYMENT_METHODS } from '../../../utils/choices.js';
import { useWords } from '../../i18n/useWords';
import { FULFILMENT_ICONS } from '../orders/OrderRow';

/**
 * How the order reaches the customer, and how it is paid.
 * @param {{ form: import('./CustomerCard').SaleForm }} props
 */
export function TermsCard({ form }) {
  const { t } = useWords();
  const { fulfilment, paymentMethod } = form.values;
  return (
    <Card>
      <Choice
        label={t('sale.fulfilment')}
        value={fulfilment}
        options={FULFILMENTS.map((value) => ({
          value,
          icon: FULFILMENT_ICONS[value],
          label: t(`order.fulfilment.${value}`),
        }))}
        onChange={(chosen) => form.set('fulfilment', chosen)}
      />
      {fulfilment === 'delivery' && (
        <TextField label={t('sale.address')} multiline {...form.field('address')} />
      )}
      <Field label={t('sale.payment')}>
        <Choice
          label={t('sale.payment')}
          value={paymentMethod}
          options={PAYMENT_METHODS.map((value) => ({ value, label: t(`order.payment.${value}`) }))}
          onChange={(chosen) => form.set('paymentMethod', chosen)}
        />
      </Field>
      <TextField label={t('order.notes')} multiline {...form.field('notes')} />
    </Card>
  );
}
