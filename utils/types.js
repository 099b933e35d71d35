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
 * @property {'MAD'} currency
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
/** @typedef {{ unitPrice: number, qty: number, lineDiscount: number, lineTotal: number }} PricedLine */
/** @typedef {Pick<Order, 'subtotal' | 'discountTotal' | 'deliveryFee' | 'total'>} Totals */
/** @typedef {PricedLine & { productId: string, nameSnapshot: string }} OrderItem */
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
/** @typedef {OrderEvent | ProductsEvent | StoreEvent} ChangeEvent */
/** @typedef {ChangeEvent | { type: 'ready' } | { type: 'ping' }} LiveEvent */

/**
 * @template Item
 * @typedef {{ items: Item[], nextCursor: string | null }} Page
 */

export {};
