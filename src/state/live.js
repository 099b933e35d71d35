import { addNetworkStateListener } from 'expo-network';
import throttle from 'lodash/throttle';
import { AppState } from 'react-native';
import { i18n } from '../i18n';
import { serverNow } from '../platform/clock';
import { watchPushToken } from '../platform/push';
import { accountApi } from './accountApi';
import { TAGS, api } from './api';
import { ordersChanged } from './arrivals';
import { synced } from './connection';
import { sendLanguage } from './language';
import { ordersApi } from './ordersApi';
import { productsApi } from './productsApi';
import { openSocket } from './socket';
import { watch } from './watch';

/** @import { Order } from '../../utils/types.js' */
/** @import { AppStore } from './store' */

const BATCH_MS = 100;
const RETRY_MS = 3_000;

/**
 * Holds the lists that must open offline, whichever screens the owner has visited.
 * @param {AppStore} store
 */
const holdMainLists = ({ dispatch }) => [
  dispatch(ordersApi.endpoints.orders.initiate({}, { forceRefetch: true })),
  dispatch(ordersApi.endpoints.newOrders.initiate(undefined, { forceRefetch: true })),
  dispatch(productsApi.endpoints.products.initiate({}, { forceRefetch: true })),
  dispatch(productsApi.endpoints.categories.initiate(undefined, { forceRefetch: true })),
  dispatch(accountApi.endpoints.store.initiate(undefined, { forceRefetch: true })),
];

/**
 * Keeps the cache in step with the server while an owner is signed in. Gives the function that stops it.
 * @param {AppStore} store
 * @param {string} token
 */
export function goLive(store, token) {
  const { dispatch } = store;
  const isOnline = () => store.getState().connection.online;
  const held = holdMainLists(store);
  let stopWatchingPushToken = () => {};

  const refetchAll = () => dispatch(api.util.invalidateTags([...TAGS]));

  function catchUp() {
    refetchAll();
    dispatch(sendLanguage());
    stopWatchingPushToken();
    stopWatchingPushToken = watchPushToken(i18n.t('orders.pushChannel'), (pushToken) => {
      dispatch(accountApi.endpoints.registerDevice.initiate(pushToken, { track: false }));
    });
  }

  /** Its outcome turns the offline banner on or off, and its 401 signs out. */
  const testLink = () =>
    dispatch(ordersApi.endpoints.newOrders.initiate(undefined, { subscribe: false, forceRefetch: true }));

  /** @type {Order[]} */
  const batch = [];
  const flush = throttle(() => dispatch(ordersChanged(batch.splice(0))), BATCH_MS);

  const socket = openSocket(token, {
    onEvent(event) {
      if (event.type === 'ready') catchUp();
      if (event.type === 'ping' && isOnline()) dispatch(synced(serverNow()));
      if ('order' in event) {
        batch.push(event.order);
        flush();
      }
    },
    // Where a network lets requests through but no socket, this makes the app poll.
    onLost: () => testLink().then(({ isSuccess }) => isSuccess && refetchAll()),
  });

  const retry = setInterval(() => !isOnline() && testLink(), RETRY_MS);
  const stopWatchingLink = watch(
    store,
    (state) => state.connection.online,
    (online) => online && socket.reconnect(),
  );
  const listeners = [
    AppState.addEventListener('change', (state) => state === 'active' && socket.reconnect()),
    addNetworkStateListener(() => {
      testLink();
      socket.reconnect();
    }),
  ];

  return () => {
    socket.close();
    flush.cancel();
    clearInterval(retry);
    stopWatchingLink();
    stopWatchingPushToken();
    for (const listener of listeners) listener.remove();
    for (const list of held) list.unsubscribe();
  };
}
