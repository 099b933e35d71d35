/**
 * @typedef {object} Texts
 * @property {string} order Followed by the order's number.
 * @property {string} newest The same, where the push stands for several.
 * @property {Record<
 *   'assigned' | 'unassigned' | 'ready' | 'rescheduled' | 'cancelled' | 'failed',
 *   { one: string, several: import('./counted.js').Plural }
 * >} news
 */

/** @type {Record<import('../../utils/types.js').Locale, Texts>} */
export const DELIVERY_TEXTS = {
  fr: {
    order: 'Commande n°\u00a0',
    newest: 'Dernière\u00a0: n°\u00a0',
    news: {
      assigned: { one: 'Nouvelle livraison', several: { other: '# nouvelles livraisons' } },
      unassigned: { one: 'Livraison retirée', several: { other: '# livraisons retirées' } },
      ready: { one: 'Prête à récupérer', several: { other: '# commandes prêtes à récupérer' } },
      rescheduled: { one: 'Créneau modifié', several: { other: '# créneaux modifiés' } },
      cancelled: { one: 'Livraison annulée', several: { other: '# livraisons annulées' } },
      failed: { one: 'Le livreur n’a pas pu livrer', several: { other: '# livraisons ont échoué' } },
    },
  },
  // The count comes after a colon, so the noun before it agrees with any number.
  ar: {
    order: 'الطلب رقم ',
    newest: 'آخرها رقم ',
    news: {
      assigned: { one: 'طلب جديد للتوصيل', several: { other: 'طلبات جديدة للتوصيل: #' } },
      unassigned: { one: 'سُحب منك طلب', several: { other: 'طلبات سُحبت منك: #' } },
      ready: { one: 'الطلب جاهز للاستلام', several: { other: 'طلبات جاهزة للاستلام: #' } },
      rescheduled: { one: 'تغيّر موعد التوصيل', several: { other: 'مواعيد توصيل تغيّرت: #' } },
      cancelled: { one: 'أُلغي الطلب', several: { other: 'طلبات أُلغيت: #' } },
      failed: { one: 'تعذّر التوصيل على الموزّع', several: { other: 'طلبات تعذّر توصيلها: #' } },
    },
  },
  en: {
    order: 'Order #',
    newest: 'Latest: #',
    news: {
      assigned: { one: 'New delivery', several: { other: '# new deliveries' } },
      unassigned: { one: 'No longer your delivery', several: { other: '# deliveries are no longer yours' } },
      ready: { one: 'Ready to pick up', several: { other: '# orders are ready to pick up' } },
      rescheduled: { one: 'Delivery time changed', several: { other: '# delivery times changed' } },
      cancelled: { one: 'Delivery cancelled', several: { other: '# deliveries cancelled' } },
      failed: { one: 'The courier could not deliver', several: { other: '# deliveries failed' } },
    },
  },
};
