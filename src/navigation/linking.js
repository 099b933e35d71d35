import { takeLaunchOrderId, watchPushTaps } from '../platform/push';

const PREFIX = 'storeowner://';

/** @param {string} id */
const orderLink = (id) => `${PREFIX}orders/${encodeURIComponent(id)}`;

/**
 * A browser's address bar, and the notifications of a phone.
 * @type {import('@react-navigation/native').LinkingOptions<import('../screens/routes').Routes>}
 */
export const linking = {
  prefixes: [PREFIX],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: { screens: { Orders: 'orders', Products: 'products', More: 'more' } },
      ManualOrder: 'new-order',
      OrderDetail: 'orders/:id',
      ProductEdit: 'product/:id?',
      StockAdjust: 'product/:id/stock',
    },
  },
  getInitialURL() {
    const id = takeLaunchOrderId();
    return id ? orderLink(id) : null;
  },
  subscribe: (open) => watchPushTaps((id) => open(orderLink(id))),
};
