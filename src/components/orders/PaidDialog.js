import { useState } from 'react';
import { Button } from '@kit/Button';
import { Dialog } from '@kit/overlays/Dialog';
import { Text } from '@kit/Text';
import { useWords } from '../../i18n/useWords';
import { PaymentChoice } from './PaymentChoice';

/** @import { Order, PaymentMethod } from '../../../utils/types.js' */

/**
 * Confirms a delivery, with its amount and how that was paid at the door.
 * @param {object} props
 * @param {Pick<Order, 'number' | 'total' | 'paymentMethod'>} props.order
 * @param {Record<PaymentMethod, string>} props.messages What follows from each way of paying.
 * @param {boolean} props.disabled
 * @param {(payment: { paymentMethod: PaymentMethod }) => void} props.onConfirm
 * @param {() => void} props.onClose
 */
export function PaidDialog({ order, messages, disabled, onConfirm, onClose }) {
  const { t, format } = useWords();
  const [paymentMethod = order.paymentMethod, choose] = useState(
    /** @type {PaymentMethod | undefined} */ (undefined),
  );
  return (
    <Dialog
      title={t('order.deliverTitle', { number: order.number })}
      onClose={onClose}
      actions={
        <>
          <Button
            label={t('order.deliverYes')}
            disabled={disabled}
            onPress={() => onConfirm({ paymentMethod })}
          />
          <Button kind="quiet" label={t('common.back')} onPress={onClose} />
        </>
      }
    >
      <Text size="display" strong color="primary">
        {format.money(order.total)}
      </Text>
      <PaymentChoice value={paymentMethod} onChange={choose} />
      <Text color="muted">{messages[paymentMethod]}</Text>
    </Dialog>
  );
}
