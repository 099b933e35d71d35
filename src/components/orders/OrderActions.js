import { Button } from '@kit/Button';
import { Row } from '@kit/Stack';
import { useWords } from '../../i18n/useWords';
import { STEP_ICONS, stepText } from './stepText';

/** @import { Step } from '../../../utils/orders/queue.js' */

/** A step that takes the order no further does not call for the thumb. @param {import('../../../utils/types.js').Order} order @param {Step} step */
function kindOf({ courierId }, step) {
  if (step === 'reject') return 'danger';
  return step === 'call' || (step === 'assign' && courierId !== null) ? 'secondary' : 'primary';
}

/**
 * The buttons under an order's detail.
 * @param {object} props
 * @param {import('../../../utils/types.js').Order} props.order
 * @param {Step[]} props.steps
 * @param {Step | undefined} props.running
 * @param {boolean} props.online
 * @param {(step: Step) => void} props.onStep
 */
export function OrderActions({ order, steps, running, online, onStep }) {
  const words = useWords();
  // One that was taken from under ⋯ shows here until it has ended.
  const shown = running && !steps.includes(running) ? [running] : steps;
  return (
    <Row wrap even>
      {shown.map((step) => (
        <Button
          key={step}
          grow={step !== 'reject'}
          kind={kindOf(order, step)}
          icon={step === 'call' || step === 'assign' ? STEP_ICONS[step] : undefined}
          label={stepText(words, order, step)}
          busy={running === step}
          disabled={(!online && step !== 'call') || (running !== undefined && running !== step)}
          onPress={() => onStep(step)}
        />
      ))}
    </Row>
  );
}
