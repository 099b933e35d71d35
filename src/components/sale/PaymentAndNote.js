import { Choice } from '@kit/fields/Choice';
import { TextField } from '@kit/fields/TextField';
import { PAYMENT_METHODS } from '../../../utils/choices.js';
import { useWords } from '../../i18n/useWords';

/** @param {{ form: import('./CustomerField').SaleForm }} props */
export function PaymentAndNote({ form }) {
  const { t } = useWords();
  return (
    <>
      <Choice
        label={t('sale.payment')}
        value={form.values.paymentMethod}
        options={PAYMENT_METHODS.map((value) => ({ value, label: t(`order.payment.${value}`) }))}
        onChange={(chosen) => form.set('paymentMethod', chosen)}
      />
      <TextField label={t('order.notes')} multiline {...form.field('notes')} />
    </>
  );
}
