// What an order comes to. The sale's form, a manual order and an online one all ask here.
import { effectivePrice } from './pricing.js';

/** @import { PricedLine, Totals } from './types.js' */

/**
 * @typedef {object} WantedLine
 * @property {import('./pricing.js').Priced} product
 * @property {number} qty
 * @property {number | null} [unitPrice] A price that the customer channel fixed. No discount applies to it.
 * @property {number | null} [lineDiscount] The channel's own saving on a line whose price it fixed.
 */

/**
 * @template {Omit<PricedLine, 'lineTotal'>} Line
 * @param {Line} line
 */
export const withLineTotal = (line) => ({
  ...line,
  lineTotal: line.unitPrice * line.qty - line.lineDiscount,
});

/** @param {WantedLine} line @param {number} at */
function priceLine({ product, qty, unitPrice = null, lineDiscount }, at) {
  if (unitPrice !== null) return { unitPrice, qty, lineDiscount: lineDiscount ?? 0 };
  return { unitPrice: product.price, qty, lineDiscount: (product.price - effectivePrice(product, at)) * qty };
}

/**
 * @param {object} order
 * @param {WantedLine[]} order.lines
 * @param {number} order.at When the order is placed, in milliseconds. It decides which discounts hold.
 * @returns {Totals & { lines: PricedLine[] }} The lines are in the order given.
 */
export function quoteOrder({ lines, at }) {
  const priced = lines.map((line) => withLineTotal(priceLine(line, at)));
  const subtotal = priced.reduce((sum, { lineTotal }) => sum + lineTotal, 0);
  return { lines: priced, subtotal, discountTotal: 0, deliveryFee: 0, total: subtotal };
}
