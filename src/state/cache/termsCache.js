// A saved area or promotion shows at once, and its list is read again behind it.
import sortBy from 'lodash/sortBy';
import { api } from '../requests/api';
import { newer, overReplies } from './listCache';
import { termsChanged } from '../news';
import { termsApi } from '../requests/termsApi';

/** @typedef {import('./listCache').Row} Row */

const { endpoints } = termsApi;

const LISTS = /** @type {const} */ ([
  { name: 'areas', saves: [endpoints.createArea, endpoints.changeArea], deletion: endpoints.deleteArea },
  {
    name: 'promotions',
    saves: [endpoints.createPromotion, endpoints.changePromotion],
    deletion: endpoints.deletePromotion,
  },
]);

/** @param {(typeof LISTS)[number]['name']} name @param {(rows: Row[]) => Row[]} change */
const rewrite = (name, change) =>
  overReplies(
    [name],
    termsApi.util.updateQueryData(
      name,
      undefined,
      (page) => void Object.assign(page, { items: change(page.items) }),
    ),
  );

/** @param {Row[]} rows @param {Row} saved */
const withRow = (rows, saved) =>
  rows.some(({ id }) => id === saved.id)
    ? rows.map((row) => (row.id === saved.id ? newer(row, saved) : row))
    : [...rows, saved];

/** @param {import('../effects').On} on */
export function termsEffects(on) {
  on({
    actionCreator: termsChanged,
    // A deleted area leaves the promotions that named it.
    effect: ({ payload: type }, { dispatch }) =>
      void dispatch(
        api.util.invalidateTags(type === 'areas.changed' ? ['Areas', 'Promotions'] : ['Promotions']),
      ),
  });

  for (const { name, saves, deletion } of LISTS) {
    for (const { matchFulfilled } of saves) {
      on({
        matcher: matchFulfilled,
        effect: ({ payload }, { dispatch }) => dispatch(rewrite(name, (rows) => withRow(rows, payload))),
      });
    }
    on({
      matcher: deletion.matchFulfilled,
      effect: ({ meta }, { dispatch }) =>
        dispatch(rewrite(name, (rows) => rows.filter(({ id }) => id !== meta.arg.originalArgs.id))),
    });
  }

  on({
    matcher: endpoints.orderAreas.matchFulfilled,
    effect({ meta }, { dispatch }) {
      const { ids } = meta.arg.originalArgs.data;
      dispatch(rewrite('areas', (rows) => sortBy(rows, ({ id }) => ids.indexOf(id))));
    },
  });
}
