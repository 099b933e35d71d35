import throttle from 'lodash/throttle';
import { stopPush } from '../platform/push';
import { api } from './api';
import { forgetAccount, keepAccount, readAccount } from './device';
import { send } from './http';
import { restoreLanguage } from './language';
import { goLive } from './live';
import { offlineCopyWriter, restoreOfflineCopy } from './offlineCopy';
import { started } from './session';
import { watch } from './watch';

/** @import { Account } from './session' */
/** @import { AppStore } from './store' */

const SAVE_MS = 1_000;
const RETRY_MS = 5_000;

/**
 * Ends a session on the server as soon as that can be reached. The token is by then in memory alone.
 * @param {string} token
 * @param {AbortSignal} stopped
 */
async function endSession(token, stopped) {
  const { error } = await send({ method: 'POST', url: '/auth/sign-out' }, token);
  if (error && error.code !== 'unauthorized' && !stopped.aborted)
    setTimeout(endSession, RETRY_MS, token, stopped);
}

/**
 * Storage that cannot be read is a signed-out device, or an empty cache; never an app that will not start.
 * @param {AppStore} store
 */
async function restore({ dispatch }) {
  const [stored] = await Promise.allSettled([readAccount(), restoreLanguage()]);
  const account = stored.status === 'fulfilled' ? stored.value : null;
  if (account) await restoreOfflineCopy(dispatch, account.profile.id).catch(console.warn);
  // After a sign-out with no network, the push service has yet to be told.
  else stopPush().catch(() => {});
  dispatch(started(account));
}

/**
 * Starts the app from what the device holds, and follows each sign-in and sign-out. Gives the function that
 * stops it.
 * @param {AppStore} store
 */
export function run(store) {
  const stopped = new AbortController();
  const writeCopy = offlineCopyWriter();
  const save = throttle(() => writeCopy(store.getState()).catch(console.warn), SAVE_MS, {
    leading: false,
  });
  let stopLive = () => {};
  /** @type {Account | null} */
  let last = null;

  /** @param {Account | null} account */
  function follow(account) {
    stopLive();
    stopLive = account?.profile.storeId ? goLive(store, account.token) : () => {};
    if (account) {
      keepAccount(account).catch(console.warn);
    } else if (last) {
      store.dispatch(api.util.resetApiState());
      forgetAccount();
      endSession(last.token, stopped.signal);
    }
    last = account;
  }

  const watchers = [
    watch(store, (state) => state.session.account, follow),
    watch(store, (state) => state.api.queries, save),
    watch(store, (state) => state.connection.syncedAt, save),
  ];
  restore(store);

  return () => {
    stopped.abort();
    for (const stop of [...watchers, stopLive, save.cancel]) stop();
  };
}
