import assert from 'node:assert/strict';
import { test } from 'node:test';
import { OPEN_STATUSES, ORDER_ACTIONS, ORDER_STATUSES, canTakeAction } from '../../utils/orderStatus.js';

const actionsFrom = (status, courierId = null) =>
  Object.keys(ORDER_ACTIONS).filter((action) => canTakeAction({ status, courierId }, action, 'owner'));

test('each status allows its own actions', () => {
  assert.deepEqual(Object.fromEntries(ORDER_STATUSES.map((status) => [status, actionsFrom(status)])), {
    new: ['accept', 'reject'],
    accepted: ['prepare', 'hand-over', 'cancel'],
    preparing: ['ready', 'hand-over', 'cancel'],
    ready: ['hand-over', 'cancel'],
    out_for_delivery: [],
    delivered: [],
    rejected: [],
    cancelled: [],
  });
});

test("an order with another courier is not the owner's to hand over", () => {
  assert.deepEqual(actionsFrom('ready', 'someone else'), ['cancel']);
});

test('an order is open for as long as it can still change status', () => {
  for (const { from, to } of Object.values(ORDER_ACTIONS)) {
    assert.ok(from.every((status) => OPEN_STATUSES.includes(status)));
    assert.equal(OPEN_STATUSES.includes(to), actionsFrom(to).length > 0, to);
  }
});
