import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays, dayOf, endOfDay, startOfDay } from '../../../utils/time.js';
import { CENTRE, discount, line } from '../../support/client.js';
import { setUpShops } from '../../support/browser/shop.js';
import { until, untilEqual } from '../../support/until.js';

const { newShop } = setUpShops();

const box = (app, name) => app.page.getByRole('checkbox', { name });
const row = (app, title) => app.button(new RegExp(`^${title}`));
const idsOf = (rows) => rows.map(({ id }) => id).sort();
const stored = async (owner) => (await owner.all('/promotions'))[0];

async function assertRow(app, title, ...texts) {
  for (const text of texts) await row(app, title).getByText(text).waitFor();
}

/** A store with one area and one promotion, whose form is open. */
async function editing(t, fields, options) {
  const { owner, start } = await newShop(t);
  await owner.addArea();
  const promotion = await owner.addPromotion(await fields?.(owner));
  const app = await start({ path: `/more/promotion/${promotion.id}`, ...options });
  await app.field('Title').waitFor();
  return { app, owner, promotion };
}

test('with no area, the empty list leads to Areas, and then to a first promotion', async (t) => {
  const { owner, start } = await newShop(t);
  const app = await start({ path: '/more/promotions' });
  await app.tap('Set up an area');
  await untilEqual(() => new URL(app.page.url()).pathname, '/more/areas');
  await owner.addArea();
  await app.tap('Back');
  await app.tap('New promotion');
  assert.equal(await box(app, 'Centre').isChecked(), true);
});

test('a promotion is written as people type, and each mistake is told at its field', async (t) => {
  const { owner, start } = await newShop(t);
  const [, north] = [await owner.addArea(), await owner.addArea({ name: 'Nord' })];
  const app = await start({ path: '/more/promotions' });
  await app.tap('New promotion');
  const [first, last] = [2, 4].map((days) => addDays(dayOf(Date.now()), days));
  await app.fill({ Title: '<b>Aïd</b>', 'Percent off': '91', 'Minimum basket': '1.250' });
  await app.fill({ 'First day': last, 'Last day (included)': first });
  await app.choose('A selection');
  await app.tap('Done');
  await app.tap('Save');
  await app.seeInView('The maximum is 90.');
  for (const error of [
    /^Thousands or decimals/,
    /^The last day is before/,
    /^Tick at least/,
    /^Choose at least/,
  ])
    await app.see(error);

  await app.choose('Fixed amount');
  await app.fill({
    'Amount off': '12dh50',
    'Minimum basket': '١٠٠',
    'First day': first,
    'Last day (included)': last,
  });
  await box(app, 'Nord').click();
  await app.choose('All products');
  await app.tap('Save');
  await assertRow(app, '<b>Aïd</b>', '−12.50 DH from 100.00 DH', 'All products', 'Nord', 'Upcoming');
  const { kind, value, minBasket, startsAt, endsAt, areaIds, productIds, active } = await stored(owner);
  assert.deepEqual(
    [kind, value, minBasket, startsAt, endsAt, areaIds, productIds, active],
    ['fixed', 1250, 10_000, startOfDay(first), endOfDay(last), [north.id], null, true],
  );
});

