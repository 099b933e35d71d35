import { textsIn } from '../../../../src/i18n/texts/index.js';
import { signUp } from '../../client.js';

/**
 * Goes through Store setup in the app's language, from the choice of role or from its first step. It stops on the
 * last step, before "Open my store".
 */
export async function fillStoreSetup(app, fields) {
  const { name = 'Hanout', businessType = 'grocery', phone = '0600000009', address = 'Fès' } = fields ?? {};
  const { role, store } = textsIn(fields?.locale ?? 'en');
  const asOwner = app.button(new RegExp(`^${role.names.owner}`));
  await asOwner.or(app.field(store.name)).first().waitFor();
  if (await asOwner.isVisible()) await asOwner.click();
  await app.fill({ [store.name]: name, [store.phone]: phone });
  await app.field(store.businessType).selectOption(store.types[businessType]);
  await app.tap(store.next);
  await app.fill({ [store.address]: address, [store.postalCode]: fields?.postalCode ?? '' });
  await fields?.onPlace?.();
  await app.tap(store.next);
  await app.button(store.open).waitFor();
}

export const STORE_JOBS = {
  'Store setup': {
    route: 'POST /store',
    entry: true,
    creates: true,
    async arrange(owner) {
      const user = await signUp(owner.url);
      const account = { token: user.token, profile: await user.get('/profile') };
      return { account, state: async () => (await user.send('GET', '/store')).body.name };
    },
    fillIn: (app) => fillStoreSetup(app),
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
