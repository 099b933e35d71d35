/** A text in each plural form of its language. `#` stands for the count. @typedef {Partial<Record<Intl.LDMLPluralRule, string>> & { other: string }} Plural */

/** @param {Plural} forms @param {number} count @param {import('../../utils/types.js').Locale} locale */
export const counted = (forms, count, locale) =>
  (forms[new Intl.PluralRules(locale).select(count)] ?? forms.other).replace('#', String(count));
