import { line } from '../../client.js';

/** The queue with an order in each stage, and what its rows open. */
export async function queueTour({ t, newShop, inspect, words, locale, options }) {
  const { owner, start } = await newShop(t, { locale });
  const items = [line(await owner.addProduct({ price: 1_234_550, stock: 100 }), 12)];
  const customer = { name: 'Association des résidents du quartier administratif', phone: '+212600000007' };
  const courier = await owner.hireCourier({ displayName: 'Abderrahmane El Idrissi Bennani' });
  await owner.orderOnline(items, { customer, notes: 'Sonner' });
  await owner.dispatch(items, courier, { upTo: 'ready' });
  const failed = await owner.dispatch(items, courier, { upTo: 'out_for_delivery' });
  await courier.post(`/deliveries/${failed.id}/fail`, { reason: 'لا يجيب على الهاتف' });

  const app = await start({ locale, ...options });
  await app.button(words.queue.steps.reassign).waitFor();
  await inspect(app, 'queue');
  await app.tap(words.queue.steps.reassign);
  await inspect(app, 'assign');
  await app.tap(words.common.back);
  await app.dropNext('POST /orders/:id/accept', () => app.tap(words.queue.steps.accept));
  await app.button(words.common.dismiss).waitFor();
  await inspect(app, 'queue-not-saved');
  await app.tap(words.common.dismiss);
  await app.tap(words.queue.search);
  await app.page.getByRole('searchbox').fill('3');
  await app.lose(/^Association/);
  await inspect(app, 'queue-search');
  await app.tap(/Client Essai/);
  await inspect(app, 'order-failed');
  await app.tap(words.common.moreActions);
  await app.tap(words.order.actions.deliver);
  await inspect(app, 'order-deliver');
}
