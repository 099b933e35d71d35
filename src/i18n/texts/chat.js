export const en = {
  chat: {
    title: 'Messages',
  },
};

/** @type {import('./index.js').Translation<typeof en>} */
export const fr = {
  chat: {
    title: 'Messages',
  },
};

/** @type {import('./index.js').Translation<typeof en>} */
export const ar = {
  chat: {
    title: 'الرسائل',
  },
};
