import AsyncStorage from '@react-native-async-storage/async-storage';
import { asLocale, currentLocale, deviceLocale, directionOf, i18n } from '../i18n';
import { applyDirection } from '../platform/direction';
import { accountApi } from './accountApi';

/** @import { Locale } from '../../utils/types.js' */
/** @import { AppThunk } from './store' */

const CHOSEN = 'device.language';
/** The language that the server, which words the pushes, last heard of from this device. */
const HEARD = 'account.languageHeard';

/** @param {Locale} locale */
async function speak(locale) {
  await i18n.changeLanguage(locale);
  await applyDirection(directionOf(locale), locale);
}

/** The language follows the device until the owner chooses one. */
export const restoreLanguage = async () =>
  speak(asLocale(await AsyncStorage.getItem(CHOSEN)) ?? deviceLocale());

/**
 * Tells the server of a change, made in the app or in the device's settings. Signing in is none.
 * @returns {AppThunk}
 */
export const sendLanguage = () => async (dispatch, getState) => {
  const locale = currentLocale();
  const heard = await AsyncStorage.getItem(HEARD);
  if (heard === locale || !getState().session.account) return;
  const { error } =
    heard === null ? {} : await dispatch(accountApi.endpoints.setLocale.initiate(locale, { track: false }));
  if (!error && getState().session.account) await AsyncStorage.setItem(HEARD, locale);
};

/**
 * Works offline too: the server is told at the next connection.
 * @param {Locale} locale
 * @returns {AppThunk}
 */
export const chooseLanguage = (locale) => async (dispatch) => {
  await AsyncStorage.multiSet([
    [CHOSEN, locale],
    [HEARD, 'none'],
  ]);
  await speak(locale);
  await dispatch(sendLanguage());
};
