import { Choice } from '@kit/fields/Choice';
import { PAYMENT_METHODS } from '../../../utils/choices.js';
import { useWords } from '../../i18n/useWords';

/** @import { PaymentMethod } from '../../../utils/types.js' */

/** @param {{ value: string, onChange: (method: PaymentMethod) => void }} props */
export function PaymentChoice(props) {
  const { t } = useWords();
  const options = PAYMENT_METHODS.map((value) => ({ value, label: t(`order.payment.${value}`) }));
  return <Choice label={t('sale.payment')} options={options} {...props} />;
}
