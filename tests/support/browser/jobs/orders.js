import { line } from '../../client.js';

/** A delivery of Youssef's, in a store that also has Samira. */
const dispatched = (upTo, stateOf) => async (owner) => {
  const tea = await owner.addProduct();
  const [youssef] = [await owner.hireCourier(), await owner.hireCourier({ displayName: 'Samira' })];
  const { id } = await owner.dispatch([line(tea)], youssef, { upTo });
  const state = async () => stateOf(await owner.get(`/orders/${id}`), await owner.stockOf(tea));
  return { id, path: `/orders/${id}`, state };
};

const closedBy =
  (action, shown) =>
  async (owner, { id }) => {
    await owner.post(`/orders/${id}/${action}`);
    return shown;
  };

export const DISPATCH_JOBS = {
  'Change the courier': {
    route: 'PUT /orders/:id/courier',
    arrange: dispatched('ready', (order) => order.courierName),
    taps: ['Change the courier', /^Samira/],
    states: ['Youssef', 'Samira'],
    saved: 'Samira',
    elsewhere: closedBy('cancel', 'Cancelled'),
  },
  'Mark delivered': {
    route: 'POST /orders/:id/deliver',
    arrange: dispatched('out_for_delivery', (order) => order.status),
    taps: ['More actions', 'Mark delivered', 'Yes, delivered'],
    states: ['out_for_delivery', 'delivered'],
    saved: 'Delivered',
    elsewhere: closedBy('bring-back', 'Not delivered'),
  },
  'Brought back': {
    route: 'POST /orders/:id/bring-back',
    arrange: dispatched('out_for_delivery', (order, stock) => [order.broughtBack, stock]),
    taps: ['More actions', 'Brought back', 'Yes, it is back'],
    states: [
      [false, 9],
      [true, 10],
    ],
    saved: 'Not delivered',
    elsewhere: closedBy('deliver', 'Delivered'),
  },
  'Pay by card': {
    route: 'PATCH /orders/:id',
    once: true,
    arrange: dispatched('ready', (order) => order.paymentMethod),
    taps: ['More actions', 'Pay by card instead'],
    states: ['cash', 'card_on_delivery'],
    saved: 'Total · Card',
    elsewhere: closedBy('cancel', 'Cancelled'),
  },
};
