import { Button } from '@kit/Button';
import { canTakeAction } from '../../../utils/orders/orderStatus.js';
import { useWords } from '../../i18n/useWords';

/** @import { ActionOf, Delivery } from '../../../utils/types.js' */

/**
 * The next step of an open delivery, or why there is none yet.
 * @param {object} props
 * @param {Delivery} props.delivery
 * @param {boolean} [props.small] For a card, where only Delivered stands out.
 * @param {boolean} props.busy
 * @param {boolean} props.disabled
 * @param {(step: ActionOf<'courier'>) => void} props.onStep
 */
export function StepButton({ delivery, small, busy, disabled, onStep }) {
  const { t } = useWords();
  const step = /** @type {const} */ (['pick-up', 'deliver']).find((name) =>
    canTakeAction(delivery, name, 'courier'),
  );
  const look = { small, grow: true };
  if (!step)
    return <Button {...look} kind="secondary" label={t('deliveries.notReady')} disabled onPress={() => {}} />;
  return (
    <Button
      {...look}
      kind={small && step === 'pick-up' ? 'secondary' : 'primary'}
      icon={step === 'deliver' ? 'check' : 'package'}
      label={t(`deliveries.steps.${step}`)}
      busy={busy}
      disabled={disabled}
      onPress={() => onStep(step)}
    />
  );
}
