/**
 * For screens that lead to each other, as an order and its customer do: one that is already open is returned to.
 * Otherwise it would be lifted out from under the rest, and Back would skip it.
 */
export const OR_RETURN = { pop: true };
