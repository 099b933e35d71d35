import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  OPEN_STATUSES,
  ORDER_ACTIONS,
  ORDER_STATUSES,
  canTakeAction,
  isOpen,
  listedStatus,
} from '../../utils/orders/orderStatus.js';

const DELIVERY = { fulfilment: 'delivery', courierId: null, broughtBack: false };

const actionsOn = (order, role) =>
  Object.keys(ORDER_ACTIONS).filter((action) => canTakeAction({ ...DELIVERY, ...order }, action, role));

test('each status allows each role its own actions', () => {
  const both = (status) => ['owner', 'courier'].map((role) => actionsOn({ status }, role));
  assert.deepEqual(Object.fromEntries(ORDER_STATUSES.map((status) => [status, both(status)])), {
    new: [['accept', 'reject'], []],
    accepted: [['prepare', 'hand-over', 'cancel', 'assign'], []],
    preparing: [['ready', 'hand-over', 'cancel', 'assign'], []],
    ready: [['hand-over', 'cancel', 'assign'], ['pick-up']],
    out_for_delivery: [
      ['deliver', 'bring-back'],
      ['deliver', 'fail'],
    ],
    delivered: [[], []],
    rejected: [[], []],
    cancelled: [[], []],
  });
});

test("an order with a courier is not the owner's to hand over, and a pickup takes no courier", () => {
  assert.deepEqual(actionsOn({ status: 'ready', courierId: 'someone' }, 'owner'), ['cancel', 'assign']);
  assert.deepEqual(actionsOn({ status: 'ready', fulfilment: 'pickup' }, 'owner'), ['hand-over', 'cancel']);
});

test('an order that was brought back is closed, and is listed as cancelled', () => {
  const order = { status: 'out_for_delivery', broughtBack: true };
  assert.deepEqual(
    [isOpen(order), listedStatus(order), actionsOn(order, 'owner'), actionsOn(order, 'courier')],
    [false, 'cancelled', [], []],
  );
});

test('an order is open for as long as its owner can still close it', () => {
  for (const status of ORDER_STATUSES)
    assert.equal(OPEN_STATUSES.includes(status), actionsOn({ status }, 'owner').length > 0, status);
});
