import { line, openStore, signUp } from '../../client.js';

async function next(app) {
  await app.tap('Menu');
  await app.tap(/^Join another store/);
  return 'Invite code';
}

const joining = (path, accountFor) => ({
  route: 'POST /courier/join',
  creates: true,
  async arrange(owner) {
    const { code } = await owner.post('/invite');
    const state = async () => (await owner.all('/couriers')).map(({ phone }) => phone);
    return { account: await accountFor(owner.url), path, code, state };
  },
  fillIn: (app, { code }) => app.fill({ 'Invite code': code, 'Your phone': '06 11 22 33 44' }),
  taps: ['Join the store'],
  states: [[], ['+212611223344']],
  next,
});

const step = (action, upTo, field, [ownersAction, shown]) => ({
  route: `POST /deliveries/:id/${action}`,
  async arrange(owner) {
    const courier = await owner.hireCourier();
    const { id } = await owner.dispatch([line(await owner.addProduct())], courier, { upTo });
    const state = async () => (await owner.get(`/orders/${id}`))[field];
    return { id, account: courier.account, path: `/deliveries/${id}`, state };
  },
  async elsewhere(owner, { id }) {
    await owner.post(`/orders/${id}/${ownersAction}`);
    return shown;
  },
  next,
});

export const DELIVERY_JOBS = {
  'Courier join': {
    ...joining('/join', async (url) => {
      const user = await signUp(url);
      return { token: user.token, profile: await user.get('/profile') };
    }),
    entry: true,
    saved: 'Nothing to deliver',
  },

  'Join another store': {
    ...joining('/courier/join', async (url) => (await (await openStore(url)).hireCourier()).account),
    saved: 'You deliver for Épicerie',
  },

  "A courier's Picked up": {
    ...step('pick-up', 'ready', 'status', ['cancel', 'Cancelled']),
    taps: ['Picked up'],
    states: ['ready', 'out_for_delivery'],
    saved: 'Out for delivery',
  },

  "A courier's Delivered": {
    ...step('deliver', 'out_for_delivery', 'status', ['bring-back', 'Not delivered']),
    taps: ['Delivered', 'Yes, delivered'],
    states: ['out_for_delivery', 'delivered'],
    saved: 'Collected',
  },

  "A courier's Could not deliver": {
    ...step('fail', 'out_for_delivery', 'failureReason', ['deliver', 'Collected']),
    async fillIn(app) {
      await app.tap('Could not deliver');
      await app.choose('Nobody there');
    },
    taps: ['Tell the store'],
    states: [null, 'Nobody there'],
    saved: 'Could not deliver: Nobody there',
    back: 'Dismiss',
  },
};
