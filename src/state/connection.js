import { createSlice } from '@reduxjs/toolkit';
import { signedOut } from './session';

/** @import { PayloadAction } from '@reduxjs/toolkit' */

const initialState = { online: true, syncedAt: /** @type {number | null} */ (null) };

/** The app is online while the server answers, whatever the device says of its network. */
export const connection = createSlice({
  name: 'connection',
  initialState,
  reducers: {
    answered(state) {
      state.online = true;
    },
    unanswered(state) {
      state.online = false;
    },
    synced(state, /** @type {PayloadAction<number | null>} */ { payload }) {
      state.syncedAt = payload;
    },
  },
  extraReducers: (builder) => builder.addCase(signedOut, () => initialState),
});

export const { answered, unanswered, synced } = connection.actions;
