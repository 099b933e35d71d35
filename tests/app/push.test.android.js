import { act, screen, waitFor } from '@testing-library/react-native';
import axios from 'axios';
import { isRunningInExpoGo } from 'expo';
import * as Notifications from 'expo-notifications';
import { keychain } from 'expo-secure-store';
import { AppState } from 'react-native';
import { PUSH_CHANNEL } from '../../utils/choices.js';
import { FATIMA, KARIM } from '../support/browser/chat.js';
import { line } from '../support/client.js';
import { launch, see, signedInOwner, tap } from '../support/app/phone.js';

const tapOn = ({ id }, more) => ({
  notification: {
    request: { identifier: `message-${id}`, content: { data: { type: 'new_order', orderId: id, ...more } } },
  },
});

async function ownerWithOrder() {
  const owner = await signedInOwner();
  return owner.orderOnline([line(await owner.addProduct())]);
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
    expect.objectContaining({ name: 'Orders and messages', enableVibrate: true }),
  );

  Notifications.addPushTokenListener.mock.lastCall[0]({ data: 'a-new-token' });
  await waitFor(() =>
    expect(registered.at(-1)).toEqual([204, { token: 'a-new-token', platform: 'android' }]),
  );
  owner.writeOrder([line(tea)]);
  await see('New order #1');
});

test('a tap on a notification opens its order', async () => {
  const order = await ownerWithOrder();
  launch();
  await see('Client Essai');
  await act(() => Notifications.addNotificationResponseReceivedListener.mock.lastCall[0](tapOn(order)));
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

test('the tap that started the app does not reopen its order when Android restores the app', async () => {
  const response = tapOn(await ownerWithOrder());
  Notifications.getLastNotificationResponse.mockReturnValueOnce(response).mockReturnValueOnce(response);
  const { unmount } = launch();
  await see('Order #1');
  unmount();

  launch();
  await see('#1');
  expect(screen.queryByText('Order #1')).toBeNull();
});

test('a push for a burst of orders opens the list', async () => {
  Notifications.getLastNotificationResponse.mockReturnValueOnce(
    tapOn(await ownerWithOrder(), { count: '12' }),
  );
  launch();
  await see('#1');
  expect(screen.queryByText('Order #1')).toBeNull();
});

test('a tap on a failed delivery opens its order', async () => {
  Notifications.getLastNotificationResponse.mockReturnValueOnce(
    tapOn(await ownerWithOrder(), { type: 'delivery_failed' }),
  );
  launch();
  expect(await see('Order #1')).toHaveLength(1);
});

test('a tap on a message opens its thread, from a cold start too, and one on a burst opens the inbox', async () => {
  const owner = await signedInOwner();
  const fatima = await owner.received(owner.writeMessage(FATIMA, 'Salam'));
  const karim = await owner.received(owner.writeMessage(KARIM, 'Bonjour'));
  const tapOnMessage = ({ id, customerId }, more) => ({
    notification: {
      request: { identifier: id, content: { data: { type: 'new_message', customerId, ...more } } },
    },
  });
  const tapPush = (...push) =>
    act(() => Notifications.addNotificationResponseReceivedListener.mock.lastCall[0](tapOnMessage(...push)));

  Notifications.getLastNotificationResponse.mockReturnValueOnce(tapOnMessage(fatima));
  launch();
  await screen.findByLabelText(/^Fatima, Salam/);
  await tap('Back');
  await see('Bonjour');

  await tapPush(karim);
  await screen.findByLabelText(/^Karim, Bonjour/);
  await tapPush({ ...karim, id: 'a burst' }, { count: '4' });
  await see('Salam');
  expect(screen.queryByRole('button', { name: 'Back' })).toBeNull();
});

test("a courier's phone is registered, and each of their pushes opens its delivery", async () => {
  const owner = await signedInOwner();
  const courier = await owner.hireCourier();
  keychain.set('account.session', JSON.stringify(courier.account));
  const lines = [line(await owner.addProduct())];
  const orders = [];
  for (let count = 0; count < 3; count += 1) orders.push(await owner.dispatch(lines, courier));
  await owner.assign(orders[2], null);
  const registered = [];
  axios.interceptors.response.use((reply) => {
    if (reply.config.url.endsWith('/device')) registered.push(reply.status);
    return reply;
  });

  Notifications.getLastNotificationResponse.mockReturnValueOnce(
    tapOn(orders[0], { type: 'courier_assigned' }),
  );
  launch();
  await see('Delivery #1');
  await waitFor(() => expect(registered).toEqual([204]));
  expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledWith(
    PUSH_CHANNEL,
    expect.objectContaining({ name: 'My deliveries' }),
  );
  await tap('Back');
  await see('2 to deliver');

  const tapPush = (...push) =>
    act(() => Notifications.addNotificationResponseReceivedListener.mock.lastCall[0](tapOn(...push)));
  await tapPush(orders[1], { type: 'delivery_changed' });
  await see('Delivery #2');
  await tapPush(orders[2], { type: 'courier_unassigned' });
  await see('This delivery is no longer yours');
  await tapPush({ id: 'the newest' }, { type: 'courier_assigned', count: '2' });
  await see('2 to deliver');
  expect(screen.queryByRole('button', { name: 'Back' })).toBeNull();
});

test('the tray is cleared at the start, and each time the app comes to the front', async () => {
  await signedInOwner();
  launch();
  await see('No orders yet');
  expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalledTimes(1);
  act(() => {
    for (const state of ['background', 'active'])
      for (const [, listener] of AppState.addEventListener.mock.calls) listener(state);
  });
  expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalledTimes(2);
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
  owner.writeOrder([line(tea)]);
  await see('New order #1');
  expect(Notifications.getDevicePushTokenAsync).not.toHaveBeenCalled();
});
