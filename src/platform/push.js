// The server pushes to Android alone. Elsewhere the banner and the badge tell the news.

/** @type {boolean} */
export const GETS_PUSH = false;

/**
 * Asks to show notifications, then gives this phone's token, now and whenever it changes.
 * @type {(channelName: string, onToken: (token: string) => void) => () => void}
 */
export const watchPushToken = () => () => {};

/** The data of a push, which says what it is about. @typedef {Record<string, unknown>} PushData */

/** The push whose notification started the app. @type {() => Promise<PushData | undefined>} */
export const takeLaunchPush = async () => undefined;

/** @type {(onTap: (push: PushData) => void) => () => void} */
export const watchPushTaps = () => () => {};

/** Clears the notifications shown, now and each time the app comes to the front. @type {() => () => void} */
export const keepTrayClear = () => () => {};

/** Clears the notifications shown, and has the push service forget this phone. @type {() => Promise<void>} */
export const stopPush = async () => {};
