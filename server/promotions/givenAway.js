/**
 * Adds an order that has just been delivered to its promotion's figures. A delivered order never changes, so they stay
 * true, and a list of promotions need not add up a large shop's history.
 * @param {import('../db/shop.js').ShopWriter} shop
 * @param {import('../../utils/types.js').Order} order
 */
export async function countGivenAway(shop, { promotionId, discountTotal }) {
  if (!promotionId) return;
  await shop
    .updateTable('promotions')
    .set((eb) => ({ order_count: eb('order_count', '+', 1), saved: eb('saved', '+', discountTotal) }))
    .where('id', '=', promotionId)
    .execute();
  shop.announce('promotions.changed', [promotionId]);
}
