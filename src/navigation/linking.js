import { getPathFromState } from '@react-navigation/native';
import mapValues from 'lodash/mapValues';
import { interruptedDraft } from '../platform/photos/pickPhotos';
import { takeLaunchPush, watchPushTaps } from '../platform/push';
import { SCREENS, TABS } from '../screens/routes';

/** @import { Routes } from '../screens/routes' */

const PREFIX = 'storeowner://';

/** @type {import('@react-navigation/native').LinkingOptions<Routes>['config']} */
const config = {
  initialRouteName: 'Tabs',
  screens: { Tabs: { screens: mapValues(TABS, 'path') }, ...mapValues(SCREENS, 'path') },
};

/** @template {keyof Routes & string} Name @param {Name} name @param {Routes[Name]} params */
const pathTo = (name, params) => getPathFromState({ routes: [{ name, params }] }, config).slice(1);

/**
 * What a navigator needs to follow taps on notifications, the one that started the app too.
 * @param {object} paths
 * @param {string[]} paths.types The pushes that it follows.
 * @param {(id: string) => string} paths.one Where a push about one order leads.
 * @param {string} paths.several Where a push about a burst of them leads.
 * @param {{ one: (customerId: string) => string, several: string }} [paths.messages] The same, for customers who wrote.
 * @param {() => Promise<string | null | undefined>} [paths.otherwise] Where to start without a push.
 */
export function followingPushes({ types, one, several, messages, otherwise }) {
  /** @param {import('../platform/push').PushData | undefined} push */
  function pathOf(push) {
    const isBurst = Number(push?.count) > 1;
    if (push?.type === 'new_message' && typeof push.customerId === 'string')
      return isBurst ? messages?.several : messages?.one(push.customerId);
    if (!types.includes(String(push?.type)) || typeof push?.orderId !== 'string') return null;
    return isBurst ? several : one(push.orderId);
  }

  return {
    prefixes: [PREFIX],
    async getInitialURL() {
      const [push, other] = await Promise.all([takeLaunchPush(), otherwise?.()]).catch(() => []);
      const path = pathOf(push) ?? other;
      return path ? PREFIX + path : null;
    },
    subscribe: (/** @type {(url: string) => void} */ open) =>
      watchPushTaps((push) => {
        const path = pathOf(push);
        if (path) open(PREFIX + path);
      }),
  };
}

/**
 * A browser's address bar, and on a phone its notifications and a form that the camera interrupted.
 * @type {import('@react-navigation/native').LinkingOptions<Routes>}
 */
export const linking = {
  config,
  ...followingPushes({
    types: ['new_order', 'delivery_failed'],
    one: (id) => pathTo('OrderDetail', { id }),
    several: TABS.Orders.path,
    messages: { one: (id) => pathTo('Chat', { id }), several: `${TABS.Customers.path}?view=messages` },
    async otherwise() {
      const draft = await interruptedDraft();
      return draft && pathTo('ProductEdit', draft.product && { id: draft.product.id });
    },
  }),
};
