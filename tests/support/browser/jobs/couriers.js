import { line } from '../../client.js';

const path = '/more/couriers';

/** Youssef has delivered, and holds the cash for, one tea of 20.00 DH. */
export async function withCourier(owner) {
  const courier = await owner.hireCourier();
  const tea = await owner.addProduct({ stock: 100 });
  await owner.dispatch([line(tea)], courier, { upTo: 'delivered' });
  return { courier, tea };
}

export const switchOf = (app, name) => app.page.getByRole('switch', { name });

async function codeOf(owner) {
  const { status, body } = await owner.send('GET', '/invite');
  return status === 200 ? body.code : null;
}

const onCourier = (field) => async (owner) => ({
  id: (await withCourier(owner)).courier.id,
  path,
  state: async () => (await owner.all('/couriers'))[0][field],
});

export const COURIER_JOBS = {
  'A first invite code': {
    route: 'POST /invite',
    creates: true,
    arrange: async (owner) => ({ path, state: async () => ((await codeOf(owner)) ? 'a code' : 'none') }),
    taps: ['Make a code'],
    states: ['none', 'a code'],
    saved: 'The new code is ready',
  },

  'Replacing the invite code': {
    route: 'POST /invite',
    async arrange(owner) {
      const { code } = await owner.post('/invite');
      return { path, state: async () => ((await codeOf(owner)) === code ? 'the old one' : 'another') };
    },
    taps: ['New code', 'Replace it'],
    states: ['the old one', 'another'],
    saved: 'The new code is ready',
    elsewhere: async (owner) => (await owner.post('/invite')).code,
  },

  'Deactivating a courier': {
    route: 'PATCH /couriers/:id',
    once: true,
    arrange: onCourier('active'),
    async fillIn(app) {
      await switchOf(app, 'Youssef').click();
    },
    taps: ['Deactivate'],
    back: 'Close',
    states: [true, false],
    saved: 'Youssef is deactivated',
    async elsewhere(owner, { id }) {
      await owner.patch(`/couriers/${id}`, { active: false });
      return 'Deactivated';
    },
  },

  "Receiving a courier's cash": {
    route: 'POST /couriers/:id/settle',
    arrange: onCourier('cashHeld'),
    async fillIn(app) {
      await app.tap('Receive');
      await app.fill({ 'Amount received': '5' });
    },
    taps: ['Record the receipt'],
    back: 'Close',
    states: [2000, 1500],
    saved: '5.00 DH received from Youssef',
    async elsewhere(owner, { id }) {
      await owner.post(`/couriers/${id}/settle`, { amount: 2000, received: 800 });
      return /^The cash held is now 12.00.DH/;
    },
  },
};
