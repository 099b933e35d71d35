// How the owner's screens stack up: the tabs at the bottom, and over or beside them what was opened.
import { getStateFromPath } from '@react-navigation/native';
import { isWide } from '@kit/frame/wide';
import { SCREENS, TABS } from '../screens/routes';
import { byId } from './screenComponents';

/** @import { ParamListBase, StackNavigationState } from '@react-navigation/native' */
/** @import { Screen } from '../screens/routes' */
/** @typedef {StackNavigationState<ParamListBase>} State */
/** @typedef {{ name: string, params?: { id?: string } }} Named */

/**
 * The screens that a banner or a push opens, and the list that each belongs with.
 * @type {Partial<Record<string, { screen: keyof typeof TABS, params?: object }>>}
 */
const ANNOUNCED = {
  OrderDetail: { screen: 'Orders' },
  Chat: { screen: 'Customers', params: { view: 'messages' } },
};

/** @param {string} name @returns {Screen<unknown>} */
export const screenNamed = (name) => SCREENS[/** @type {keyof typeof SCREENS} */ (name)];

/** The tab at the bottom of the stack. @param {State} state */
export function tabOf({ routes: [{ state: tabs }] }) {
  return /** @type {keyof typeof TABS} */ (tabs?.routes[tabs.index ?? 0].name ?? 'Orders');
}

/** The screens that lead to one, from the tabs up. @param {Named} route @returns {Named[]} */
function wayTo(route) {
  const { under } = screenNamed(route.name);
  const tab = { name: under, params: ANNOUNCED[route.name]?.params };
  if (under in TABS) return [/** @type {Named} */ ({ name: 'Tabs', state: { routes: [tab] } }), route];
  const sharesId = screenNamed(under).path.includes(':id');
  return [...wayTo({ name: under, params: sharesId ? { id: route.params?.id } : undefined }), route];
}

/** An address opens its screen over those that lead to it, so that Back has somewhere to go. @type {typeof getStateFromPath} */
export function getStackFromPath(path, config) {
  const state = getStateFromPath(path, config);
  const top = state?.routes.at(-1);
  return top && top.name in SCREENS ? { routes: wayTo(top) } : state;
}

/**
 * What a list opens takes the place of what lies beside it. React Navigation asks the forms that this closes.
 * @param {State} state
 * @param {Named} wanted
 * @returns {State}
 */
function clearedFor(state, wanted) {
  const [tabs, open] = state.routes;
  const staysOpen = open?.name === wanted.name && byId(open) === byId(wanted);
  // What is announced over another list brings its own with it.
  const own = ANNOUNCED[wanted.name];
  const bringsOwn = isWide() && own && tabOf(state) !== own.screen;
  const list = bringsOwn ? { ...tabs, params: { ...own, merge: true } } : tabs;
  const routes = staysOpen ? [list, open] : [list];
  return { ...state, routes, index: routes.length - 1 };
}

/** @type {NonNullable<import('@react-navigation/stack').StackNavigatorProps['UNSTABLE_router']>} */
export const withPanes = (stack) => ({
  getStateForAction(state, action, options) {
    if (action.type !== 'NAVIGATE' || !('payload' in action))
      return stack.getStateForAction(state, action, options);
    const wanted = /** @type {Named} */ (action.payload);
    const { source } = action;
    const byList = source !== undefined && !state.routes.some(({ key }) => key === source);
    const from = byList && wanted.name in SCREENS ? clearedFor(state, wanted) : state;
    return stack.getStateForAction(from, action, options);
  },
});
