import { createSlice } from '@reduxjs/toolkit';

/** @import { PayloadAction } from '@reduxjs/toolkit' */
/** @typedef {{ token: string, profile: import('../../utils/types.js').Profile }} Account */

export const session = createSlice({
  name: 'session',
  initialState: {
    /** Whether the device's storage has been read. */
    started: false,
    account: /** @type {Account | null} */ (null),
    /** The server, not the user, ended the last session. */
    expired: false,
  },
  reducers: {
    started(state, /** @type {PayloadAction<Account | null>} */ { payload }) {
      state.started = true;
      state.account = payload;
    },
    signedIn(state, /** @type {PayloadAction<Account>} */ { payload }) {
      state.account = payload;
      state.expired = false;
    },
    storeOpened(state, /** @type {PayloadAction<string>} */ { payload }) {
      if (state.account) Object.assign(state.account.profile, { role: 'owner', storeId: payload });
    },
    profileChanged(state, /** @type {PayloadAction<Account['profile']>} */ { payload }) {
      if (state.account?.profile.id === payload.id) Object.assign(state.account.profile, payload);
    },
    signedOut(state, /** @type {PayloadAction<{ expired: boolean }>} */ { payload }) {
      state.account = null;
      state.expired = payload.expired;
    },
  },
});

export const { started, signedIn, storeOpened, profileChanged, signedOut } = session.actions;
