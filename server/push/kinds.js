import { newOrder } from './newOrder.js';

/** @import { Tables } from '../db/tables.js' */

/**
 * @typedef {object} KindOfPush
 * @property {string} idField The name under which the app finds the id of what the push is about.
 * @property {(eb: import('kysely').ExpressionBuilder<Tables, 'pushes'>) => import('kysely').Expression<import('kysely').SqlBool>} isDealtWith
 *   True of a row of the outbox that its user no longer needs.
 * @property {(db: import('../db/tables.js').Db, news: News) => Promise<{ title: string, body: string }>} word
 *   The text names no customer: it passes through the platform's service, and shows on a locked screen.
 */

/** @typedef {{ subjectId: string, count: number, locale: import('../../utils/types.js').Locale }} News `subjectId` is the newest. */

/** By the `type` that the app is given. */
export const KINDS = { new_order: newOrder };

/** @typedef {keyof typeof KINDS} PushKind */
