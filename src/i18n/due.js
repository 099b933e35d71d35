import { isOpen } from '../../utils/orders/orderStatus.js';
import { MINUTE_MS, dayOf } from '../../utils/time.js';
import { slotText, timesText } from './slots';

const LONGEST_AGE_MINUTES = 59;

/**
 * An order's slot; or how long it has waited; or, after an hour or once closed, when it came.
 * @param {import('./useWords').Words} words
 * @param {import('../../utils/types.js').Order} order
 * @param {number} now
 */
export function dueText(words, order, now) {
  const { t, format } = words;
  const { slotStart, slotEnd, createdAt } = order;
  if (slotStart && slotEnd)
    return dayOf(slotStart) === dayOf(now) ? timesText(slotStart, slotEnd) : slotText(words, order, now);

  const minutes = Math.floor((now - Date.parse(createdAt)) / MINUTE_MS);
  if (!isOpen(order) || minutes > LONGEST_AGE_MINUTES) return format.when(createdAt, now);
  return minutes < 1 ? t('queue.justNow') : t('queue.ago', { minutes });
}
