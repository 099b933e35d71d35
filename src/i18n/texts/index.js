// A file for each subject, with its three languages side by side. The French and the Arabic are model-written:
// Standard Arabic with Moroccan shop words, and French with U+00A0 to keep punctuation with its word.
import * as account from './account.js';
import * as areas from './areas.js';
import * as checklist from './checklist.js';
import * as common from './common.js';
import * as couriers from './couriers.js';
import * as deliveries from './deliveries.js';
import * as failures from './failures.js';
import * as hours from './hours.js';
import * as map from './map.js';
import * as more from './more.js';
import * as orders from './orders.js';
import * as products from './products.js';
import * as promotions from './promotions.js';
import * as queue from './queue.js';
import * as role from './role.js';
import * as sale from './sale.js';
import * as saving from './saving.js';
import * as slots from './slots.js';
import * as stock from './stock.js';
import * as store from './store.js';
import * as waiting from './waiting.js';

/**
 * The English keys, and the plural forms that English lacks.
 * @template English
 * @typedef {{ [Key in keyof English]: English[Key] extends string ? string : Translation<English[Key]> } & {
 *   [Key in keyof English as Key extends `${infer Stem}_other` ? `${Stem}_${'zero' | 'two' | 'few' | 'many'}` : never]?: string
 * }} Translation
 */

/** @param {import('../../../utils/types.js').Locale} locale */
export const textsIn = (locale) => ({
  ...common[locale],
  ...failures[locale],
  ...saving[locale],
  ...account[locale],
  ...orders[locale],
  ...sale[locale],
  ...products[locale],
  ...stock[locale],
  ...store[locale],
  ...more[locale],
  ...map[locale],
  ...areas[locale],
  ...hours[locale],
  ...slots[locale],
  ...promotions[locale],
  ...role[locale],
  ...queue[locale],
  ...checklist[locale],
  ...waiting[locale],
  ...deliveries[locale],
  ...couriers[locale],
});
