import { getPathFromState } from '@react-navigation/native';
import mapValues from 'lodash/mapValues';
import { interruptedDraft } from '../platform/pickPhotos';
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
const linkTo = (name, params) => PREFIX + getPathFromState({ routes: [{ name, params }] }, config).slice(1);

/** One order opens; a burst of them opens the list. @param {import('../platform/push').PushData | undefined} push */
function linkOf(push) {
  if (push?.type !== 'new_order' || typeof push.orderId !== 'string') return null;
  return Number(push.count) > 1 ? PREFIX + TABS.Orders.path : linkTo('OrderDetail', { id: push.orderId });
}

/**
 * A browser's address bar, and on a phone its notifications and a form that the camera interrupted.
 * @type {import('@react-navigation/native').LinkingOptions<Routes>}
 */
export const linking = {
  prefixes: [PREFIX],
  config,
  async getInitialURL() {
    const [push, draft] = await Promise.all([takeLaunchPush(), interruptedDraft()]).catch(() => []);
    return linkOf(push) ?? (draft && linkTo('ProductEdit', draft.product && { id: draft.product.id }));
  },
  subscribe: (open) =>
    watchPushTaps((push) => {
      const link = linkOf(push);
      if (link) open(link);
    }),
};
