import { PUSH_CHANNEL } from '../../utils/choices.js';
import { formatAmount } from '../../utils/money.js';

/** @import { Locale, Order } from '../../utils/types.js' */

/** @type {Record<Locale, { title: string, currency: string, delivery: string, pickup: string }>} */
const TEXTS = {
  fr: { title: 'Nouvelle commande n°\u00a0', currency: 'DH', delivery: 'Livraison', pickup: 'À emporter' },
  ar: { title: 'طلب جديد رقم ', currency: 'د.م.', delivery: 'توصيل', pickup: 'استلام من المتجر' },
  en: { title: 'New order #', currency: 'DH', delivery: 'Delivery', pickup: 'Pickup' },
};

/** Keeps grouped digits left to right inside Arabic text. @param {string} text */
const isolated = (text) => `\u2066${text}\u2069`;

/**
 * It names no customer: it passes through Google, and shows on a locked screen.
 * @param {Order} order
 * @param {{ token: string, locale: Locale }} device
 */
export function newOrderMessage(order, { token, locale }) {
  const texts = TEXTS[locale];
  const amount = formatAmount(order.total, locale);
  return {
    token,
    notification: {
      title: `${texts.title}${order.number}`,
      body: `${texts[order.fulfilment]} · ${locale === 'ar' ? isolated(amount) : amount}\u00a0${texts.currency}`,
    },
    data: { type: 'new_order', orderId: order.id },
    // With the tag, a push that is sent twice shows once.
    android: { priority: 'high', notification: { channel_id: PUSH_CHANNEL, tag: order.id } },
  };
}
