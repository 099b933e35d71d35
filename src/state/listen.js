import { addListener } from '@reduxjs/toolkit';

/** @import { AppDispatch, RootState } from './store' */

/** Dispatched, it starts a listener and gives the function that stops it. */
export const listen = /** @type {import('@reduxjs/toolkit').TypedAddListener<RootState, AppDispatch>} */ (
  addListener
);

/**
 * A listener's predicate: the selected part of the state has become another value.
 * @param {(state: RootState) => unknown} select
 * @returns {(action: unknown, now: RootState, before: RootState) => boolean}
 */
export const changes = (select) => (_action, now, before) => select(now) !== select(before);
