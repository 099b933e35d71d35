import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';
import fc from 'fast-check';
import { placeRows } from '../../src/state/cache/listCache';
import { orderRules } from '../../src/state/cache/orderCache';
import { itemsOf } from '../../src/state/cache/pages';
import * as money from '../../utils/money.js';
import { line } from '../support/client.js';
import { launch, see, signedInOwner } from '../support/app/phone.js';

test('a live event redraws only its own row', async () => {
  const owner = await signedInOwner();
  const tea = await owner.addProduct();
  const orders = [];
  for (const qty of [1, 2, 3, 4]) orders.push(await owner.sell([line(tea, qty)]));
  launch();
  await waitFor(async () => expect(await see(/× Thé vert$/)).toHaveLength(orders.length));
  await waitFor(async () => expect(await AsyncStorage.getItem('account.syncedAt')).not.toBeNull());

  // Each row formats its own total whenever it is drawn.
  const drawn = jest.spyOn(money, 'formatAmount');
  await owner.post(`/orders/${orders[1].id}/prepare`);
  // Its chip, its stage's heading and its row.
  await waitFor(async () => expect(await see('Preparing')).toHaveLength(3));
  expect(new Set(drawn.mock.calls.map(([total]) => total))).toEqual(new Set([orders[1].total]));
});

test('a list with changes placed in it is the start of the list that the server would give', () => {
  const status = fc.constantFrom('new', 'accepted');
  const order = (state, index) => ({ id: `order ${index}`, number: index + 1, status: state });
  const listed = (orders, filter) => orders.filter((one) => !filter || one.status === filter).reverse();

  const property = fc.property(
    fc.array(fc.tuple(status, fc.option(status))),
    fc.array(status),
    fc.option(status, { nil: undefined }),
    fc.integer({ min: 1, max: 4 }),
    (known, added, filter, pagesLoaded) => {
      const before = listed(
        known.map(([state], index) => order(state, index)),
        filter,
      );
      const pages = Array.from({ length: pagesLoaded }, (_, page) => ({
        items: before.slice(2 * page, 2 * page + 2),
        nextCursor: before.length > 2 * page + 2 ? 'more' : null,
      })).filter((page, index) => index === 0 || page.items.length > 0);

      const after = [...known.map(([state, next]) => next ?? state), ...added].map(order);
      const changed = new Map(
        after.filter((_, index) => known[index]?.[1] !== null).map((one) => [one.id, one]),
      );
      const rules = orderRules({ status: filter });
      const placed = placeRows(placeRows({ pages }, rules, changed), rules, changed);

      const { items, nextCursor } = pages.at(-1);
      const floor = nextCursor ? items.at(-1).number : 0;
      expect(itemsOf(placed)).toEqual(listed(after, filter).filter(({ number }) => number >= floor));
    },
  );
  fc.assert(property, { seed: 212, numRuns: 500 });
});
