// The lines of a sale being entered.
import { LIMITS } from '../limits.js';
import { parseWhole } from '../numbers.js';
import { quoteOrder } from '../quote.js';

/** @import { Product } from '../types.js' */

/** @typedef {{ product: Product, qty: string }} BasketLine */

/** 0 while the typed quantity cannot be sold. @param {BasketLine} line */
function quantityOf({ qty }) {
  const { value = 0 } = parseWhole(qty);
  return value > 0 && value <= LIMITS.quantity ? value : 0;
}

/** @param {BasketLine[]} lines @param {Product} product @param {string} qty */
export const withQuantity = (lines, product, qty) =>
  lines.some((line) => line.product.id === product.id)
    ? lines.map((line) => (line.product.id === product.id ? { ...line, qty } : line))
    : [...lines, { product, qty }];

/**
 * One more or one less. Below one, the line leaves the basket.
 * @param {BasketLine[]} lines
 * @param {Product} product
 * @param {1 | -1} step
 */
export function withStep(lines, product, step) {
  const line = lines.find((other) => other.product.id === product.id);
  const qty = Math.min((line ? (parseWhole(line.qty).value ?? 0) : 0) + step, LIMITS.quantity);
  return qty < 1 ? lines.filter((other) => other !== line) : withQuantity(lines, product, String(qty));
}

/**
 * Takes in newer copies of the basket's products. A deleted one becomes inactive, which the form points out.
 * @param {BasketLine[]} lines
 * @param {{ products: Product[], deletedIds?: string[] }} news
 */
export const withNews = (lines, { products, deletedIds = [] }) =>
  lines.map((line) => {
    const product = deletedIds.includes(line.product.id)
      ? { ...line.product, active: false }
      : products.reduce(
          (best, other) => (other.id === best.id && other.version > best.version ? other : best),
          line.product,
        );
    return product === line.product ? line : { ...line, product };
  });

/** What `quoteOrder` takes. @param {BasketLine} line */
export const wanted = (line) => ({ product: line.product, qty: quantityOf(line) });

/** @param {BasketLine} line @param {number} now */
export const lineTotal = (line, now) => quoteOrder({ lines: [wanted(line)], at: now }).total;
