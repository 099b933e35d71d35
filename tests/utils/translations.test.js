import assert from 'node:assert/strict';
import { readFileSync, readdirSync } from 'node:fs';
import { test } from 'node:test';
import { ar } from '../../src/i18n/ar.js';
import { en } from '../../src/i18n/en.js';
import { fr } from '../../src/i18n/fr.js';

const flat = (texts, prefix = '') =>
  Object.entries(texts).flatMap(([key, text]) =>
    typeof text === 'string' ? [[prefix + key, text]] : flat(text, `${prefix}${key}.`),
  );
const placeholders = (texts) =>
  Object.fromEntries(flat(texts).map(([key, text]) => [key, text.match(/{{\w+}}/g)?.sort()]));

test('every language has every text, with the same placeholders', () => {
  assert.deepEqual(placeholders(fr), placeholders(en));
  assert.deepEqual(placeholders(ar), placeholders(en));
});

test('Arabic texts are in Arabic, with the digits 0-9', () => {
  const others = flat(ar).filter(([, text]) => !/\p{Script=Arabic}/u.test(text) || /[٠-٩]/.test(text));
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
    flat(en)
      .map(([key]) => key)
      .filter((key) => !isUsed(key)),
    [],
  );
});
