import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ORDER_ACTIONS, ORDER_STATUSES, canTakeAction, isLaterStatus } from '../../utils/orderStatus.js';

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

test('every action leads to a later status, which is how the app tells copies apart', () => {
  for (const status of ORDER_STATUSES) {
    for (const action of actionsFrom(status))
      assert.ok(isLaterStatus(ORDER_ACTIONS[action], status), `${action} from ${status}`);
  }
});
