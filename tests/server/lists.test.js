import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startBackend } from '../support/backend.js';
import { assertInvalid, line } from '../support/client.js';

const { newOwner } = await startBackend();

const NAMES = [
  'Crème',
  'Thé vert',
  'أتاي',
  'زَيْت',
  'Jus 100% pur',
  'Lot de 1000',
  'a_b',
  'axb',
  'c\\d',
  'Œufs',
  'Huile d’olive',
  'Coca-Cola',
  'حليب ٣',
];
const SEARCHES = {
  creme: ['Crème'],
  CRÈME: ['Crème'],
  'VERT thé': ['Thé vert'],
  'ert ': ['Thé vert'],
  اتاي: ['أتاي'],
  زيت: ['زَيْت'],
  '100%': ['Jus 100% pur'],
  '١٠٠': ['Jus 100% pur', 'Lot de 1000'],
  '%': ['Jus 100% pur'],
  a_b: ['a_b'],
  '\\': ['c\\d'],
  oeufs: ['Œufs'],
  "d'olive": ['Huile d’olive'],
  'cola coca': ['Coca-Cola'],
  3: ['حليب ٣'],
  "' or 1=1 --": [],
  '$1 ?': [],
  'thé noir': [],
};

/** A store in which each name is both a product and a customer. */
async function storeWith(names) {
  const owner = await newOwner();
  for (const [index, name] of names.entries()) {
    const product = await owner.addProduct({ name });
    await owner.sell([line(product)], {
      customer: { name, phone: `+2126000001${String(index).padStart(2, '0')}` },
    });
  }
  return owner;
}

test('a search finds a name however it is typed, and takes wildcards as text', async () => {
  const owner = await storeWith(NAMES);
  for (const path of ['/products', '/customers']) {
    for (const [q, expected] of Object.entries(SEARCHES)) {
      // Digits in a customer search also match phone numbers.
      if (path === '/products' || !/^[\d٠-٩]+$/.test(q))
        assert.deepEqual(await owner.names(path, { q }), expected, `${path} ${q}`);
    }
    for (const q of ['', ' ', '\u0301']) assert.equal((await owner.all(path, { q })).length, NAMES.length);
  }
});

test('a customer is found by any spelling or part of their phone', async () => {
  const owner = await storeWith(['First', 'Second', 'Café 77']);
  for (const q of ['06 00 00 01 01', '+212600000101', '00212 600000101', '٠٦٠٠٠٠٠١٠١', '0 00 101']) {
    assert.deepEqual(await owner.names('/customers', { q }), ['Second'], q);
  }
  assert.deepEqual(await owner.names('/customers', { q: '77' }), ['Café 77']);
  assert.deepEqual(Object.keys((await owner.all('/customers'))[0]), ['id', 'name', 'phone']);
});

test('names sort without regard to case or accents, alike on both engines', async () => {
  const sorted = ['7up', 'a b', 'a-c', 'ab', 'eau', 'Épices', 'Farine', 'zeste', 'أتاي'];
  const owner = await storeWith(sorted.toReversed());
  for (const path of ['/products', '/customers'])
    assert.deepEqual(await owner.names(path, { limit: 2 }), sorted);
});

test('a name that folding makes very long is still stored, found and paged past', async () => {
  const long = [...'ﷺ㌀㌁㍿ﷻ'.repeat(24)].map((char, index) => (index % 7 === 3 ? 'ﷺ' : char)).join('');
  const owner = await storeWith([long, 'ﷺ'.repeat(120), '😀'.repeat(120)]);
  await owner.addProduct({ name: 'x', category: 'ﷺ'.repeat(60) });
  assert.deepEqual(await owner.names('/products', { q: long.slice(0, 10), limit: 1 }), [long]);
  assert.equal((await owner.all('/customers', { limit: 1 })).length, 3);
});

test('paging neither repeats nor skips a row while others are added', async () => {
  const owner = await storeWith(['m', 'm', 'm', 'm', 'm', 'n', 'n']);
  const product = await owner.addProduct({ stock: 1000 });
  let added = 0;
  async function addToEveryList() {
    const name = ['a', 'm', 'z'][added++ % 3];
    await owner.addProduct({ name });
    await owner.sell([line(product)], {
      customer: { name, phone: `+2126000002${String(added).padStart(2, '0')}` },
    });
  }

  for (const path of ['/products', '/customers', '/orders', `/products/${product.id}/stock-movements`]) {
    const before = (await owner.all(path)).map(({ id }) => id);
    const seen = [];
    for (let cursor = ''; cursor !== null; await addToEveryList()) {
      const page = await owner.get(path, { limit: 3, cursor });
      seen.push(...page.items.map(({ id }) => id));
      cursor = page.nextCursor;
    }
    assert.equal(new Set(seen).size, seen.length, path);
    assert.deepEqual(
      seen.filter((id) => before.includes(id)),
      before,
      path,
    );
  }
});

test('a page holds 50 unless told, at most 200, and the last page has no cursor', async () => {
  const owner = await newOwner();
  await Promise.all(Array.from({ length: 51 }, () => owner.addProduct()));
  const first = await owner.get('/products');
  assert.equal(first.items.length, 50);
  assert.equal((await owner.get('/products', { cursor: first.nextCursor })).items.length, 1);
  assert.equal((await owner.get('/products', { limit: 51 })).nextCursor, null);

  const movements = `/products/${first.items[0].id}/stock-movements`;
  const refusals = {
    'limit=201': 'too_large',
    'limit=0': 'too_small',
    'limit=1.5': 'not_whole',
    'limit=ten': 'wrong_type',
    'limit=1&limit=2': 'wrong_type',
    'cursor=nonsense': 'not_allowed',
  };
  for (const path of ['/products', '/customers', '/orders', movements]) {
    for (const [query, code] of Object.entries(refusals)) {
      assertInvalid(await owner.send('GET', `${path}?${query}`), query.split('=')[0], code);
    }
  }
});

test('a large list is compressed for a client that asks, and only then', async () => {
  const owner = await newOwner();
  await owner.addProduct({ description: 'Thé '.repeat(400) });
  const ask = (encoding) => owner.send('GET', '/products', undefined, { 'accept-encoding': encoding });
  const [zipped, plain] = [await ask('gzip'), await ask('identity')];
  assert.deepEqual(
    [zipped.headers.get('content-encoding'), plain.headers.get('content-encoding')],
    ['gzip', null],
  );
  assert.deepEqual(zipped.body, plain.body);
});
