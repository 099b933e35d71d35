export const en = {
  customers: {
    title: 'Customers',
  },
};

/** @type {import('./index.js').Translation<typeof en>} */
export const fr = {
  customers: {
    title: 'Clients',
  },
};

/** @type {import('./index.js').Translation<typeof en>} */
export const ar = {
  customers: {
    title: 'الزبائن',
  },
};
