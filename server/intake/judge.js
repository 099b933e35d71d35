// Decides what an order from the customer channel is worth, or why it cannot be taken in.
import { check, instant, list, record, whole } from '../../utils/fields.js';
import { LIMITS } from '../../utils/limits.js';
import { orderSchema } from '../../utils/schemas.js';
import { priceOrder } from '../orders/placing.js';

/** @import { FieldError } from '../../utils/errorCodes.js' */
/** @import { OrderItem, Totals } from '../../utils/types.js' */

/**
 * @typedef {{ productId: string, qty: number, unitPrice: number | null, lineDiscount: number | null }} WrittenLine
 */

/**
 * @typedef {object} WrittenOrder
 * @property {string | null} customerId
 * @property {string | null} ownCustomerId The same id, if that customer is this store's.
 * @property {string} fulfilment
 * @property {string} paymentMethod
 * @property {string | null} address
 * @property {string | null} notes
 * @property {string} createdAt
 */

/**
 * @typedef {{ address: string | null, notes: string | null, createdAt: string, items: OrderItem[], totals: Totals }} SoundOrder
 */

/** What only the channel can give. The rest follows the rules of a manual order. */
const channelSchema = record({
  createdAt: instant(),
  items: list(
    record({
      unitPrice: whole(1, LIMITS.price).nullable(),
      lineDiscount: whole(0, LIMITS.price * LIMITS.quantity).nullable(),
    }),
    LIMITS.orderLines,
  ),
});

/** SQLite's own time functions write UTC with a space and no zone. @param {string} time */
const asIso = (time) => time.replace(/^(\S+) (?=\d)/, '$1T').replace(/(T[\d:.]+)$/, '$1Z');

/** @param {FieldError[]} errors */
const refused = (errors) => ({ reason: errors.map(({ field, code }) => `${field}: ${code}`).join(', ') });

/**
 * @param {WrittenOrder} written
 * @param {WrittenLine[]} lines
 * @param {import('../stock/shelf.js').Shelf} shelf
 * @returns {{ order: SoundOrder, reason?: never } | { order?: never, reason: string }} A reason names fields, never values.
 */
export function judgeOrder(written, lines, shelf) {
  const common = check(orderSchema, { ...written, items: lines });
  if (common.errors) return refused(common.errors);
  const extra = check(channelSchema, { createdAt: asIso(written.createdAt), items: lines });
  if (extra.errors) return refused(extra.errors);
  if (written.customerId !== written.ownCustomerId) return { reason: 'customerId: not_found' };

  const { createdAt } = extra.value;
  const wanted = [];
  for (const [index, line] of lines.entries()) {
    const product = shelf.get(line.productId);
    if (!product) return { reason: `items[${index}].productId: not_found` };
    wanted.push({ ...line, product });
  }
  const { items, totals } = priceOrder(wanted, Date.parse(createdAt));
  const belowZero = items.findIndex(({ lineTotal }) => lineTotal < 0);
  if (belowZero !== -1) return refused([{ field: `items[${belowZero}].lineDiscount`, code: 'too_large' }]);

  const { address = null, notes = null } = common.value;
  return { order: { address, notes, createdAt, items, totals } };
}
