/** @template Item @param {import('./api').Pages<Item> | undefined} list */
export const itemsOf = (list) => list?.pages.flatMap((page) => page.items) ?? [];
