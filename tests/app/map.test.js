// The phone's side of the map. The page itself is the browser's, and is tested there.
import NativeSlider from '@react-native-community/slider';
import { act, screen, waitFor } from '@testing-library/react-native';
import { getCurrentPositionAsync, requestForegroundPermissionsAsync } from 'expo-location';
import { spawnSync } from 'node:child_process';
import { Platform } from 'react-native';
import { fill, launch, see, signedInOwner, tap } from '../support/app/phone.js';
import { CENTRE } from '../support/client.js';

const page = () => screen.getAllByTestId('map-page').at(-1).props;

async function openNewArea() {
  const owner = await signedInOwner();
  await owner.patch('/store', CENTRE);
  await owner.addArea({ name: 'Le "Centre" `${1}`' });
  launch();
  await tap('More', 'tab');
  await tap(/areas/i);
  await tap('Area');
  await waitFor(() => expect(page().scene.drawing).not.toBeNull());
  return owner;
}

test('an area is drawn through the page in react-native-webview, and sized by the slider', async () => {
  const owner = await openNewArea();
  expect(page().dom.useExpoDOMWebView).toBe(false);
  expect(JSON.parse(JSON.stringify(page().scene)).shapes[0].name).toBe('Le "Centre" `${1}`');
  // react-native-webview puts these between backticks, as they are.
  expect(JSON.stringify(page().firstProps)).not.toMatch(/[`$\\]/);
  await see('Map unavailable');

  await act(async () => page().onTap({ lat: 33.6, lng: -7.5 }, null));
  await act(async () => screen.UNSAFE_getByType(NativeSlider).props.onValueChange(4.5));
  await fill({ Name: 'Aïn Sebaâ', Fee: '12' });
  await tap('Save the area');
  await see('Area saved');
  expect((await owner.all('/areas'))[1]).toMatchObject({ centerLat: 33.6, centerLng: -7.5, radiusKm: 4.5 });
});

test('the position is asked for only by its button, and each way of not getting it is said', async () => {
  await openNewArea();
  expect(requestForegroundPermissionsAsync).not.toHaveBeenCalled();
  await tap('My position');
  await see(/^Access to your position was refused/);
  expect(page().scene.detour.figures).toEqual([{ points: [CENTRE] }]);
  expect(getCurrentPositionAsync).not.toHaveBeenCalled();

  const allow = () =>
    requestForegroundPermissionsAsync.mockResolvedValueOnce({ status: 'granted', granted: true });
  allow();
  getCurrentPositionAsync.mockRejectedValueOnce(new Error('Location services are disabled'));
  await tap('My position');
  await see(/^Your position could not be found/);

  allow();
  getCurrentPositionAsync.mockResolvedValueOnce({ coords: { latitude: 34, longitude: -5 } });
  await tap('My position');
  await waitFor(() => expect(page().scene.position).toEqual({ lat: 34, lng: -5 }));
  expect(page().scene.drawing.points).toEqual([CENTRE]);
});

test('a build asks for the position only while the app is in use, and says why', () => {
  const { stdout } = spawnSync(
    'node',
    ['node_modules/expo/bin/cli', 'config', '--type', 'introspect', '--json'],
    {
      encoding: 'utf8',
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  );
  const { android, ios } = JSON.parse(stdout);
  const asked = Platform.select({ android: android.permissions, ios: Object.keys(ios.infoPlist) });
  expect(asked.filter((name) => /location|motion/i.test(name)).sort()).toEqual(
    Platform.select({
      android: ['android.permission.ACCESS_COARSE_LOCATION', 'android.permission.ACCESS_FINE_LOCATION'],
      ios: ['NSLocationWhenInUseUsageDescription'],
    }),
  );
  expect(ios.infoPlist.NSLocationWhenInUseUsageDescription).toMatch(/map/);
  expect(ios.infoPlist.UIBackgroundModes ?? []).not.toContain('location');
});