test('the list tells how each promotion stands, and what it has given away', async (t) => {
  const { owner, start } = await newShop(t);
  const [centre, gone] = [await owner.addArea(), await owner.addArea({ name: 'Nord' })];
  const asleep = await owner.addArea({ name: 'Sud', active: false });
  const [tea, mint] = [await owner.addProduct({ stock: 50 }), await owner.addProduct({ name: 'Menthe' })];
  await owner.addPromotion({ minBasket: 10_000, areaIds: [centre.id] });
  await owner.addPromotion({ title: 'Hier', ...discount('percent', 5, -3, -2), areaIds: [centre.id] });
  await owner.addPromotion({ title: 'Pause', active: false, areaIds: [centre.id] });
  await owner.addPromotion({ title: 'Sommeil', areaIds: [asleep.id] });
  await owner.addPromotion({ title: 'Orpheline', areaIds: [gone.id] });
  await owner.addPromotion({ title: 'Herbes', productIds: [mint.id], areaIds: [centre.id] });
  for (const handOver of [true, true, false]) await owner.deliver([line(tea, 6)], { ...CENTRE, handOver });

  const app = await start({ path: '/more/promotions' });
  await assertRow(app, 'Voisins', 'Running', '−10% from 100.00 DH', 'Centre', '24.00 DH given on 2 orders');
  await assertRow(app, 'Hier', 'Ended', 'On no delivered order yet');
  await assertRow(app, 'Pause', /^Off$/);
  await assertRow(app, 'Sommeil', 'Areas off');
  await assertRow(app, 'Herbes', 'Running', '1 product');

  await owner.must('DELETE', `/areas/${gone.id}`);
  await assertRow(app, 'Orpheline', 'Covers nothing', 'Its areas were deleted');
  await owner.must('DELETE', `/products/${mint.id}`);
  await assertRow(app, 'Herbes', 'Covers nothing', 'Its products were deleted');

  await row(app, 'Orpheline').click();
  await box(app, 'Centre').click();
  await app.tap('Save');
  await assertRow(app, 'Orpheline', 'Running');
});

test('the same figure under the other kind is another saving', async (t) => {
  const { app, owner } = await editing(t);
  await app.choose('Fixed amount');
  await app.tap('Save');
  await app.see('Promotion saved');
  const { kind, value } = await stored(owner);
  assert.deepEqual([kind, value], ['fixed', 1000]);
});

test('products are searched, ticked and reviewed, and a look at "All products" loses none', async (t) => {
  const { app, owner } = await editing(t);
  const [milk, tea] = [await owner.addProduct({ name: 'حليب' }), await owner.addProduct()];
  await owner.addProduct({ name: 'Amlou' });
  await app.choose('A selection');
  await box(app, /^Amlou/).click();
  for (const [typed, name] of [
    ['الحليب', /^حليب/],
    ['VERT the', /^Thé vert/],
  ]) {
    await app.fill({ 'Search products': typed });
    await box(app, /^Amlou/).waitFor({ state: 'hidden' });
    await box(app, name).click();
  }
  await app.choose('Chosen (3)');
  await box(app, /^Amlou/).click();
  await app.see('Chosen (2)');
  assert.equal(await box(app, /^Amlou/).isChecked(), false, 'an unticked row stays in the review');
  await app.tap('Done');

  await app.choose('All products');
  await app.choose('A selection');
  await app.see('2 products chosen');
  await app.tap('Save');
  await app.see('Promotion saved');
  assert.deepEqual((await stored(owner)).productIds.sort(), idsOf([milk, tea]));
});

test('among many products, a category is ticked whole, and the 1,001st is refused', async (t) => {
  const { owner, start } = await newShop(t);
  await owner.addArea();
  const { id } = await owner.addPromotion();
  const spices = [];
  for (let count = 1; count <= 1000; count += 1)
    spices.push(await owner.addProduct({ name: `Épice ${count}`, category: 'Épices' }));
  await owner.addProduct({ name: 'Amlou' });
  const app = await start({ path: `/more/promotion/${id}` });
  await app.choose('A selection');
  await box(app, /^Amlou/).waitFor();
  await app.tap('Tick all');
  await app.see(/^A promotion covers at most 1\s000 chosen products/);
  await app.see('Chosen (0)');

  await box(app, 'Épices').click();
  await app.tap('Tick all');
  await app.see('Chosen (1 000)');
  await app.lose(/^A promotion covers at most/);
  await box(app, 'Épices').click();
  await box(app, /^Amlou/).click();
  await app.see(/^A promotion covers at most/);
  assert.equal(await box(app, /^Amlou/).isChecked(), false);
  await app.tap('Done');
  await app.tap('Save');
  await app.see('Promotion saved');
  assert.deepEqual((await stored(owner)).productIds.sort(), idsOf(spices));

  const again = await start({ path: `/more/promotion/${id}` });
  await again.tap(/1\s000 products chosen/);
  await box(again, /^Épice 1 /).waitFor();
  assert.ok((await again.page.getByRole('checkbox').count()) < 60, 'only the rows in view are drawn');
  await again.fill({ 'Search products': 'epice 999' });
  await box(again, /^Épice 999/).click();
  await again.tap('Done');
  await again.tap('Save');
  await again.see('Promotion saved');
  assert.deepEqual((await stored(owner)).productIds.sort(), idsOf(spices.toSpliced(998, 1)));
});

