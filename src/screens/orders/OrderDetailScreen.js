import { useState } from 'react';
import { useConfirm } from '@kit/Confirm';
import { Page, Screen } from '@kit/Screen';
import { handOverQuestion } from '@shop/orders/handOverQuestion';
import { OrderActions, buttonsFor } from '@shop/orders/OrderActions';
import { OrderCustomer, OrderSummary } from '@shop/orders/OrderFacts';
import { OrderFailure } from '@shop/orders/OrderFailure';
import { OrderTicket } from '@shop/orders/OrderTicket';
import { RejectDialog } from '@shop/orders/RejectDialog';
import { Pending } from '@shop/Pending';
import { useWords } from '../../i18n/useWords';
import { useOnline, useProfile } from '../../state/hooks';
import { useActOnOrderMutation } from '../../state/ordersApi';
import { asFailure, useOrder } from '../../state/views';
import { BackHeader } from '../headers';

/** @import { Order, OrderAction } from '../../../utils/types.js' */

/**
 * What cannot be undone asks first.
 * @param {import('../../i18n/useWords').Words} words
 * @param {Order} order
 * @param {OrderAction} action
 */
function questionBefore(words, order, action) {
  const { t } = words;
  if (action === 'hand-over') return handOverQuestion(words, order.total, order.paymentMethod);
  if (action !== 'cancel') return null;
  return {
    title: t('order.cancelTitle'),
    message: t('order.cancelMessage'),
    yes: t('order.cancelYes'),
    no: t('order.keep'),
    danger: true,
  };
}

/** @param {import('../routes').ScreenProps<'OrderDetail'>} props */
export function OrderDetailScreen({ navigation, route }) {
  const { id } = route.params;
  const words = useWords();
  const { t } = words;
  const confirm = useConfirm();
  const online = useOnline();
  const ownerId = useProfile()?.id ?? '';
  const { order, failure, refetch } = useOrder(id);
  const [act, acting] = useActOnOrderMutation();
  const [rejecting, setRejecting] = useState(false);

  if (!order) {
    return (
      <Screen header={<BackHeader title={t('order.untitled')} />}>
        <Pending failure={failure} onRetry={refetch} />
      </Screen>
    );
  }

  /** @param {OrderAction} action */
  const take = async (action) => {
    if (action === 'reject') return setRejecting(true);
    const question = questionBefore(words, order, action);
    return (!question || (await confirm(question))) && act({ id, action });
  };

  /** @param {{ reason: string }} data */
  async function reject(data) {
    const { error } = await act({ id, action: 'reject', data });
    if (!error) setRejecting(false);
    return asFailure(error);
  }

  /** @param {string} productId */
  function adjustStock(productId) {
    acting.reset();
    navigation.navigate('StockAdjust', { id: productId });
  }

  const buttons = buttonsFor(order, ownerId);
  // The offline banner says it while it is true, and the order is fetched again when it is not.
  const refusal = rejecting || acting.error?.code === 'offline' ? undefined : asFailure(acting.error);

  return (
    <Screen
      header={<BackHeader title={t('order.title', { number: order.number })} />}
      footer={
        (buttons.length > 0 || refusal) && (
          <>
            <OrderFailure failure={refusal} onAdjust={adjustStock} />
            <OrderActions
              buttons={buttons}
              running={acting.isLoading ? acting.originalArgs?.action : undefined}
              disabled={!online}
              onAction={take}
            />
          </>
        )
      }
    >
      <Page>
        <OrderSummary order={order} />
        <OrderTicket order={order} />
        <OrderCustomer order={order} />
      </Page>
      {rejecting && <RejectDialog disabled={!online} onReject={reject} onClose={() => setRejecting(false)} />}
    </Screen>
  );
}
