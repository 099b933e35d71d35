export const en = {
  waiting: {
    pill_one: '{{count}} order waiting',
    pill_other: '{{count}} orders waiting',
    undelivered: 'Could not deliver #{{number}}',
  },
};

/** @type {import('./index.js').Translation<typeof en>} */
export const fr = {
  waiting: {
    pill_one: '{{count}} commande en attente',
    pill_many: '{{count}} commandes en attente',
    pill_other: '{{count}} commandes en attente',
    undelivered: 'Échec de livraison n°\u00a0{{number}}',
  },
};

/** @type {import('./index.js').Translation<typeof en>} */
export const ar = {
  waiting: {
    // Each form has the digits that the pill shows, for those who name a button aloud.
    pill_zero: '{{count}} طلب في الانتظار',
    pill_one: 'الطلبات في الانتظار: {{count}}',
    pill_two: 'الطلبات في الانتظار: {{count}}',
    pill_few: '{{count}} طلبات في الانتظار',
    pill_many: '{{count}} طلبًا في الانتظار',
    pill_other: '{{count}} طلب في الانتظار',
    undelivered: 'تعذَّر توصيل الطلب {{number}}',
  },
};
