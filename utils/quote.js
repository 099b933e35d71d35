// What an order comes to. The sale's form, a manual order and an online one all ask here.
import { areaAt } from './places/areas.js';
import { effectivePrice } from './pricing.js';
import { bestPromotion, sharesOf } from './promotions.js';

/** @import { Area, OrderWarning, Pin, PricedLine, Totals } from './types.js' */

/**
 * @typedef {object} WantedLine
 * @property {import('./pricing.js').Priced & { id: string }} product
 * @property {number} qty
 * @property {number | null} [unitPrice] A price that the customer channel fixed. No discount applies to it.
 * @property {number | null} [lineDiscount] The channel's own saving on a line whose price it fixed.
 */

/**
 * @typedef {object} Circumstances
 * @property {number} at When the order is placed, in milliseconds. It decides which discounts and promotions hold.
 * @property {{ pin?: Pin | null, areaId?: string | null } | null} [delivery] Where it goes. A pickup has none.
 * @property {readonly Area[]} [areas] In the owner's order.
 * @property {readonly import('./promotions.js').PromotionTerms[]} [promotions]
 */

/**
 * @template Line
 * @typedef {Totals & {
 *   lines: (Line & { promotionShare: number })[],
 *   area: Area | null,
 *   promotion: import('./promotions.js').PromotionTerms | null,
 *   warnings: OrderWarning[],
 * }} Quote The lines are in the order given.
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
 * An area that the owner chose comes before the pin's.
 * @param {Circumstances} order
 * @param {number} subtotal
 * @returns {{ area: Area | null, warnings: OrderWarning[] }}
 */
function locate({ delivery, areas = [] }, subtotal) {
  if (!delivery || !areas.some(({ active }) => active)) return { area: null, warnings: [] };
  const { pin, areaId } = delivery;
  const area = areas.find(({ id, active }) => active && id === areaId) ?? (pin && areaAt(areas, pin));
  if (!area) return { area: null, warnings: [pin ? 'outside_area' : 'no_location'] };
  return { area, warnings: subtotal < area.minOrder ? ['below_minimum'] : [] };
}

/**
 * Finds the area, fee and promotion for lines that have their prices.
 * @template {import('./promotions.js').Line} Line
 * @param {Circumstances & { lines: Line[] }} order
 * @returns {Quote<Line>}
 */
export function quoteDelivery(order) {
  const { lines, at, promotions = [] } = order;
  const subtotal = lines.reduce((sum, { lineTotal }) => sum + lineTotal, 0);
  const { area, warnings } = locate(order, subtotal);
  const best = area && bestPromotion(promotions, { lines, subtotal, areaId: area.id, at });
  const shares = best && sharesOf(best, lines);
  const [discountTotal, deliveryFee] = [best?.saving ?? 0, area?.deliveryFee ?? 0];
  return {
    lines: lines.map((line, index) => ({ ...line, promotionShare: shares?.[index] ?? 0 })),
    subtotal,
    discountTotal,
    deliveryFee,
    total: subtotal - discountTotal + deliveryFee,
    area,
    promotion: best?.promotion ?? null,
    warnings,
  };
}

/**
 * @param {Circumstances & { lines: WantedLine[] }} order
 * @returns {Quote<PricedLine & { productId: string }>}
 */
export const quoteOrder = (order) =>
  quoteDelivery({
    ...order,
    lines: order.lines.map((line) =>
      withLineTotal({ productId: line.product.id, ...priceLine(line, order.at) }),
    ),
  });
