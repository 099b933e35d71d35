const termsOf = (owner) => async () =>
  (await owner.all('/promotions')).map(({ title, value }) => `${title} ${value}`);

async function withPromotion(owner) {
  await owner.addArea();
  const { id } = await owner.addPromotion();
  return { id, path: `/more/promotion/${id}`, state: termsOf(owner) };
}

export const PROMOTION_JOBS = {
  'A new promotion': {
    route: 'POST /promotions',
    creates: true,
    async arrange(owner) {
      await owner.addArea();
      return { path: '/more/promotion', state: termsOf(owner) };
    },
    fillIn: (app) => app.fill({ Title: 'Voisins', 'Percent off': '10' }),
    taps: ['Save'],
    states: [[], ['Voisins 10']],
    saved: 'Promotion saved',
  },

  "A promotion's saving": {
    route: 'PATCH /promotions/:id',
    arrange: withPromotion,
    fillIn: (app) => app.fill({ 'Percent off': '15' }),
    taps: ['Save'],
    states: [['Voisins 10'], ['Voisins 15']],
    saved: 'Promotion saved',
    async elsewhere(owner, { id }) {
      await owner.patch(`/promotions/${id}`, { kind: 'fixed', value: 2000 });
      return 'Changed meanwhile to: 20.00 DH';
    },
  },

  'Deleting a promotion': {
    route: 'DELETE /promotions/:id',
    arrange: withPromotion,
    taps: ['More actions', 'Delete promotion', 'Delete'],
    states: [['Voisins 10'], []],
    saved: 'Promotion deleted',
    async elsewhere(owner, { id }) {
      await owner.must('DELETE', `/promotions/${id}`);
      return /^This no longer exists/;
    },
  },
};
