import { notify } from '../push/outbox.js';

/** @import { DeleteQueryBuilder, DeleteResult, Insertable, InsertQueryBuilder, InsertResult } from 'kysely' */
/** @import { SelectQueryBuilder, UpdateQueryBuilder, UpdateResult } from 'kysely' */
/** @import { Transaction } from './database.js' */
/** @import { Db, StoreTables, Tables, Untyped } from './tables.js' */

/** @typedef {{ storeId: string, ownerId: string }} ShopIdentity */

const [STORE_SLOT, VALUE_SLOT] = ['<store>', '<value>'];

/** @param {keyof StoreTables} table */
const storeColumn = (table) => (table === 'stores' ? 'stores.id' : `${table}.store_id`);

/**
 * One store's view of the database. The table that a query starts from is bound to that store.
 * A join or a subquery is not, and has to follow a key of those rows.
 */
export class ShopReader {
  #db;

  /** @param {Db} db @param {string} storeId */
  constructor(db, storeId) {
    this.#db = /** @type {Untyped} */ (/** @type {unknown} */ (db));
    this.id = storeId;
  }

  /**
   * @template {keyof StoreTables} Table
   * @param {Table} table
   * @returns {SelectQueryBuilder<Tables, Table, {}>}
   */
  selectFrom(table) {
    const query = this.#db.selectFrom(/** @type {string} */ (table));
    return /** @type {never} */ (query.where(storeColumn(table), '=', this.id));
  }

  /**
   * Builds the SQL of a frequent read only once, since building it can cost more than running it.
   * @template Row, Value
   * @param {(shop: ShopReader, value: Value) => import('kysely').Compilable<Row>} build It may only pass the value on.
   * @returns {(shop: ShopReader, value: Value) => Promise<Row[]>}
   */
  static builtOnce(build) {
    /** @type {WeakMap<object, import('kysely').CompiledQuery<Row>>} */
    const compiled = new WeakMap();
    return async (shop, value) => {
      const db = /** @type {Db} */ (/** @type {unknown} */ (shop.#db));
      const query =
        compiled.get(db) ??
        build(new ShopReader(db, STORE_SLOT), /** @type {Value} */ (VALUE_SLOT)).compile();
      compiled.set(db, query);
      const given = new Map().set(STORE_SLOT, shop.id).set(VALUE_SLOT, value);
      const parameters = query.parameters.map((slot) => given.get(slot) ?? slot);
      return (await db.executeQuery({ ...query, parameters })).rows;
    };
  }

  /**
   * The same, for one row.
   * @template Row
   * @param {(shop: ShopReader, id: string) => import('kysely').Compilable<Row>} build
   * @returns {(shop: ShopReader, id: string) => Promise<Row | undefined>}
   */
  static readById(build) {
    const read = ShopReader.builtOnce(build);
    return async (shop, id) => (await read(shop, id))[0];
  }
}

/**
 * The same view inside a transaction, where it can also write. To rule out deadlocks, a command takes its locks
 * in this order: idempotency key, profile, roster, orders, courier's link, customer, products by id, category, images
 * by id, the store's row, promotion, inbox, messages. The lock on the store's row also guards the terms of its areas
 * and promotions.
 */
export class ShopWriter extends ShopReader {
  #db;
  #tx;

  /** @param {Transaction} tx @param {ShopIdentity} identity */
  constructor(tx, { storeId, ownerId }) {
    super(tx.db, storeId);
    this.#db = /** @type {Untyped} */ (/** @type {unknown} */ (tx.db));
    this.#tx = tx;
    this.ownerId = ownerId;
  }

  /**
   * @template {Exclude<keyof StoreTables, 'stores'>} Table
   * @param {Table} table
   * @param {Omit<Insertable<Tables[Table]>, 'store_id'>[]} rows
   * @returns {InsertQueryBuilder<Tables, Table, InsertResult>}
   */
  insertInto(table, rows) {
    const query = this.#db.insertInto(/** @type {string} */ (table));
    return /** @type {never} */ (query.values(rows.map((row) => ({ ...row, store_id: this.id }))));
  }

  /**
   * @template {keyof StoreTables} Table
   * @param {Table} table
   * @returns {UpdateQueryBuilder<Tables, Table, Table, UpdateResult>}
   */
  updateTable(table) {
    const query = this.#db.updateTable(/** @type {string} */ (table));
    return /** @type {never} */ (query.where(storeColumn(table), '=', this.id));
  }

  /**
   * @template {keyof StoreTables} Table
   * @param {Table} table
   * @returns {DeleteQueryBuilder<Tables, Table, DeleteResult>}
   */
  deleteFrom(table) {
    const query = this.#db.deleteFrom(/** @type {string} */ (table));
    return /** @type {never} */ (query.where(storeColumn(table), '=', this.id));
  }

  /**
   * Tells the owner's sockets, on every server, after the commit.
   * @param {import('../../utils/types.js').ChangeEvent['type']} type
   * @param {string[]} ids The rows that changed.
   */
  announce(type, ids) {
    this.#tx.announce({ type, to: [this.ownerId], storeId: this.id, ids });
  }

  /**
   * The same, for a courier's sockets.
   * @param {string} courierId
   * @param {import('../../utils/types.js').DeliveryEvent['type'] | 'ready'} type
   * @param {string[]} ids
   */
  announceTo(courierId, type, ids) {
    this.#tx.announce({ type, to: [courierId], storeId: this.id, ids });
  }

  /** Pushes to a user's phones, after the commit. @param {Parameters<typeof notify>[1]} push */
  notify(push) {
    return notify(this.#tx, push);
  }

  /** Until the commit, nothing else changes the store's invite, who is active in it, or who has which order. */
  lockRoster() {
    return this.#tx.lock(`couriers of ${this.id}`);
  }
}
