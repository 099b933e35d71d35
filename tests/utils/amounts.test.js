import fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { LOCALES } from '../../utils/choices.js';
import { formatAmount, parseAmount } from '../../utils/money.js';
import { formatWhole, parsePercent, parseWhole } from '../../utils/numbers.js';
import { forAll } from './property.js';

const eastern = (text) => text.replace(/\d/g, (digit) => '٠١٢٣٤٥٦٧٨٩'[digit]);

test('amounts are read as people type them', () => {
  const typed = {
    '12,50': 1250,
    12.5: 1250,
    '12,50 DH': 1250,
    '12dh50': 1250,
    'MAD 12.50': 1250,
    '12,5 dhs': 1250,
    ' 12, ': 1200,
    ',5': 50,
    '1 250,50': 125050,
    '1\u202f250,50': 125050,
    '1.250,50': 125050,
    '1,250.50': 125050,
    "1'250": 125000,
    '1.000.000': 100_000_000,
    '١٢٫٥٠': 1250,
    '١٢،٥': 1250,
    '۱۲.۵': 1250,
    '١٬٢٥٠': 125000,
    '12.50 درهم': 1250,
    '12 د.م.': 1200,
    '\u200f12.50\u200e': 1250,
    19.99: 1999,
    4.35: 435,
    '0,500': 50,
    '-3': -300,
  };
  for (const [text, value] of Object.entries(typed)) assert.deepEqual(parseAmount(text), { value }, text);
});

test('an amount that cannot be read is refused with its cause', () => {
  const typed = {
    unclear_number: ['1.250', '12,505', '١،٢٥٠', '1,250 DH'],
    too_many_decimals: ['0,125', '1250.505', '1 250,505', '١٢٫٥٠٥'],
    bad_number: ['douze', '12 50', '1,2,3', '1.250.50', '12e3', '0x10', '.', '12 €', 'Infinity', '--1'],
    required: ['', '  ', 'DH'],
  };
  for (const [code, texts] of Object.entries(typed)) {
    for (const text of texts) assert.deepEqual(parseAmount(text), { code }, text);
  }
});

test('any amount is read back from each way of writing it', () => {
  const marks = fc.constantFrom(
    ['', ','],
    ['', '.'],
    [' ', ','],
    [' ', '.'],
    ['.', ','],
    [',', '.'],
    ['٬', '٫'],
  );
  const currency = fc.constantFrom('', ' DH', 'dh', ' MAD', ' درهم');
  forAll(
    fc.integer({ min: 0, max: 100_000_000 }),
    marks,
    currency,
    fc.boolean(),
    (value, [group, point], unit, arabic) => {
      const text = formatAmount(value, 'en').replace('.', point).replaceAll('\u00a0', group) + unit;
      assert.deepEqual(parseAmount(arabic ? eastern(text) : text), { value });
    },
  );
});

test('what is shown in any language is read back the same', () => {
  forAll(fc.integer({ min: -1e9, max: 1e9 }), fc.constantFrom(...LOCALES), (value, locale) => {
    assert.deepEqual(parseAmount(formatAmount(value, locale)), { value });
    assert.deepEqual(parseWhole(formatWhole(value)), { value });
  });
  assert.equal(formatAmount(125050, 'fr'), '1\u00a0250,50');
  assert.equal(formatAmount(12350, 'ar'), '123.50');
});

test('any text gives a whole number of centimes or a cause', () => {
  forAll(fc.string({ unit: fc.constantFrom(...'0123456789٣., -dh'), maxLength: 12 }), (text) => {
    const { value, code } = parseAmount(text);
    assert.ok(code ? value === undefined : Number.isInteger(value));
  });
});

test('quantities and percents are whole numbers, however typed', () => {
  for (const text of ['3', '٣', ' 3 ', '+3', '3,0', '03'])
    assert.deepEqual(parseWhole(text), { value: 3 }, text);
  assert.deepEqual(parseWhole('−12'), { value: -12 });
  assert.deepEqual(parseWhole('1 000'), { value: 1000 });
  assert.deepEqual(parseWhole('1.000'), { code: 'unclear_number' });
  assert.deepEqual(parseWhole('2,5'), { code: 'not_whole' });
  assert.deepEqual(parseWhole('1 2'), { code: 'bad_number' });
  for (const text of ['25', '25 %', '٪٢٥', '%25']) assert.deepEqual(parsePercent(text), { value: 25 }, text);
});
