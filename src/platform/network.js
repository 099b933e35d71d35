import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';

/** @param {import('expo-network').NetworkState} state */
const describe = ({ type, isInternetReachable }) => `${type} ${isInternetReachable}`;

/**
 * Tells of another kind of network, or of its loss. Android also reports each change of signal strength, which is
 * neither. Gives the function that stops it.
 * @param {() => void} onChange
 */
export function watchNetwork(onChange) {
  /** @type {string | undefined} */
  let known;
  getNetworkStateAsync().then((state) => (known ??= describe(state)), console.warn);
  const subscription = addNetworkStateListener((state) => {
    if (describe(state) === known) return;
    known = describe(state);
    onChange();
  });
  return () => subscription.remove();
}
