// The steps of entering a delivery by hand, from the open Manual order.

/** Taps each of these tiles. */
export async function addProducts(app, tiles) {
  await app.tap('Add products');
  for (const tile of tiles) await app.tap(tile);
  await app.tap(/^Done/);
}

export async function startDelivery(app, tiles) {
  await app.choose('Delivery');
  await addProducts(app, tiles);
}

export async function addCustomer(app, { name = 'Nadia', phone = '06 00 00 00 07', address = 'Rue 3' } = {}) {
  await app.fill({ 'Customer: name or phone': name });
  await app.tap('New customer');
  await app.fill({ 'Customer’s phone': phone, 'Delivery address': address });
}
