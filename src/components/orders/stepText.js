/** @import { Step } from '../../../utils/orders/queue.js' */
/** @import { Order } from '../../../utils/types.js' */

export const STEP_ICONS = /** @type {const} */ ({
  call: 'phone',
  assign: 'user-plus',
  'hand-over': 'check-circle',
  deliver: 'check-circle',
  'change-payment': 'credit-card',
  'bring-back': 'corner-up-left',
  cancel: 'x-circle',
});

/** @param {Order} order */
export const otherPayment = ({ paymentMethod }) => (paymentMethod === 'cash' ? 'card_on_delivery' : 'cash');

/** @param {import('../../i18n/useWords').Words} words @param {Order} order @param {Step} step */
export function stepText({ t }, order, step) {
  if (step === 'change-payment') return t(`order.payBy.${otherPayment(order)}`);
  return t(`order.actions.${step === 'assign' && order.courierId !== null ? 'reassign' : step}`);
}
