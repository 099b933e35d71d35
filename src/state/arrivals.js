import { createSlice } from '@reduxjs/toolkit';
import { ordersChanged } from './news';
import { ordersApi } from './requests/ordersApi';
import { signedOut } from './session';

/** @import { Order } from '../../utils/types.js' */

const initialState = {
  /** The order that the banner announces. */
  order: /** @type {Order | null} */ (null),
  /** The highest number among the new orders seen; null until the first look. */
  highest: /** @type {number | null} */ (null),
};

/** @param {typeof initialState} state @param {Order} order */
function notice(state, order) {
  if (order.status === 'new' && order.number > (state.highest ?? 0)) {
    Object.assign(state, { order, highest: order.number });
  } else if (order.status !== 'new' && order.id === state.order?.id) {
    state.order = null;
  }
}

/** Announces each new order once, whether it came live or while the link was down. */
export const arrivals = createSlice({
  name: 'arrivals',
  initialState,
  reducers: {
    /** The first look failed, so whatever this device has not shown yet is news when it comes. */
    startedOffline(
      state,
      /** @type {import('@reduxjs/toolkit').PayloadAction<number>} */ { payload: highestShown },
    ) {
      state.highest ??= highestShown;
    },
    arrivalDismissed(state) {
      state.order = null;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(signedOut, () => initialState)
      .addCase(ordersChanged, (state, { payload }) => {
        for (const order of payload) notice(state, order);
      })
      .addMatcher(ordersApi.endpoints.newOrders.matchFulfilled, (state, { payload: { items } }) => {
        // What was waiting before the app opened is the badge's to show.
        state.highest ??= items[0]?.number ?? 0;
        for (const order of items) notice(state, order);
      }),
});

export const { startedOffline, arrivalDismissed } = arrivals.actions;
