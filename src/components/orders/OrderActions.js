import { Button } from '@kit/Button';
import { Row } from '@kit/Stack';
import { canTakeAction } from '../../../utils/orderStatus.js';
import { useWords } from '../../i18n/useWords';

/** @import { Order, OrderAction } from '../../../utils/types.js' */

/** The first of these that an order allows is its next step. */
const STEPS = /** @type {const} */ (['accept', 'prepare', 'ready', 'hand-over']);

/**
 * What can be done to an order: `pinned` is under the thumb, with the next step last, and `rare` under ⋯.
 * @param {Order} order
 * @param {string} ownerId
 * @returns {{ pinned: OrderAction[], rare: OrderAction[] }}
 */
export function actionsFor(order, ownerId) {
  /** @param {readonly OrderAction[]} actions */
  const allowed = (actions) => actions.filter((action) => canTakeAction(order, action, 'owner'));
  const steps = allowed(STEPS);
  return {
    pinned: [...allowed(['reject']), ...steps.slice(0, 1)],
    rare: [...steps.slice(1), ...allowed(['cancel'])],
  };
}

/**
 * @param {{ actions: OrderAction[], running: OrderAction | undefined, disabled: boolean, onAction: (action: OrderAction) => void }} props
 */
export function OrderActions({ actions, running, disabled, onAction }) {
  const { t } = useWords();
  // One that was taken from under ⋯ shows here until it has ended.
  const shown = running && !actions.includes(running) ? [running] : actions;
  return (
    <Row wrap even>
      {shown.map((action) => (
        <Button
          key={action}
          grow={action !== 'reject'}
          kind={action === 'reject' ? 'danger' : 'primary'}
          label={t(`order.actions.${action}`)}
          busy={running === action}
          disabled={disabled || (running !== undefined && running !== action)}
          onPress={() => onAction(action)}
        />
      ))}
    </Row>
  );
}
