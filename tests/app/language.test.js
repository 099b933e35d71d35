import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { reloadAppAsync } from 'expo';
import { getLocales } from 'expo-localization';
import { I18nManager } from 'react-native';
import { launch, see, signedInOwner, tap } from '../support/app/phone.js';

beforeEach(() => jest.spyOn(I18nManager, 'forceRTL'));

test('an Arabic phone is turned right to left by one reload, even if it will not turn', async () => {
  getLocales.mockReturnValue([{ languageCode: 'ar' }]);
  const { unmount } = launch();
  await see('مرحبًا بك');
  expect(I18nManager.forceRTL).toHaveBeenCalledWith(true);
  expect(screen.UNSAFE_getAllByProps({ role: 'main' }).at(-1).props.style).toContainEqual({
    direction: 'rtl',
  });
  unmount();

  launch();
  await see('مرحبًا بك');
  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});

test("a language chosen in More outranks the phone's, and reaches the server", async () => {
  getLocales.mockReturnValue([{ languageCode: 'en' }]);
  const owner = await signedInOwner();
  const { unmount } = launch();
  await tap('More', 'tab');
  await tap('Français', 'radio');
  await waitFor(async () => expect((await owner.api('GET', '/profile')).locale).toBe('fr'));
  unmount();

  launch();
  await see('Aucune commande pour l’instant');
  expect(reloadAppAsync).not.toHaveBeenCalled();
});

test("a change of the phone's own language reaches the server too", async () => {
  getLocales.mockReturnValue([{ languageCode: 'en' }]);
  const owner = await signedInOwner();
  const { unmount } = launch();
  await waitFor(async () => expect(await AsyncStorage.getItem('account.languageHeard')).toBe('en'));
  unmount();

  getLocales.mockReturnValue([{ languageCode: 'fr' }]);
  launch();
  await waitFor(async () => expect((await owner.api('GET', '/profile')).locale).toBe('fr'));
});
