/** @template Item @param {import('../requests/api').Pages<Item> | undefined} list */
export const itemsOf = (list) => list?.pages.flatMap((page) => page.items) ?? [];
