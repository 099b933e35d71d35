import AsyncStorage from '@react-native-async-storage/async-storage';
import { isRunningInExpoGo } from 'expo';
import * as Notifications from 'expo-notifications';
import once from 'lodash/once';
import { AppState } from 'react-native';
import { PUSH_CHANNEL } from '../../utils/choices.js';

export const GETS_PUSH = true;

const TAPS_TAKEN = 'device.pushTapsTaken';
const TAPS_REMEMBERED = 20;

// A question in the middle of every reconnection would be worse than no push.
const askPermission = once(() => Notifications.requestPermissionsAsync());

/** @param {string} channelName */
async function askForToken(channelName) {
  // Android 13 shows its question only once a channel exists.
  await Notifications.setNotificationChannelAsync(PUSH_CHANNEL, {
    name: channelName,
    importance: Notifications.AndroidImportance.HIGH,
    enableVibrate: true,
  });
  // A channel cannot be changed once made, and this one, from release 0.1, never vibrated.
  await Notifications.deleteNotificationChannelAsync('orders');
  // The token is worth having even after a refusal: notifications may be allowed later, in the settings.
  await askPermission();
  return (await Notifications.getDevicePushTokenAsync()).data;
}

/** @type {typeof import('./push.js').watchPushToken} */
export function watchPushToken(channelName, onToken) {
  if (isRunningInExpoGo()) return () => {};
  const subscription = Notifications.addPushTokenListener(({ data }) => onToken(data));
  // It fails in a build without Firebase and on a phone without Google's services; the app runs on without push.
  askForToken(channelName).then(onToken, () => {});
  return () => subscription.remove();
}

/**
 * Gives a tap's data once. Android reports the tap that started the app again whenever it restores the app.
 * @param {Notifications.NotificationResponse | null} response
 */
async function takeTap(response) {
  if (!response) return undefined;
  Notifications.clearLastNotificationResponse();
  const { identifier, content } = response.notification.request;
  /** @type {string[]} */
  const taken = JSON.parse((await AsyncStorage.getItem(TAPS_TAKEN)) ?? '[]');
  if (taken.includes(identifier)) return undefined;
  await AsyncStorage.setItem(
    TAPS_TAKEN,
    JSON.stringify([identifier, ...taken].slice(0, TAPS_REMEMBERED)),
  ).catch(console.warn);
  return content.data;
}

export const takeLaunchPush = () => takeTap(Notifications.getLastNotificationResponse());

/** @type {typeof import('./push.js').watchPushTaps} */
export function watchPushTaps(onTap) {
  const subscription = Notifications.addNotificationResponseReceivedListener(async (response) => {
    const push = await takeTap(response);
    if (push) onTap(push);
  });
  return () => subscription.remove();
}

/** Android shows no more of an app's notifications once 50 are in the tray. */
export function keepTrayClear() {
  const clear = () => Notifications.dismissAllNotificationsAsync().catch(console.warn);
  clear();
  const subscription = AppState.addEventListener('change', (state) => state === 'active' && clear());
  return () => subscription.remove();
}

export async function stopPush() {
  Notifications.clearLastNotificationResponse();
  await Notifications.dismissAllNotificationsAsync();
  await Notifications.unregisterForNotificationsAsync();
}
