const identitiesOf = (owner) => async () =>
  (await owner.all('/customers')).map(({ name, phone }) => `${name} ${phone}`);

export const CUSTOMER_JOBS = {
  'A new customer': {
    route: 'POST /customers',
    creates: true,
    arrange: (owner) => ({ path: '/customer', state: identitiesOf(owner) }),
    // With no phone, nothing but the request's key keeps a repeat from adding them twice.
    fillIn: (app) => app.fill({ 'Customer’s name': 'Nadia' }),
    taps: ['Save'],
    states: [[], ['Nadia null']],
    saved: 'Customer saved',
  },

  "A customer's name": {
    route: 'PATCH /customers/:id',
    async arrange(owner) {
      const { id } = await owner.post('/customers', { name: 'Nadia', phone: '0600000007' });
      return { id, path: `/customer/${id}`, state: identitiesOf(owner) };
    },
    fillIn: (app) => app.fill({ 'Customer’s name': 'Nadia Alami' }),
    taps: ['Save'],
    states: [['Nadia +212600000007'], ['Nadia Alami +212600000007']],
    saved: 'Customer saved',
    async elsewhere(owner, { id }) {
      await owner.patch(`/customers/${id}`, { name: 'Nadia Tazi' });
      return 'Changed meanwhile to: Nadia Tazi';
    },
  },
};
