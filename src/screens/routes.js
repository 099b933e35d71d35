/**
 * The screens of the day's work, and what each is opened with.
 * @typedef {object} Routes
 * @property {import('@react-navigation/native').NavigatorScreenParams<TabRoutes> | undefined} Tabs
 * @property {{ id: string }} OrderDetail
 * @property {undefined} ManualOrder
 * @property {{ id?: string } | undefined} ProductEdit
 * @property {{ id: string }} StockAdjust
 */

/** @typedef {{ Orders: undefined, Products: undefined, More: undefined }} TabRoutes */

/**
 * @template {keyof Routes} Name
 * @typedef {import('@react-navigation/stack').StackScreenProps<Routes, Name>} ScreenProps
 */
/** @typedef {{ navigation: Pick<ScreenProps<'Tabs'>['navigation'], 'navigate'> }} TabProps */

export {};
