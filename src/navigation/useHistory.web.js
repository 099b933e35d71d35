// Keeps the browser's history in step with the screens. React Navigation's own keeps its record in memory, so after a
// reload it loses the screens beneath and cannot take a refused Back back. Here each entry holds its whole stack.
import { getPathFromState, getStateFromPath } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { closeTopOverlay } from '@kit/overlays/Overlay';

/** @typedef {import('@react-navigation/native').NavigationContainerRef<any>} Navigation */
/** @typedef {import('@react-navigation/native').LinkingOptions<import('@react-navigation/native').ParamListBase>} Linking */
/** @typedef {{ index?: number, routes: { key?: string, name: string, params?: object, state?: Stack }[] }} Stack */

/**
 * @typedef {object} Entry
 * @property {Stack} stack
 * @property {number} position Counts up from the first entry.
 * @property {number} steps How many entries before it are this same stack, shorter by a screen each.
 */

const address = () => location.pathname + location.search;

/** The address that the page was opened at. Signing in replaces it before it is needed. @type {string | undefined} */
let firstAddress = address();

/** @returns {Entry | undefined} */
const storedEntry = () => (history.state?.stack ? history.state : undefined);

/**
 * A state cut down to what a later release can still read. A navigator's parameters are orders already carried out.
 * @param {Stack} state
 * @returns {Stack}
 */
const outline = ({ index, routes }) => ({
  index,
  routes: routes.map(({ key, name, params, state }) =>
    state ? { key, name, state: outline(state) } : { key, name, params },
  ),
});

/**
 * An entry says which screens to show. Those that are still mounted keep their filters.
 * @param {Stack} stack
 * @param {Stack | undefined} live
 * @returns {Stack}
 */
const withLiveParams = (stack, live) => ({
  ...stack,
  routes: stack.routes.map((route) => {
    const same = live?.routes.find(({ key }) => key === route.key);
    return same
      ? { ...route, params: same.params, state: route.state && withLiveParams(route.state, same.state) }
      : route;
  }),
});

/** @param {Stack} stack */
const tabOf = ({ routes: [{ state }] }) => state?.routes[state.index ?? 0].name;

/** @param {Navigation} navigation @param {Linking} linking */
function follow(navigation, linking) {
  const current = () => outline(/** @type {Stack} */ (navigation.getRootState()));
  /** @type {Entry} */
  let entry = storedEntry() ?? { stack: current(), position: 0, steps: 0 };
  /** The browser is moving at our request, and nothing can be written until it has. */
  let travelling = false;

  /** @param {'pushState' | 'replaceState'} how @param {Entry} next */
  function write(how, next) {
    entry = next;
    history[how](next, '', getPathFromState(next.stack, linking.config));
  }

  /** @param {number} steps */
  function travel(steps) {
    travelling = steps !== 0;
    if (travelling) history.go(steps);
  }

  /** Opening a screen or a tab adds an entry, closing a screen goes back, and any other change is made in place. */
  function record() {
    if (travelling) return;
    const stack = current();
    const { position, steps } = entry;
    const opened = stack.routes.length - entry.stack.routes.length;
    if (tabOf(stack) !== tabOf(entry.stack)) write('pushState', { stack, position: position + 1, steps: 0 });
    else if (opened > 0) write('pushState', { stack, position: position + 1, steps: steps + 1 });
    else if (opened < 0 && steps > 0) travel(-Math.min(-opened, steps));
    else write('replaceState', { stack, position, steps });
  }

  /** False when a form holds on to its screen, to ask first. @param {Stack} stack */
  function show(stack) {
    const before = /** @type {Stack} */ (navigation.getRootState());
    const closing = before.routes.find(({ key }) => !stack.routes.some((route) => route.key === key));
    navigation.resetRoot(withLiveParams(stack, before));
    return !current().routes.some(({ key }) => key === closing?.key);
  }

  function onMoved() {
    const stored = storedEntry();
    const [first] = current().routes;
    // Any other entry is from before signing in, and leads to the first screen.
    const isOurs = stored && stored.stack.routes[0].key === first.key;
    const reached = isOurs ? stored : { stack: { routes: [first] }, position: entry.position - 1, steps: 0 };
    if (travelling) {
      travelling = false;
      entry = reached;
      record();
    } else if (closeTopOverlay() || !show(reached.stack)) travel(entry.position - reached.position);
    else entry = reached;
  }

  write('replaceState', { ...entry, stack: current() });
  window.addEventListener('popstate', onMoved);
  const stopRecording = navigation.addListener('state', record);
  return () => {
    window.removeEventListener('popstate', onMoved);
    stopRecording();
  };
}

/** @param {Linking} linking */
function firstStack({ config, getStateFromPath: read = getStateFromPath }) {
  try {
    return storedEntry()?.stack ?? read(firstAddress ?? address(), config);
  } catch {
    // A malformed address leads to the first screen.
    return undefined;
  }
}

/** Gives the container's props for following links. @param {Navigation} navigation @param {Linking} linking */
export function useHistory(navigation, linking) {
  const [initialState] = useState(() => firstStack(linking));
  const [ready, setReady] = useState(false);
  useEffect(() => {
    if (!ready) return undefined;
    firstAddress = undefined;
    return follow(navigation, linking);
  }, [ready, navigation, linking]);
  return { initialState, onReady: () => setReady(true) };
}
