import { configureStore } from '@reduxjs/toolkit';
import { api } from './api';
import { arrivals } from './arrivals';
import { connection } from './connection';
import { effects } from './effects';
import { session } from './session';

export const createStore = () =>
  configureStore({
    reducer: {
      api: api.reducer,
      session: session.reducer,
      connection: connection.reducer,
      arrivals: arrivals.reducer,
    },
    middleware: (defaults) =>
      // These development checks walk the whole cache on every action.
      defaults({ immutableCheck: false, serializableCheck: false }).prepend(effects()).concat(api.middleware),
  });

/** @typedef {ReturnType<typeof createStore>} AppStore */
/** @typedef {ReturnType<AppStore['getState']>} RootState */
/** @typedef {AppStore['dispatch']} AppDispatch */
/** @typedef {(dispatch: AppDispatch, getState: () => RootState) => Promise<void>} AppThunk */
