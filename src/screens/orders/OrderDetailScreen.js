import { useState } from 'react';
import { useConfirm } from '@kit/overlays/Confirm';
import { Screen } from '@kit/frame/Screen';
import { handOverQuestion } from '@shop/orders/handOverQuestion';
import { OrderActions, actionsFor } from '@shop/orders/OrderActions';
import { OrderFailure } from '@shop/orders/OrderFailure';
import { StatusBand } from '@shop/orders/StatusBand';
import { canBeGivenPlace } from '../../../utils/orderStatus.js';
import { useWords } from '../../i18n/useWords';
import { useOnline, useProfile } from '../../state/hooks';
import { useActOnOrderMutation } from '../../state/requests/ordersApi';
import { useWrite } from '../../state/useWrite';
import { useOrder } from '../../state/views';
import { BackHeader } from '../headers';
import { useAttempt } from '../useAttempt';
import { Waiting } from '../Waiting';
import { OrderPage } from './OrderPage';
import { useShortages } from './useShortages';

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

/** @param {{ order: Order } & import('../routes').TabProps} props */
function OrderDetail({ order, navigation }) {
  const { id, number, status } = order;
  const words = useWords();
  const { t } = words;
  const confirm = useConfirm();
  const online = useOnline();
  const ownerId = useProfile()?.id ?? '';
  const write = useWrite();
  const [actOnOrder] = useActOnOrderMutation();
  const attempt = /** @type {typeof useAttempt<OrderAction>} */ (useAttempt)();
  const [askedToReject, setRejecting] = useState(false);
  const { pinned, rare } = actionsFor(order, ownerId);
  // The dialog closes once the order can no longer be rejected, by this device's doing or another's.
  const rejecting = askedToReject && pinned.includes('reject');

  // A failure is told while its action can still be taken, or while it explains why that no longer can.
  const { failure } = attempt;
  const holds =
    [...pinned, ...rare].some((action) => action === attempt.action) ||
    (failure?.code === 'invalid_transition' && failure.details.status === status);
  const refusal = useShortages(holds ? failure : undefined);

  /** @param {OrderAction} action @param {{ reason: string }} [data] */
  const send = (action, data) =>
    write({
      about: `${t('order.title', { number })} · ${t(`order.actions.${action}`)}`,
      subjectId: id,
      request: (idempotencyKey) => actOnOrder({ id, action, data, idempotencyKey }),
    });

  /** @param {OrderAction} name */
  async function take(name) {
    if (name === 'reject') return setRejecting(true);
    const question = questionBefore(words, order, name);
    if (!question || (await confirm(question))) await attempt.run(name, () => send(name));
  }

  /** @param {{ reason: string }} data */
  const reject = (data) => attempt.run('reject', () => send('reject', data));

  /** @type {import('@kit/overlays/Menu').MenuItem[]} */
  const menu = rare.map((action) => ({
    icon: action === 'cancel' ? 'x-circle' : 'check-circle',
    label: t(`order.actions.${action}`),
    danger: action === 'cancel',
    disabled: !online || attempt.running,
    onPress: () => take(action),
  }));
  // An order from before the first area has no warning to lead there.
  if (canBeGivenPlace(order))
    menu.unshift({
      icon: 'map-pin',
      label: t('place.set'),
      onPress: () => navigation.navigate('OrderPlace', { id }),
    });

  return (
    <Screen
      header={<BackHeader title={t('order.title', { number })} menu={menu} />}
      footer={
        (pinned.length > 0 || refusal.failure) && (
          <>
            {!rejecting && <OrderFailure {...refusal} />}
            <OrderActions
              actions={pinned}
              running={attempt.running ? attempt.action : undefined}
              disabled={!online}
              onAction={take}
            />
          </>
        )
      }
    >
      <StatusBand order={order} />
      <OrderPage order={order} />
    </Screen>
  );
}

/** @param {import('../routes').ScreenProps<'OrderDetail'>} props */
export function OrderDetailScreen({ route, navigation }) {
  const { t } = useWords();
  const { order, failure, refetch } = useOrder(route.params.id);
  if (order) return <OrderDetail order={order} navigation={navigation} />;
  return <Waiting title={t('order.untitled')} failure={failure} onRetry={refetch} />;
}
