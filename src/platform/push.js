// The server pushes to Android alone. Elsewhere the banner and the badge announce new orders.

/**
 * Asks to show notifications, then gives this phone's token, now and whenever it changes.
 * @type {(channelName: string, onToken: (token: string) => void) => () => void}
 */
export const watchPushToken = () => () => {};

/** The order whose notification started the app. @type {() => string | undefined} */
export const takeLaunchOrderId = () => undefined;

/** @type {(onTap: (orderId: string) => void) => () => void} */
export const watchPushTaps = () => () => {};

/** Clears the notifications shown, and has the push service forget this phone. @type {() => Promise<void>} */
export const stopPush = async () => {};
