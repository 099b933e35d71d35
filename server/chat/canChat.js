/** @param {import('../db/shop.js').ShopReader} _shop @param {string} _customerId */
export const canChat = async (_shop, _customerId) => true;
