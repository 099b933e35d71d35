import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { directionOfText, passagesOf, withNumbersInOrder } from '../../utils/bidi.js';
import { parsePhone } from '../../utils/phone.js';
import { withoutInvisibles } from '../../utils/text.js';
import { forAll } from './property.js';

const held = (text) => [...withNumbersInOrder(text).matchAll(/\u2066(.*?)\u2069/g)].map(([, inner]) => inner);
const asTyped = (text) => withoutInvisibles(text).replaceAll('\u00a0', ' ');

test('a text runs in the direction of its first letter', () => {
  assert.deepEqual(['2 كوكا svp', '« Bonjour » سلام', '٣ pains', '12 👍'].map(directionOfText), [
    'rtl',
    'ltr',
    'ltr',
    undefined,
  ]);
});

test('beside Arabic, phones and thousands are held together, and separate numbers are not', () => {
  for (const [text, numbers] of [
    ['عيط على 06 12 34 56 78.', ['06 12 34 56 78']],
    ['+212 6-12-34-56-78 شكرا', ['+212 6-12-34-56-78']],
    ['رقمي ٠٦ ١٢ ٣٤ ٥٦ ٧٨', ['٠٦ ١٢ ٣٤ ٥٦ ٧٨']],
    ['الثمن 1 250,50 درهم', ['1 250,50']],
    ['بغيت 2 3 خبزات عام 2027 100', []],
    ['Appelez le 06 12 34 56 78', []],
  ])
    assert.deepEqual(held(text).map(asTyped), numbers);
});

test('a phone that is copied from a message can be pasted', () => {
  assert.equal(parsePhone(withNumbersInOrder('رقمي 06-12 34 56 78').slice(5)), '+212612345678');
});

test('passages hold the whole text, and each line with a letter is in one of its direction', () => {
  const piece = fc.constantFrom('سلام', 'merci', '06', '123', '٤٥', ' ', '-', '+', '\n', '👍', '<b>');
  forAll(fc.array(piece, { maxLength: 30 }), (pieces) => {
    const passages = passagesOf(pieces.join(''));
    assert.equal(asTyped(passages.map(({ text }) => text).join('\n')), pieces.join(''));
    for (const { direction, text } of passages)
      for (const line of text.split('\n')) assert.equal(directionOfText(line) ?? direction, direction);
  });
});
