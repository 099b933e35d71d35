import { line } from '../../client.js';
import { switchOf } from '../jobs/couriers.js';

/** The checklist, Couriers with its dialogs, and both banners. */
export async function fleetTour({ t, newShop, inspect, words, locale, options }) {
  const { owner, start } = await newShop(t, { locale });
  const tea = await owner.addProduct({ price: 1_234_550, stock: 100 });
  const app = await start({ locale, ...options });
  await app.see(words.checklist.steps.courier);
  await inspect(app, 'checklist');
  await app.tap(words.checklist.steps.courier);
  await app.see(words.couriers.empty);
  await inspect(app, 'no-couriers');

  const long = await owner.hireCourier({ displayName: 'Abderrahmane Ben Abdellah El Idrissi' });
  const arabic = await owner.hireCourier({ displayName: 'يوسف العلوي' });
  const gone = await owner.hireCourier({ displayName: 'Hamza' });
  await owner.patch(`/couriers/${gone.id}`, { active: false });
  await owner.dispatch([line(tea)], long);
  const { id } = await owner.dispatch([line(tea)], long, { upTo: 'out_for_delivery' });
  await owner.dispatch([line(tea)], arabic);
  await owner.dispatch([line(tea)], long, { upTo: 'delivered' });
  await app.button(words.settlement.open).waitFor();
  await inspect(app, 'couriers');

  await switchOf(app, /Abderrahmane/).click();
  await app.see(words.deactivation.onTheRoadHint);
  await inspect(app, 'courier-deactivation');
  await app.tap(words.common.cancel);
  await app.tap(words.settlement.open);
  await app.fill({ [words.settlement.received]: '12000' });
  await inspect(app, 'courier-cash');
  await app.tap(words.common.cancel);

  await owner.orderOnline([line(tea)]);
  await app.button(words.common.dismiss).waitFor();
  await inspect(app, 'banner-in-header');
  await app.tap(words.common.dismiss);
  await app.tap(words.common.back);
  await app.tab(words.orders.title);
  await long.post(`/deliveries/${id}/fail`, {
    reason: 'Le client ne répond pas, ni à la porte ni au téléphone',
  });
  await app.button(words.common.dismiss).waitFor();
  await inspect(app, 'banner-undelivered');
}
