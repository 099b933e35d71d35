import assert from 'node:assert/strict';
import { readFileSync, readdirSync } from 'node:fs';
import { test } from 'node:test';
import { textsIn } from '../../src/i18n/texts/index.js';
import { LOCALES } from '../../utils/choices.js';

const FORM = /_(zero|one|two|few|many|other)$/;

const flat = (texts, prefix = '') =>
  Object.entries(texts).flatMap(([key, text]) =>
    typeof text === 'string' ? [[prefix + key, text]] : flat(text, `${prefix}${key}.`),
  );
const textsOf = (locale) => flat(textsIn(locale));
const stems = textsOf('en')
  .filter(([key]) => key.endsWith('_other'))
  .map(([key]) => key.replace(FORM, ''));
const stemOf = (key) => stems.find((stem) => stem === key.replace(FORM, ''));

/** A form for one or two may spell its number out, so only the general form counts here. */
const placeholders = (locale) =>
  Object.fromEntries(
    textsOf(locale)
      .filter(([key]) => !stemOf(key) || key.endsWith('_other'))
      .map(([key, text]) => [key, text.match(/{{\w+}}/g)?.sort()]),
  );

test('every language has every text, with the same placeholders', () => {
  assert.deepEqual(placeholders('fr'), placeholders('en'));
  assert.deepEqual(placeholders('ar'), placeholders('en'));
});

test('a text with a count has each plural form of its language', () => {
  for (const locale of LOCALES) {
    const { pluralCategories } = new Intl.PluralRules(locale).resolvedOptions();
    assert.deepEqual(
      textsOf(locale)
        .map(([key]) => key)
        .filter(stemOf)
        .sort(),
      stems.flatMap((stem) => pluralCategories.map((form) => `${stem}_${form}`)).sort(),
    );
  }
});

test('Arabic texts are in Arabic, with the digits 0-9', () => {
  const others = textsOf('ar').filter(([, text]) => !/\p{Script=Arabic}/u.test(text) || /[٠-٩]/.test(text));
  assert.deepEqual(others.map(([key]) => key).sort(), ['app.name', 'order.times']);
});

test('every text is used', () => {
  const source = ['src', 'screens']
    .flatMap((folder) => readdirSync(folder, { recursive: true }).map((file) => `${folder}/${file}`))
    .filter((file) => file.endsWith('.js'))
    .map((file) => readFileSync(file, 'utf8'))
    .join('\n');
  const isUsed = (key) => source.includes(`'${key}'`) || source.includes(`\`${key.replace(/[^.]+$/, '')}\${`);
  assert.deepEqual(
    textsOf('en')
      .map(([key]) => stemOf(key) ?? key)
      .filter((key) => !isUsed(key)),
    [],
  );
});
