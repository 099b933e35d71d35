import { isRunningInExpoGo } from 'expo';
import * as Notifications from 'expo-notifications';
import once from 'lodash/once';
import { PUSH_CHANNEL } from '../../utils/choices.js';

// A question in the middle of every reconnection would be worse than no push.
const askPermission = once(() => Notifications.requestPermissionsAsync());

/** @param {string} channelName */
async function askForToken(channelName) {
  // Android 13 shows its question only once a channel exists.
  await Notifications.setNotificationChannelAsync(PUSH_CHANNEL, {
    name: channelName,
    importance: Notifications.AndroidImportance.HIGH,
  });
  // The token is worth having even after a refusal: the owner may allow notifications in the settings.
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

/** A tap opens its order once. @param {Notifications.NotificationResponse | null} response */
function takeOrderId(response) {
  Notifications.clearLastNotificationResponse();
  const data = response?.notification.request.content.data;
  return data?.type === 'new_order' && typeof data.orderId === 'string' ? data.orderId : undefined;
}

export const takeLaunchOrderId = () => takeOrderId(Notifications.getLastNotificationResponse());

/** @type {typeof import('./push.js').watchPushTaps} */
export function watchPushTaps(onTap) {
  const subscription = Notifications.addNotificationResponseReceivedListener((response) => {
    const orderId = takeOrderId(response);
    if (orderId) onTap(orderId);
  });
  return () => subscription.remove();
}

export async function stopPush() {
  Notifications.clearLastNotificationResponse();
  await Notifications.dismissAllNotificationsAsync();
  await Notifications.unregisterForNotificationsAsync();
}
