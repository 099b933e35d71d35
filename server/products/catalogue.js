// Reading products.
import { expressionBuilder } from 'kysely';
import { effectivePrice } from '../../utils/pricing.js';
import { nameAfter, nameMatches } from '../db/names.js';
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
  'products.name',
  'name_key as nameKey',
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

/**
 * @param {ShopReader} shop
 * @param {import('../http/paging.js').PageQuery & { q?: string | null, category?: string | null, lowStock?: string }} filters
 */
export function listProducts(shop, { q, category, lowStock, cursor, limit }) {
  let query = productRows(shop).orderBy('name_key').orderBy('products.id');
  if (q) query = query.where(nameMatches('products', q));
  if (category) query = query.where('category_id', '=', categoryIdOf(shop, category));
  if (lowStock === 'true') query = query.where('low_stock', '=', eb.lit(true));
  if (cursor) query = query.where(nameAfter('products', readNameCursor(cursor)));

  const now = Date.now();
  return readPage(query, { limit, toItem: (row) => toProduct(row, now), toCursor: nameCursor });
}
