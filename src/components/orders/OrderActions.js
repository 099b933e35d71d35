import { Button } from '@kit/Button';
import { Row } from '@kit/Stack';
import { canTakeAction } from '../../../utils/orderStatus.js';
import { useWords } from '../../i18n/useWords';

/** @import { Order, OrderAction } from '../../../utils/types.js' */

/**
 * In the order shown: the main action comes last, under the thumb.
 * @type {{ action: OrderAction, kind: 'primary' | 'secondary' | 'danger' }[]}
 */
const BUTTONS = [
  { action: 'reject', kind: 'danger' },
  { action: 'cancel', kind: 'danger' },
  { action: 'prepare', kind: 'secondary' },
  { action: 'ready', kind: 'secondary' },
  { action: 'accept', kind: 'primary' },
  { action: 'hand-over', kind: 'primary' },
];

/** @param {Order} order @param {string} ownerId */
export const buttonsFor = (order, ownerId) =>
  BUTTONS.filter(({ action }) => canTakeAction(order, action, ownerId));

/**
 * @param {{ buttons: typeof BUTTONS, running: OrderAction | undefined, disabled: boolean, onAction: (action: OrderAction) => void }} props
 */
export function OrderActions({ buttons, running, disabled, onAction }) {
  const { t } = useWords();
  /** @param {(typeof BUTTONS)[number]} button */
  const show = ({ action, kind }) => (
    <Button
      key={action}
      grow
      kind={kind}
      label={t(`order.actions.${action}`)}
      busy={running === action}
      disabled={disabled || (running !== undefined && running !== action)}
      onPress={() => onAction(action)}
    />
  );
  if (buttons.length <= 2)
    return (
      <Row wrap even>
        {buttons.map(show)}
      </Row>
    );
  return (
    <>
      <Row wrap even>
        {buttons.slice(0, -1).map(show)}
      </Row>
      {buttons.slice(-1).map(show)}
    </>
  );
}
