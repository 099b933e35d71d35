import groupBy from 'lodash/groupBy.js';
import { categoryKey } from '../../../utils/search/spelling.js';
import { nameColumns } from '../names.js';
import { backfill, runAll } from './steps.js';

/** @import { Migration } from '../migrate.js' */

/** Rebuilds the keys of each name that has any. Intake gives the others theirs. @type {Migration} */
async function rebuildNameKeys(db, { types }) {
  for (const table of ['products', 'customers']) {
    const rows = await db
      .selectFrom(table)
      .select(['id', 'store_id', 'name'])
      .where('name_key', 'is not', null)
      .execute();
    await backfill(
      db,
      { table, keys: { id: types.id, store_id: types.id } },
      rows.map(({ name, ...keys }) => ({ ...keys, ...nameColumns(String(name)) })),
    );
  }
}

/** Categories that now share a key become one, in the spelling that most products use. @type {Migration} */
async function rebuildCategoryKeys(db, { types }) {
  const categories = await db
    .selectFrom('categories')
    .select(['id', 'store_id', 'name'])
    .orderBy(
      (eb) =>
        eb
          .selectFrom('products')
          .select(eb.fn.countAll().as('count'))
          .whereRef('products.store_id', '=', 'categories.store_id')
          .whereRef('category_id', '=', 'categories.id')
          .where('deleted_at', 'is', null),
      'desc',
    )
    .orderBy('id')
    .execute();

  const groups = Object.values(
    groupBy(categories, ({ store_id, name }) => `${store_id} ${categoryKey(String(name))}`),
  );
  for (const [kept, ...merged] of groups) {
    for (const { id } of merged) {
      await db.updateTable('products').set({ category_id: kept.id }).where('category_id', '=', id).execute();
      await db.deleteFrom('categories').where('id', '=', id).execute();
    }
  }
  // The old keys go first, so that none of them stands in the way of a new one.
  await runAll(db, [`update categories set key = cast(id as text)`]);
  await backfill(
    db,
    { table: 'categories', keys: { id: types.id } },
    groups.map(([{ id, name }]) => ({ id, key: categoryKey(String(name)) })),
  );
}

/** The indexes by name hold the search keys too, so that a search reads only the rows that it gives. @type {Migration} */
export async function searchKeys(db, engine) {
  await runAll(
    db,
    ['products', 'customers'].flatMap((table) => [
      `alter table ${table} add column name_words ${engine.types.sortKey}`,
      `alter table ${table} add column name_joined ${engine.types.sortKey}`,
      `drop index ${table}_by_name`,
    ]),
  );
  await rebuildNameKeys(db, engine);
  await rebuildCategoryKeys(db, engine);
  await runAll(db, [
    `create index products_by_name on products (store_id, name_key, id, name_joined, name_words)
      where deleted_at is null`,
    `create index customers_by_name on customers (store_id, name_key, id, name_joined, name_words)
      where name_key is not null`,
    `create index products_by_start on products (store_id, name_joined) where deleted_at is null`,
  ]);
}
