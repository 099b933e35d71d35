import { TextField } from '@kit/fields/TextField';
import { useWords } from '../../i18n/useWords';
import { PaymentChoice } from '../orders/PaymentChoice';

/** @param {{ form: import('./CustomerField').SaleForm }} props */
export function PaymentAndNote({ form }) {
  const { t } = useWords();
  return (
    <>
      <PaymentChoice
        value={form.values.paymentMethod}
        onChange={(chosen) => form.set('paymentMethod', chosen)}
      />
      <TextField label={t('order.notes')} multiline {...form.field('notes')} />
    </>
  );
}
