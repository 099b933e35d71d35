/** @import { Pages } from './api' */

/** @template Item @param {Pages<Item> | undefined} list */
export const itemsOf = (list) => list?.pages.flatMap((page) => page.items) ?? [];

/**
 * @template Item
 * @param {Pages<Item>} list
 * @param {(page: Pages<Item>['pages'][number], index: number) => Item[]} change
 * @returns {Pages<Item>}
 */
export const mapPages = (list, change) => ({
  ...list,
  pages: list.pages.map((page, index) => ({ ...page, items: change(page, index) })),
});
