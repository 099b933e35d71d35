import uniqBy from 'lodash/uniqBy.js';
import { check } from '../fields.js';

/** @import { FieldError } from '../errorCodes.js' */

/**
 * @template Value
 * @typedef {{ value: Value, errors?: never } | { value?: never, errors: FieldError[] }} FormReading
 */

/**
 * Gives a typed number's value, and keeps its error for the form.
 * @typedef {(field: string, reading: import('../numbers.js').Reading) => number | undefined} TakeNumber
 */

/**
 * @template Value
 * @param {FormReading<Value>} reading
 * @param {FieldError[]} first These outrank its own.
 * @returns {FormReading<Value>}
 */
export const withErrors = (reading, first) =>
  first.length > 0 ? { errors: uniqBy([...first, ...(reading.errors ?? [])], 'field') } : reading;

/**
 * Turns what was typed into a request, and checks it against the schema that the server uses.
 * @template Value
 * @param {Parameters<typeof check<Value>>[0]} schema
 * @param {(number: TakeNumber) => object} toRequest
 */
export function readForm(schema, toRequest) {
  /** @type {FieldError[]} */
  const unreadable = [];
  const request = toRequest((field, { value, code }) => {
    if (code) unreadable.push({ field, code });
    return value;
  });
  return withErrors(check(schema, request), unreadable);
}
