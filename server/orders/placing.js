// What is frozen when an order is placed, by hand or through the channel.
import { quoteOrder } from '../../utils/quote.js';

/** @import { OrderItem, Totals } from '../../utils/types.js' */

/**
 * @param {(import('../../utils/quote.js').WantedLine & { product: { id: string, name: string } })[]} lines
 * @param {number} at
 * @returns {{ items: OrderItem[], totals: Totals }}
 */
export function priceOrder(lines, at) {
  const { lines: priced, subtotal, discountTotal, deliveryFee, total } = quoteOrder({ lines, at });
  const totals = { subtotal, discountTotal, deliveryFee, total };
  const items = lines.map(({ product }, index) => ({
    productId: product.id,
    nameSnapshot: product.name,
    ...priced[index],
  }));
  return { items, totals };
}

/** @param {OrderItem} item */
export const itemColumns = (item) => ({
  product_id: item.productId,
  qty: item.qty,
  name_snapshot: item.nameSnapshot,
  unit_price: item.unitPrice,
  line_discount: item.lineDiscount,
});

/** @param {Totals} totals */
export const totalColumns = (totals) => ({
  subtotal: totals.subtotal,
  discount_total: totals.discountTotal,
  delivery_fee: totals.deliveryFee,
  total: totals.total,
});
