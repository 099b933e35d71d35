export const en = {
  reports: {
    title: 'Reports',
  },
};

/** @type {import('./index.js').Translation<typeof en>} */
export const fr = {
  reports: {
    title: 'Rapports',
  },
};

/** @type {import('./index.js').Translation<typeof en>} */
export const ar = {
  reports: {
    title: 'التقارير',
  },
};
