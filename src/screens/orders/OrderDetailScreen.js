import { Screen } from '@kit/frame/Screen';
import { OrderActions } from '@shop/orders/OrderActions';
import { OrderFailure } from '@shop/orders/OrderFailure';
import { StatusBand } from '@shop/orders/StatusBand';
import { STEP_ICONS, stepText } from '@shop/orders/stepText';
import { canBeGivenPlace } from '../../../utils/orders/orderStatus.js';
import { canTakeStep, nextStep } from '../../../utils/orders/queue.js';
import { useWords } from '../../i18n/useWords';
import { useOnline } from '../../state/hooks';
import { useOrder } from '../../state/views/orders';
import { BackHeader } from '../headers';
import { Waiting } from '../Waiting';
import { OrderPage } from './OrderPage';
import { StepDialog } from './steps/StepDialog';
import { standingFailure, useOrderSteps } from './steps/useOrderSteps';
import { useShortages } from './useShortages';

/** @import { Step } from '../../../utils/orders/queue.js' */

/** These stay under ⋯, unless one is the next step. */
const RARE_STEPS = /** @type {const} */ (['hand-over', 'deliver', 'change-payment', 'bring-back', 'cancel']);

/** @param {{ order: import('../../../utils/types.js').Order } & import('../routes').TabProps} props */
function OrderDetail({ order, navigation }) {
  const { id, number } = order;
  const words = useWords();
  const { t } = words;
  const online = useOnline();
  const steps = useOrderSteps();
  const attempt = steps.attempts[id];
  const refusal = useShortages(standingFailure(order, attempt));
  const canAct = online && !attempt?.running;
  const take = (/** @type {Step} */ step) => steps.take(order, step);

  const next = nextStep(order, steps.couriers);
  /** @type {Step[]} */
  const pinned = next === 'accept' ? ['reject', next] : next ? [next] : [];

  /** @type {import('@kit/overlays/Menu').MenuItem[]} */
  const menu = RARE_STEPS.filter((step) => step !== next && canTakeStep(order, step)).map((step) => ({
    icon: STEP_ICONS[step],
    label: stepText(words, order, step),
    danger: step === 'cancel' || step === 'bring-back',
    disabled: !canAct,
    onPress: () => take(step),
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
        (next || refusal.failure) && (
          <>
            {steps.asked?.step !== 'reject' && <OrderFailure {...refusal} />}
            <OrderActions
              order={order}
              steps={pinned}
              running={attempt?.running ? attempt.action : undefined}
              online={online}
              onStep={take}
            />
          </>
        )
      }
    >
      <StatusBand order={order} />
      <OrderPage
        order={order}
        hasCouriers={steps.couriers.some(({ active }) => active)}
        canAct={canAct}
        onStep={take}
      />
      <StepDialog steps={steps} />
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
