import { signUp } from '../../client.js';

export const STORE_JOBS = {
  'Store setup': {
    route: 'POST /store',
    entry: true,
    async arrange(owner) {
      const user = await signUp(owner.url);
      const account = { token: user.token, profile: await user.get('/profile') };
      return { account, state: async () => (await user.send('GET', '/store')).body.name };
    },
    async fillIn(app) {
      await app.fill({ 'Store name': 'Hanout', Phone: '0600000009', Address: 'Fès' });
      await app.field('Type of business').selectOption('Grocery');
    },
    taps: ['Open my store'],
    states: [undefined, 'Hanout'],
    saved: 'No orders yet',
  },

  "The store's details": {
    route: 'PATCH /store',
    arrange: (owner) => ({ path: '/more/store', state: async () => (await owner.get('/store')).address }),
    fillIn: (app) => app.fill({ Address: 'Rue 9' }),
    taps: ['Save'],
    states: ['1 rue Atlas', 'Rue 9'],
    saved: 'Store details saved',
    async elsewhere(owner) {
      await owner.patch('/store', { address: 'Rue 7' });
      return 'Changed meanwhile to: Rue 7';
    },
  },
};
