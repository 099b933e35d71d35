// The shapes that the API speaks. Amounts are whole centimes, times ISO 8601 in UTC.

/** @typedef {(typeof import('./choices.js').LOCALES)[number]} Locale */
/** @typedef {(typeof import('./choices.js').BUSINESS_TYPES)[number]} BusinessType */
/** @typedef {(typeof import('./choices.js').DISCOUNT_KINDS)[number]} DiscountKind */
/** @typedef {(typeof import('./choices.js').FULFILMENTS)[number]} Fulfilment */
/** @typedef {(typeof import('./choices.js').PAYMENT_METHODS)[number]} PaymentMethod */
/** @typedef {(typeof import('./choices.js').ADJUSTMENT_REASONS)[number]} AdjustmentReason */
/** @typedef {(typeof import('./orderStatus.js').ORDER_STATUSES)[number]} OrderStatus */
/** @typedef {keyof typeof import('./orderStatus.js').ORDER_ACTIONS} OrderAction */

/**
 * @typedef {object} Profile
 * @property {string} id
 * @property {string} email
 * @property {'owner' | null} role
 * @property {string} displayName
 * @property {Locale} locale
 * @property {string | null} storeId
 */

/**
 * @typedef {object} Store
 * @property {string} id
 * @property {number} version Rises with every change.
 * @property {string} name
 * @property {BusinessType} businessType
 * @property {string} phone
 * @property {string} address
 * @property {string | null} postalCode
 * @property {number | null} lat
 * @property {number | null} lng
 * @property {Hours | null} hours Null where none are set, which counts as always open.
 * @property {SpecialHours[]} specialHours
 * @property {'MAD'} currency
 */

/** @typedef {{ lat: number, lng: number }} Pin */
/** @typedef {Pin & { placeName: string, adminName1: string, postalCode: string | null }} Town */
/** @typedef {'mon' | 'tue' | 'wed' | 'thu' | 'fri' | 'sat' | 'sun'} Weekday */
/** @typedef {Partial<Record<Weekday, [open: string, close: string][]>>} Hours A missing day is closed. */
/** @typedef {{ name: string, from: string, to: string, hours: Hours }} SpecialHours Both dates count. */
/** @typedef {{ slotStart: string, slotEnd: string }} Slot */

/**
 * @typedef {object} Area
 * @property {string} id
 * @property {number} version Rises with every change.
 * @property {string} name
 * @property {'circle' | 'polygon'} shape
 * @property {number | null} centerLat
 * @property {number | null} centerLng
 * @property {number | null} radiusKm
 * @property {[lat: number, lng: number][] | null} points
 * @property {number} deliveryFee
 * @property {number} minOrder
 * @property {boolean} active
 */

/**
 * @typedef {object} Promotion
 * @property {string} id
 * @property {number} version Rises with every change.
 * @property {string} title
 * @property {DiscountKind} kind
 * @property {number} value
 * @property {number} minBasket
 * @property {string} startsAt
 * @property {string} endsAt
 * @property {string[]} areaIds
 * @property {string[] | null} productIds Null is all of them.
 * @property {boolean} active
 * @property {string} createdAt
 * @property {number} orderCount Its delivered orders.
 * @property {number} saved What it took off those.
 */

/** @typedef {{ id: string, url: string, thumbnailUrl: string }} Photo */
/** @typedef {{ kind: DiscountKind, value: number, startsAt: string, endsAt: string }} DiscountTerms */
/** @typedef {DiscountTerms & { id: string }} Discount */

/**
 * @typedef {object} Product
 * @property {string} id
 * @property {number} version Rises with every change, stock included.
 * @property {string} name
 * @property {string | null} description
 * @property {string | null} category
 * @property {number} price
 * @property {number} effectivePrice
 * @property {number} stock
 * @property {number} lowStockThreshold
 * @property {boolean} active
 * @property {string} updatedAt
 * @property {Photo[]} images
 * @property {Discount[]} discounts
 */

/**
 * @typedef {object} Movement
 * @property {string} id
 * @property {string} productId
 * @property {number} delta
 * @property {AdjustmentReason | 'order' | 'cancel'} reason
 * @property {string | null} orderId
 * @property {number | null} orderNumber
 * @property {string} at
 */

/** @typedef {{ id: string, name: string, phone: string }} Customer */
/**
 * @typedef {Customer & {
 *   lastAddress: string | null, lastLat: number | null, lastLng: number | null, lastAreaId: string | null
 * }} CustomerRecord With where their last delivery went.
 */
/** @typedef {'outside_area' | 'below_minimum' | 'no_location'} OrderWarning */
/** @typedef {{ unitPrice: number, qty: number, lineDiscount: number, lineTotal: number }} PricedLine */
/** @typedef {Pick<Order, 'subtotal' | 'discountTotal' | 'deliveryFee' | 'total'>} Totals */
/** @typedef {PricedLine & { productId: string, nameSnapshot: string, promotionShare: number }} OrderItem */
/** @typedef {{ productId: string, name: string, requested: number, available: number, deleted?: true }} Shortage */

/**
 * @typedef {object} Order
 * @property {string} id
 * @property {number} version Rises with every change.
 * @property {number} number
 * @property {OrderStatus} status
 * @property {'online' | 'manual'} source
 * @property {Fulfilment} fulfilment
 * @property {Customer | null} customer
 * @property {string | null} address
 * @property {number | null} lat
 * @property {number | null} lng
 * @property {string | null} areaId
 * @property {string | null} areaName
 * @property {number | null} areaMinOrder
 * @property {string | null} promotionId
 * @property {string | null} promotionTitle
 * @property {OrderWarning[]} warnings
 * @property {string | null} slotStart
 * @property {string | null} slotEnd
 * @property {string | null} notes
 * @property {PaymentMethod} paymentMethod
 * @property {string | null} rejectReason
 * @property {string | null} courierId
 * @property {number} subtotal
 * @property {number} discountTotal
 * @property {number} deliveryFee
 * @property {number} total
 * @property {string} createdAt
 * @property {string} updatedAt
 * @property {OrderItem[]} items
 */

/** @typedef {{ type: 'order.created' | 'order.updated', order: Order }} OrderEvent */
/** @typedef {{ type: 'products.changed', products: Product[], deletedIds: string[] }} ProductsEvent */
/** @typedef {{ type: 'store.updated', store: Store }} StoreEvent */
/** @typedef {{ type: 'areas.changed' | 'promotions.changed' }} TermsEvent */
/** @typedef {OrderEvent | ProductsEvent | StoreEvent | TermsEvent} ChangeEvent */
/** @typedef {ChangeEvent | { type: 'ready' } | { type: 'ping' }} LiveEvent */

/**
 * @template Item
 * @typedef {{ items: Item[], nextCursor: string | null }} Page
 */

export {};
