import fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { bySoonest } from '../../utils/couriers/deliveries.js';
import { INVITE_CHARACTERS, readInviteCode } from '../../utils/couriers/inviteCode.js';
import { joinSchema, settlementSchema } from '../../utils/couriers/schemas.js';
import { check } from '../../utils/fields.js';
import { forAll } from './property.js';

const anyCode = fc.string({ unit: fc.constantFrom(...INVITE_CHARACTERS), minLength: 6, maxLength: 6 });

test('no two characters of a code look alike, and a misread one is put right', () => {
  for (const alike of ['0OQ', '1IL', '2Z', '5S', '6G', '8B', 'UV'])
    assert.ok([...alike].filter((one) => INVITE_CHARACTERS.includes(one)).length <= 1, alike);
  assert.equal(readInviteCode('zsgbva'), '2568UA');
});

test('a code is read in any case, with any spacing and with Arabic digits', () => {
  const style = fc.record({
    isSmall: fc.boolean(),
    isArabic: fc.boolean(),
    gap: fc.constantFrom('', ' ', '-', '\u00a0', '\u200f', '\n'),
  });
  forAll(anyCode, fc.array(style, { minLength: 6, maxLength: 6 }), (code, styles) => {
    const typed = styles.map(({ isSmall, isArabic, gap }, index) => {
      const character = isSmall ? code[index].toLowerCase() : code[index];
      return gap + (isArabic ? character.replace(/\d/, (digit) => '٠١٢٣٤٥٦٧٨٩'[digit]) : character);
    });
    assert.equal(readInviteCode(typed.join('')), code);
  });
});

test('a pasted message gives its code, unless it could be either of two', () => {
  forAll(anyCode, (code) => {
    for (const message of [
      `Rejoignez Épicerie Atlas avec le code ${code}.`,
      `الرمز:${code}، صالح ليومين`,
      `SUPER MARCHE :\n${code}`,
    ])
      assert.equal(readInviteCode(message), code);
  });
  const { errors } = check(joinSchema, { code: 'K7M4X9 ou MARCHE', phone: '0600000009' });
  assert.deepEqual(errors, [{ field: 'code', code: 'bad_code' }]);
});

test('no more can be received than is held', () => {
  forAll(fc.nat(500), fc.nat(500), (amount, received) => {
    const expected =
      received > amount ? [{ field: 'received', code: 'too_large', limit: amount }] : undefined;
    assert.deepEqual(check(settlementSchema, { amount, received }).errors, expected);
  });
});

test('a delivery with no slot comes after those that are late, and before those still to come', () => {
  const at = (hour) => new Date(Date.UTC(2027, 0, 5, hour)).toISOString();
  const inOrder = [
    { slotStart: at(11), createdAt: at(10) },
    { slotStart: null, createdAt: at(8) },
    { slotStart: null, createdAt: at(9) },
    { slotStart: null, createdAt: at(9) },
    { slotStart: at(13), createdAt: at(7) },
  ].map((due, number) => ({ ...due, number, id: String(9 - number) }));
  forAll(fc.shuffledSubarray(inOrder, { minLength: inOrder.length }), (shuffled) =>
    assert.deepEqual(shuffled.toSorted(bySoonest(Date.parse(at(12)))), inOrder),
  );
});
