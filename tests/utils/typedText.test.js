import fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { check } from '../../utils/fields.js';
import { formatPhone, parsePhone } from '../../utils/phone.js';
import { signInSchema, storeSchema } from '../../utils/schemas.js';
import { categoryKey, nameMatcher } from '../../utils/search.js';
import { forAll } from './property.js';

const matchesSearch = (name, query) => nameMatcher(query)(name);

test('every spelling of a phone number is one number', () => {
  const spellings = [
    '06 00 00 00 01',
    '+212600000001',
    '00212 600000001',
    '212600000001',
    '+212 (0)6 00 00 00 01',
    '(+212) 600-000001',
    '06.00.00.00.01',
    '٠٦٠٠٠٠٠٠٠١',
    '\u202a+212 600\u2011000001\u202c',
  ];
  for (const typed of spellings) assert.equal(parsePhone(typed), '+212600000001', typed);
  assert.equal(parsePhone(formatPhone('+212600000001')), '+212600000001');
  assert.equal(parsePhone('0033 6 12 34 56 78'), '+33612345678');
  for (const typed of ['06 00', '060000000123', 'call 0600000001', ''])
    assert.equal(parsePhone(typed), null, typed);
});

test('an email loses its case and its stray spaces', () => {
  assert.equal(
    check(signInSchema, { email: ' Shop@Example.com\u200f', password: 'x' }).value.email,
    'shop@example.com',
  );
  assert.deepEqual(check(signInSchema, { email: 'shop@example', password: 'x' }).errors, [
    { field: 'email', code: 'bad_email' },
  ]);
});

test('search finds a name however the keyboard spells it', () => {
  const found = [
    ['creme', 'Crème'],
    ['VERT thé', 'Thé vert'],
    ['oeuf', 'Œufs frais'],
    ["d'olive", 'Huile d’olive'],
    ['coca-cola', 'Coca Cola'],
    ['٥٠٠', 'Riz 500 g'],
    ['1.5', 'Eau 1,5 L'],
    ['اتاي', 'أتاي'],
    ['زيت', 'زَيْت'],
    ['قهوه', 'قهوة'],
    ['حلوي', 'حلوى'],
    ['سكر', 'ســكر'],
    ['كركاع', 'ڭرڭاع'],
    ['100%', 'Jus 100% orange'],
    ['live', 'Olives'],
  ];
  for (const [query, name] of found) assert.ok(matchesSearch(name, query), `${query} finds ${name}`);
  for (const [query, name] of [
    ['100%', 'Riz 1000 g'],
    ['t_e', 'Thé'],
    ['thé noir', 'Thé vert'],
  ]) {
    assert.ok(!matchesSearch(name, query), `${query} does not find ${name}`);
  }
});

test('a name is found by its own words, in any order and case', () => {
  const word = fc.string({ unit: fc.constantFrom(...'abcéèœÇ’أإةىَزيت٣5%'), minLength: 1, maxLength: 6 });
  forAll(fc.array(word, { minLength: 1, maxLength: 4 }), (words) => {
    assert.ok(matchesSearch(words.join(' '), words.toReversed().join('  ').toUpperCase()));
  });
});

test('case and spaces make no new category, but an accent does', () => {
  assert.equal(categoryKey(' boissons  chaudes '), categoryKey('Boissons chaudes'));
  assert.notEqual(categoryKey('Pâtes'), categoryKey('Pâtés'));
});

test('a length counts code points', () => {
  const store = (name) =>
    check(storeSchema, { name, businessType: 'other', phone: '0600000001', address: 'Fès' });
  assert.equal(store('🍊'.repeat(120)).errors, undefined);
  assert.deepEqual(store('🍊'.repeat(121)).errors, [{ field: 'name', code: 'too_long', limit: 120 }]);
});
