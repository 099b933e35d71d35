/**
 * Adds an order that has just been delivered to its customer's figures, which are stored so that the list can be
 * sorted by them. Orders are not always delivered in the order in which they were placed.
 * @param {import('../db/shop.js').ShopWriter} shop
 * @param {import('../../utils/types.js').Order} order
 */
export async function countPurchase(shop, { customer, total, createdAt }) {
  if (!customer) return;
  await shop
    .updateTable('customers')
    .set((eb) => ({
      order_count: eb('order_count', '+', 1),
      total_spent: eb('total_spent', '+', total),
      last_order_at: eb.fn('greatest', ['last_order_at', eb.val(createdAt)]),
    }))
    .where('id', '=', customer.id)
    .execute();
}
