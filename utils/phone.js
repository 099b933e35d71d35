import { parsePhoneNumberFromString } from 'libphonenumber-js';
import { plainText } from './text.js';

/**
 * The E.164 form of a number however it is typed, or null. Morocco is the default country.
 * @param {string} typed
 */
export function parsePhone(typed) {
  const text = plainText(typed).replace(/^\(\+/, '+(');
  const phone = parsePhoneNumberFromString(text, { defaultCountry: 'MA', extract: false });
  return phone?.isValid() ? String(phone.number) : null;
}

/** @param {string} e164 */
export const formatPhone = (e164) => parsePhoneNumberFromString(e164)?.formatInternational() ?? e164;

/**
 * The digits to look for inside E.164 numbers, or null where the query is no part of a number.
 * @param {string} query
 */
export function phoneSearchDigits(query) {
  const text = plainText(query);
  if (!/^[\d +().-]+$/.test(text) || !/\d/.test(text)) return null;
  return (parsePhone(text) ?? text).replace(/\D/g, '').replace(/^00?/, '');
}
