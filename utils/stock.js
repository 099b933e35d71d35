/** @param {{ stock: number, lowStockThreshold: number }} product */
export const isLowStock = ({ stock, lowStockThreshold }) => stock <= lowStockThreshold;

/**
 * Adds up the lines of each product, which is checked and moved as one.
 * @param {{ productId: string, qty: number }[]} lines
 */
export function quantitiesByProduct(lines) {
  /** @type {Map<string, number>} */
  const quantities = new Map();
  for (const { productId, qty } of lines) quantities.set(productId, (quantities.get(productId) ?? 0) + qty);
  return quantities;
}
