import { CENTRE, inDays, line, signUp } from '../../client.js';

const HOUR = 1 / 24;
const starting = (text) => new RegExp(`^${text}`);
const slotIn = (days) => {
  const start = Math.ceil(Date.parse(inDays(days)) / 1_800_000) * 1_800_000;
  return { slotStart: new Date(start).toISOString(), slotEnd: new Date(start + 1_800_000).toISOString() };
};

/** Two stores with long names, and a delivery in each state. */
async function loadRound(grocer, cook, courier) {
  await grocer.patch('/store', {
    ...CENTRE,
    name: 'Épicerie fine des oliveraies de Meknès et du Moyen Atlas',
  });
  await cook.patch('/store', { name: 'مطعم دار الضيافة' });
  await courier.join(cook);
  const oil = line(
    await grocer.addProduct({ name: 'Huile d’olive extra vierge, 5 litres', price: 623_450 }),
    2,
  );
  const tagine = line(await cook.addProduct({ name: 'طاجين بالدجاج والزيتون', price: 7400 }));

  await cook.dispatch([tagine], courier, { upTo: 'delivered' });
  await cook.post(`/orders/${(await cook.dispatch([tagine], courier)).id}/cancel`);
  const onTheRoad = await grocer.dispatch([oil], courier, {
    upTo: 'out_for_delivery',
    customer: { name: 'Association des résidents du quartier administratif', phone: '+212600000002' },
    address: 'Résidence des Orangers, immeuble 12, appartement 34, Casablanca',
    notes: 'المرجو الاتصال قبل الوصول',
    lat: 33.58,
    lng: -7.6,
  });
  await cook.dispatch([tagine], courier, {
    upTo: 'ready',
    paymentMethod: 'card_on_delivery',
    ...slotIn(HOUR),
  });
  await cook.dispatch([tagine], courier, slotIn(3));
  return onTheRoad;
}

/** Courier join, and every screen of a courier's day. */
export async function courierTour({ t, open, newShop, inspect, words, locale, options }) {
  const [{ owner: grocer }, { owner: cook }] = [await newShop(t), await newShop(t)];
  const courier = await signUp(grocer.url, { displayName: 'Abdelkarim Benabdeljalil', locale });
  const account = { token: courier.token, profile: await courier.get('/profile') };
  const app = await open(t, { account, locale, ...options });
  const { role, join, round, deliveries, common } = words;

  await app.tap(starting(role.names.courier));
  await app.fill({ [join.code]: 'AAA AAA', [join.phone]: '06 11 22 33 44' });
  await app.tap(join.submit);
  await app.see(words.field.bad_code);
  await inspect(app, 'courier-join');
  await app.fill({ [join.code]: (await grocer.post('/invite')).code });
  await app.tap(join.submit);
  await app.see(round.empty);
  await inspect(app, 'round-empty');

  const onTheRoad = await loadRound(grocer, cook, courier);
  await app.button(common.dismiss).waitFor();
  await inspect(app, 'round-news');
  await app.page.reload();
  await app.see(deliveries.toCollect);
  await inspect(app, 'round');

  await app.tap(/Orangers/);
  await app.see(words.map.unavailable);
  await inspect(app, 'round-delivery');
  await app.tap(deliveries.steps.fail);
  await app.choose(deliveries.reasons.noAnswer);
  await inspect(app, 'round-failure');
  await app.tap(deliveries.failYes);
  await app.see(deliveries.failedHint);
  await app.button(deliveries.toStore).scrollIntoViewIfNeeded();
  await inspect(app, 'round-delivery-store');
  await app.tap(deliveries.steps.deliver);
  await inspect(app, 'round-paid');
  await app.tap(common.back);
  await grocer.patch(`/couriers/${courier.id}`, { active: false });
  await app.see(deliveries.gone);
  await inspect(app, 'round-taken-away');
  await grocer.post(`/orders/${onTheRoad.id}/deliver`);
  await app.tap(common.dismiss);
  await app.tap(deliveries.seeMine);

  await app.tap(round.menu);
  await app.see(round.inactive);
  await inspect(app, 'round-menu');
  await app.tap(starting(round.past));
  await app.see(words.status.cancelled);
  await inspect(app, 'round-past');
  await app.tap(new RegExp(words.status.delivered));
  await app.see(deliveries.closedHint);
  await inspect(app, 'round-closed');
}
