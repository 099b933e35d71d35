import { i18n } from '../i18n';
import { watchPushToken } from '../platform/push';
import { accountApi } from './requests/accountApi';
import { fellBehind } from './connection';
import { listen } from './listen';

const CHANNEL_NAMES = /** @type {const} */ ({ owner: 'orders.pushChannel', courier: 'deliveries.title' });

/**
 * Gives the server this phone's push token, trying again at each connection until it has it. Gives the function that stops it.
 * @param {import('./store').AppStore} store
 * @param {import('../../utils/types.js').Role} role
 */
export function offerPushToken({ dispatch }, role) {
  let stopWatching = () => {};
  /** @type {string | undefined} */
  let registered;

  /** @param {string} token */
  async function register(token) {
    if (token === registered) return;
    const { error } = await dispatch(accountApi.endpoints.registerDevice.initiate(token, { track: false }));
    if (!error) registered = token;
  }

  const stopListening = dispatch(
    listen({
      actionCreator: fellBehind,
      effect() {
        stopWatching();
        stopWatching = watchPushToken(i18n.t(CHANNEL_NAMES[role]), register);
      },
    }),
  );
  return () => {
    stopListening();
    stopWatching();
  };
}
