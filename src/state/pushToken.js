import { i18n } from '../i18n';
import { watchPushToken } from '../platform/push';
import { accountApi } from './requests/accountApi';
import { fellBehind } from './connection';
import { listen } from './listen';

/**
 * Gives the server this phone's push token, trying again at each connection until it has it. Gives the function that stops it.
 * @param {import('./store').AppStore} store
 */
export function offerPushToken({ dispatch }) {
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
        stopWatching = watchPushToken(i18n.t('orders.pushChannel'), register);
      },
    }),
  );
  return () => {
    stopListening();
    stopWatching();
  };
}
