/** @import { ErrorCode, FieldError } from './errorCodes.js' */
/** @import { OrderStatus, Shortage } from './types.js' */

/**
 * @typedef {{ code: 'invalid', details: FieldError[] }
 *   | { code: 'insufficient_stock', details: Shortage[] }
 *   | { code: 'invalid_transition', details: { status: OrderStatus } }
 *   | { code: 'stock_changed', details: { stock: number } }
 *   | { code: 'price_changed', details: { total: number } }
 *   | { code: 'idempotency_mismatch', details: { id: string } }} DetailedFailure
 */

/**
 * Every way in which a request can fail: one of the API's errors, or no reply from it at all.
 * @typedef {DetailedFailure | { code: Exclude<ErrorCode, DetailedFailure['code']> | 'offline' }} Failure
 */

/** The fields that a failure blames. @param {Failure | undefined} failure */
export const fieldErrorsOf = (failure) => (failure?.code === 'invalid' ? failure.details : []);
