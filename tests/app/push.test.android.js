import { act, waitFor } from '@testing-library/react-native';
import axios from 'axios';
import { isRunningInExpoGo } from 'expo';
import * as Notifications from 'expo-notifications';
import { PUSH_CHANNEL } from '../../utils/choices.js';
import { launch, see, signedInOwner, tap } from '../support/app/phone.js';

const tapOn = ({ id }) => ({
  notification: { request: { content: { data: { type: 'new_order', orderId: id } } } },
});

async function ownerWithOrder() {
  const owner = await signedInOwner();
  return owner.orderOnline([[await owner.addProduct(), 1]]);
}

test('with permission denied, the token is still registered and the banner still shows', async () => {
  const owner = await signedInOwner();
  const tea = await owner.addProduct();
  const registered = [];
  axios.interceptors.response.use((reply) => {
    if (reply.config.url.endsWith('/device')) registered.push([reply.status, JSON.parse(reply.config.data)]);
    return reply;
  });
  launch();
  await waitFor(() => expect(registered).toEqual([[204, { token: 'this-phone', platform: 'android' }]]));
  expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledWith(
    PUSH_CHANNEL,
    expect.objectContaining({ name: 'New orders' }),
  );

  Notifications.addPushTokenListener.mock.lastCall[0]({ data: 'a-new-token' });
  await waitFor(() =>
    expect(registered.at(-1)).toEqual([204, { token: 'a-new-token', platform: 'android' }]),
  );
  owner.writeOrder([[tea, 1]]);
  await see('New order #1');
});

test('a tap on a notification opens its order', async () => {
  const order = await ownerWithOrder();
  launch();
  await see('Client Essai');
  act(() => Notifications.addNotificationResponseReceivedListener.mock.lastCall[0](tapOn(order)));
  expect(await see('Order #1')).toHaveLength(1);
});

test('a tap opens its order from a cold start too, with the list behind it', async () => {
  Notifications.getLastNotificationResponse.mockReturnValueOnce(tapOn(await ownerWithOrder()));
  launch();
  await see('Order #1');
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
  await tap('Back');
  await see('#1');
});

test('signing out has the push service forget the phone', async () => {
  await signedInOwner();
  launch();
  await tap('More', 'tab');
  await tap('Sign out');
  await see('Sign out?');
  await tap('Sign out');
  await waitFor(() => expect(Notifications.unregisterForNotificationsAsync).toHaveBeenCalled());
});

test('in Expo Go, which has no push, the app runs without it', async () => {
  isRunningInExpoGo.mockReturnValue(true);
  const owner = await signedInOwner();
  const tea = await owner.addProduct();
  launch();
  await see('No orders yet');
  owner.writeOrder([[tea, 1]]);
  await see('New order #1');
  expect(Notifications.getDevicePushTokenAsync).not.toHaveBeenCalled();
});
