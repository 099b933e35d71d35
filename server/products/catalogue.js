// Reading products.
import { expressionBuilder } from 'kysely';
import { effectivePrice } from '../../utils/pricing.js';
import { byName } from '../db/names.js';
import { found } from '../errors.js';
import { nameCursor, readNameCursor, readPage } from '../http/paging.js';
import { toPhoto } from '../photos/photos.js';
import { categoryIdOf } from './categories.js';

/** @import { Discount, Product } from '../../utils/types.js' */
/** @import { ShopReader } from '../db/shop.js' */

/** @type {import('kysely').ExpressionBuilder<import('../db/tables.js').Tables, 'products'>} */
const eb = expressionBuilder();

const COLUMNS = /** @type {const} */ ([
  'products.id',
  'version',
  'products.name',
  'description',
  'price',
  'discounts',
  'stock',
  'low_stock_threshold as lowStockThreshold',
  'active',
  'updated_at as updatedAt',
  eb
    .selectFrom('categories')
    .select('categories.name')
    .whereRef('categories.id', '=', 'category_id')
    .as('category'),
  eb
    .selectFrom('product_images')
    .select(({ fn }) => fn.agg('json_agg', ['image_id']).orderBy('position').as('ids'))
    .whereRef('product_id', '=', 'products.id')
    .as('imageIds'),
]);

/** Deleted products keep their rows for past orders, and are in no catalogue. @param {ShopReader} shop */
export const catalogue = (shop) => shop.selectFrom('products').where('deleted_at', 'is', null);

/** @param {string} stored @returns {Discount[]} */
export const parseDiscounts = (stored) => JSON.parse(stored);

/** @param {ShopReader} shop */
const productRows = (shop) => catalogue(shop).select(COLUMNS);

/**
 * @param {import('kysely').InferResult<ReturnType<typeof productRows>>[number]} row
 * @param {number} now
 * @returns {Product}
 */
function toProduct(row, now) {
  const discounts = parseDiscounts(row.discounts);
  return {
    id: row.id,
    version: row.version,
    name: row.name,
    description: row.description,
    category: row.category,
    price: row.price,
    effectivePrice: effectivePrice({ price: row.price, discounts }, now),
    stock: row.stock,
    lowStockThreshold: row.lowStockThreshold,
    active: Boolean(row.active),
    updatedAt: row.updatedAt,
    images: JSON.parse(String(row.imageIds ?? '[]')).map(toPhoto),
    discounts,
  };
}

/** @param {ShopReader} shop @param {string} id */
export const readProduct = async (shop, id) =>
  toProduct(found(await productRows(shop).where('products.id', '=', id).executeTakeFirst()), Date.now());

/** Those that were deleted are left out. @param {ShopReader} shop @param {string[]} ids */
export async function readProducts(shop, ids) {
  const rows = await productRows(shop).where('products.id', 'in', ids).execute();
  const now = Date.now();
  return rows.map((row) => toProduct(row, now));
}

/** @typedef {{ q?: string | null, category?: string | null, lowStock?: string, active?: string }} ProductFilters */

/** @param {ShopReader} shop @param {import('../http/paging.js').PageQuery & ProductFilters} filters */
export function listProducts(shop, { q, category, lowStock, active, cursor, limit }) {
  let query = productRows(shop);
  if (category) query = query.where('category_id', '=', categoryIdOf(shop, category));
  if (lowStock === 'true') query = query.where('low_stock', '=', eb.lit(true));
  if (active === 'true') query = query.where('active', '=', eb.lit(true));

  const now = Date.now();
  const read = byName(query, { q: q ?? '', after: readNameCursor(cursor), startsAreIndexed: true });
  return readPage(read, { limit, toItem: (row) => toProduct(row, now), toCursor: nameCursor });
}
