// Every screen of the day's work, declared once: its address, its parameters and its code.
import { OrderDetailScreen } from './orders/OrderDetailScreen';
import { OrdersScreen } from './orders/OrdersScreen';

/** @typedef {import('react').ComponentType<any>} Component */

/**
 * A screen with `load` stays out of the first download.
 * @template Params
 * @typedef {{ path: string, params?: Params } & ({ component: Component } | { load: () => Promise<Component> })} Route
 */

/**
 * A tab's parameters are its list's filters: see `useFilters`.
 * @template {string} [Filter=never]
 * @typedef {Route<Partial<Record<Filter, string>> | undefined> & { icon: import('@kit/Icon').IconName, title: import('i18next').ParseKeys }} Tab
 */

export const TABS = {
  Orders: /** @type {Tab<'status' | 'q'>} */ ({
    path: 'orders',
    icon: 'shopping-bag',
    title: 'orders.title',
    component: OrdersScreen,
  }),

  Products: /** @type {Tab<'q' | 'inCategory' | 'lowStock'>} */ ({
    path: 'products',
    icon: 'package',
    title: 'products.title',
    load: async () => (await import('./products/ProductsScreen')).ProductsScreen,
  }),

  More: /** @type {Tab} */ ({
    path: 'more',
    icon: 'menu',
    title: 'more.title',
    load: async () => (await import('./more/MoreScreen')).MoreScreen,
  }),
};

/** These cover the tabs. */
export const SCREENS = {
  // The queue over a form or a basket, to which Back returns.
  Queue: /** @type {Route<Partial<Record<'status' | 'q', string>> | undefined>} */ ({
    path: 'queue',
    component: OrdersScreen,
  }),

  OrderDetail: /** @type {Route<{ id: string }>} */ ({ path: 'orders/:id', component: OrderDetailScreen }),

  Schedule: /** @type {Route<{ id: string }>} */ ({
    path: 'orders/:id/slot',
    load: async () => (await import('./orders/ScheduleScreen')).ScheduleScreen,
  }),

  OrderPlace: /** @type {Route<{ id: string }>} */ ({
    path: 'orders/:id/place',
    load: async () => (await import('./orders/OrderPlaceScreen')).OrderPlaceScreen,
  }),

  ManualOrder: /** @type {Route<undefined>} */ ({
    path: 'new-order',
    load: async () => (await import('./orders/ManualOrderScreen')).ManualOrderScreen,
  }),

  ProductEdit: /** @type {Route<{ id?: string, category?: string } | undefined>} */ ({
    path: 'product/:id?',
    load: async () => (await import('./products/ProductEditScreen')).ProductEditScreen,
  }),

  // `needed` is a quantity, as an address carries it.
  StockAdjust: /** @type {Route<{ id: string, needed?: string }>} */ ({
    path: 'product/:id/stock',
    load: async () => (await import('./products/StockAdjustScreen')).StockAdjustScreen,
  }),

  StoreEdit: /** @type {Route<undefined>} */ ({
    path: 'more/store',
    load: async () => (await import('./more/StoreEditScreen')).StoreEditScreen,
  }),

  Hours: /** @type {Route<undefined>} */ ({
    path: 'more/hours',
    load: async () => (await import('./more/HoursScreen')).HoursScreen,
  }),

  Areas: /** @type {Route<undefined>} */ ({
    path: 'more/areas',
    load: async () => (await import('./more/AreasScreen')).AreasScreen,
  }),

  AreaEdit: /** @type {Route<{ id?: string } | undefined>} */ ({
    path: 'more/area/:id?',
    load: async () => (await import('./more/AreaEditScreen')).AreaEditScreen,
  }),

  Couriers: /** @type {Route<undefined>} */ ({
    path: 'more/couriers',
    load: async () => (await import('./more/CouriersScreen')).CouriersScreen,
  }),

  Promotions: /** @type {Route<undefined>} */ ({
    path: 'more/promotions',
    load: async () => (await import('./more/PromotionsScreen')).PromotionsScreen,
  }),

  PromotionEdit: /** @type {Route<{ id?: string } | undefined>} */ ({
    path: 'more/promotion/:id?',
    load: async () => (await import('./more/PromotionEditScreen')).PromotionEditScreen,
  }),
};

/** @template Table @typedef {{ [Name in keyof Table]: Table[Name] extends Route<infer Params> ? Params : never }} ParamsOf */
/** @typedef {ParamsOf<typeof TABS>} TabRoutes */
/** @typedef {ParamsOf<typeof SCREENS> & { Tabs: import('@react-navigation/native').NavigatorScreenParams<TabRoutes> | undefined }} Routes */

/**
 * @template {keyof Routes} Name
 * @typedef {import('@react-navigation/stack').StackScreenProps<Routes, Name>} ScreenProps
 */
/** @typedef {{ navigation: Pick<ScreenProps<'Tabs'>['navigation'], 'navigate'> }} TabProps */