for (const [hearing, deaf] of [
  ['as it happens', false],
  ['only when it saves', true],
]) {
  test(`an area and a product deleted after they were ticked are left out, heard of ${hearing}`, async (t) => {
    const { owner, start } = await newShop(t);
    const [centre, north] = [await owner.addArea(), await owner.addArea({ name: 'Nord' })];
    const [tea, mint] = [await owner.addProduct(), await owner.addProduct({ name: 'Menthe' })];
    const app = await start({ path: '/more/promotion', deaf });
    await app.fill({ Title: 'Voisins', 'Percent off': '10' });
    for (const name of ['Centre', 'Nord']) await box(app, name).click();
    await app.choose('A selection');
    for (const name of [/^Menthe/, /^Thé vert/]) await box(app, name).click();
    await app.tap('Done');
    await owner.must('DELETE', `/areas/${north.id}`);
    await owner.must('DELETE', `/products/${mint.id}`);
    if (!deaf) await app.see('1 product chosen');
    await app.tap('Save');
    await app.see('Promotion saved');
    const { areaIds, productIds } = await stored(owner);
    assert.deepEqual([areaIds, productIds], [[centre.id], [tea.id]]);
  });
}

test("two devices' ticks are merged, but a change to all products is asked about", async (t) => {
  const products = {};
  const { app, owner, promotion } = await editing(t, async (client) => {
    for (const name of ['Amlou', 'Menthe', 'Safran']) products[name] = (await client.addProduct({ name })).id;
    return { productIds: [products.Amlou] };
  });
  await app.tap('1 product chosen');
  await app.choose('Catalogue');
  await box(app, /^Menthe/).click();
  await owner.patch(`/promotions/${promotion.id}`, { productIds: [products.Amlou, products.Safran] });
  await app.see('Chosen (3)');
  await app.tap('Done');

  await owner.patch(`/promotions/${promotion.id}`, { productIds: null });
  await app.see('Changed meanwhile to: All products');
  await app.tap('Save');
  await app.see(/^This was changed meanwhile/);
  await app.tap('Save');
  await app.see('Promotion saved');
  assert.deepEqual((await stored(owner)).productIds.sort(), Object.values(products).sort());
});

test('offline, the list and a promotion open, and nothing can be saved or deleted', async (t) => {
  const { owner, start } = await newShop(t);
  const tea = await owner.addProduct();
  await owner.addArea();
  await owner.addPromotion({ productIds: [tea.id] });
  const app = await start({ path: '/more/promotions' });
  await until(async () => /Voisins/.test(await app.stored()) && /Thé vert/.test(await app.stored()));
  await app.cut();
  await app.page.reload();
  await app.see(/^Offline/);
  assert.equal(await app.button('Add').isDisabled(), true);
  await row(app, 'Voisins').click();
  await app.tap('1 product chosen');
  assert.equal(await box(app, /^Thé vert/).isChecked(), true);
  await app.tap('Done');
  assert.equal(await app.button('Save').isDisabled(), true);
  await app.tap('More actions');
  assert.equal(await app.button('Delete promotion').isDisabled(), true);
});

test('the address of a promotion that is gone says so', async (t) => {
  const { app, owner, promotion } = await editing(t);
  await owner.must('DELETE', `/promotions/${promotion.id}`);
  await app.see(/^This no longer exists/);
  await app.page.reload();
  await app.see(/^This no longer exists/);
});
