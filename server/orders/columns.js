// What is frozen when an order is placed, by hand or through the channel.

/** @param {import('../../utils/types.js').OrderItem} item */
export const itemColumns = (item) => ({
  product_id: item.productId,
  qty: item.qty,
  name_snapshot: item.nameSnapshot,
  unit_price: item.unitPrice,
  line_discount: item.lineDiscount,
});

/** @param {ReturnType<typeof import('../../utils/pricing.js').orderTotals>} totals */
export const totalColumns = (totals) => ({
  subtotal: totals.subtotal,
  discount_total: totals.discountTotal,
  delivery_fee: totals.deliveryFee,
  total: totals.total,
});
