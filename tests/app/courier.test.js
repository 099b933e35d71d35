import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import axios from 'axios';
import { createAudioPlayer } from 'expo-audio';
import { keychain } from 'expo-secure-store';
import { Linking, Platform, Vibration } from 'react-native';
import * as appStore from '../../src/state/store';
import * as money from '../../utils/money.js';
import { PASSWORD, line, newEmail, openStoreBeside } from '../support/client.js';
import { fill, launch, see, server, tap } from '../support/app/phone.js';

const PIN = { lat: 33.54321, lng: -7.6 };
const PRIVATE = /Client Essai|600000001|Rue 2|Porte bleue|33\.54321/;

const onDisk = async () => JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));

async function signedInCourier() {
  const owner = await openStoreBeside(server);
  const courier = await owner.hireCourier();
  keychain.set('account.session', JSON.stringify(courier.account));
  return { owner, courier, tea: await owner.addProduct() };
}

test('a new courier joins a store, and takes a delivery to the door', async () => {
  const owner = await openStoreBeside(server);
  const vibrate = jest.spyOn(Vibration, 'vibrate').mockImplementation(() => {});
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  launch();
  await tap('Create an account');
  await fill({ 'Your name': 'Youssef', Email: newEmail(), Password: PASSWORD });
  await tap('Create my account');
  await tap(/^Courier/);
  await fill({ 'Invite code': (await owner.post('/invite')).code, 'Your phone': '06 11 22 33 44' });
  await tap('Join the store');
  await see('Nothing to deliver');

  const [courier] = await owner.all('/couriers');
  const order = await owner.deliver([line(await owner.addProduct(), 2)], { address: 'Rue 2 (café) & 4' });
  for (const step of ['prepare', 'ready']) await owner.post(`/orders/${order.id}/${step}`);
  await owner.assign(order, courier);
  await see('New delivery #1');
  await waitFor(() => expect(createAudioPlayer().play).toHaveBeenCalledTimes(1));
  expect(vibrate).toHaveBeenCalledTimes(1);

  await tap('Call Client Essai');
  openUrl.mockRejectedValueOnce(new Error('No maps app'));
  await tap('Directions');
  const place = 'Rue%202%20%28caf%C3%A9%29%20%26%204';
  await waitFor(() =>
    expect(openUrl.mock.calls.flat()).toEqual([
      'tel:+212600000001',
      Platform.select({ android: 'geo:0,0?q=', ios: 'https://maps.apple.com/?daddr=' }) + place,
      `https://www.google.com/maps/dir/?api=1&destination=${place}`,
    ]),
  );

  for (const step of ['Picked up', 'Delivered', 'Yes, delivered']) await tap(step);
  await see('Nothing to deliver');
  await see('40.00 DH');
  expect((await owner.all('/couriers'))[0].cashHeld).toBe(4000);
});

test('a delivery opens after a restart with no connection, and its end leaves no customer in memory or on disk', async () => {
  const { owner, courier, tea } = await signedInCourier();
  await owner.dispatch([line(tea)], courier, { upTo: 'ready', notes: 'Porte bleue', ...PIN });
  const { unmount } = launch();
  await waitFor(async () => expect(await onDisk()).toMatch(PRIVATE));
  unmount();

  const stores = jest.spyOn(appStore, 'createStore');
  const noNetwork = axios.interceptors.request.use(() => Promise.reject(new Error('Network Error')));
  try {
    launch();
    await see(/^Offline/);
    await tap(/Rue 2/);
    await see('Porte bleue');
    expect(screen.getByRole('button', { name: 'Picked up' })).toBeDisabled();
  } finally {
    axios.interceptors.request.eject(noNetwork);
  }

  await tap('Picked up');
  await see('Out for delivery');
  const inMemory = () => JSON.stringify(stores.mock.results[0].value.getState());
  expect(inMemory()).toMatch(PRIVATE);
  await owner.patch(`/couriers/${courier.id}`, { active: false });
  await see('This delivery is no longer yours');
  await waitFor(async () => expect(inMemory() + (await onDisk())).not.toMatch(PRIVATE));
});

test('a live event redraws only its own card', async () => {
  const { owner, courier, tea } = await signedInCourier();
  const orders = [];
  for (const qty of [1, 2, 3]) orders.push(await owner.dispatch([line(tea, qty)], courier));
  launch();
  await waitFor(async () => expect(await see('Accepted')).toHaveLength(3));

  // Each card formats its own amount whenever it is drawn, and the strip the cash in hand.
  const drawn = jest.spyOn(money, 'formatAmount');
  await owner.post(`/orders/${orders[1].id}/prepare`);
  await see('Preparing');
  expect(new Set(drawn.mock.calls.map(([amount]) => amount).filter(Boolean))).toEqual(new Set([4000]));
});
