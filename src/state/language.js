import AsyncStorage from '@react-native-async-storage/async-storage';
import { asLocale, currentLocale, deviceLocale, directionOf, i18n } from '../i18n';
import { applyDirection } from '../platform/direction';
import { accountApi } from './accountApi';

/** @import { Locale } from '../../utils/types.js' */
/** @import { AppDispatch, AppThunk } from './store' */

const CHOSEN = 'device.language';
/** Set while the server, which words the pushes, has not heard of a change. */
const UNSENT = 'account.languageUnsent';

/** @param {Locale} locale */
async function speak(locale) {
  await i18n.changeLanguage(locale);
  await applyDirection(directionOf(locale), locale);
}

/** The language follows the device until the owner chooses one. */
export const restoreLanguage = async () =>
  speak(asLocale(await AsyncStorage.getItem(CHOSEN)) ?? deviceLocale());

/** @param {AppDispatch} dispatch */
export async function sendLanguage(dispatch) {
  if (!(await AsyncStorage.getItem(UNSENT))) return;
  const locale = currentLocale();
  const { error } = await dispatch(accountApi.endpoints.setLocale.initiate(locale, { track: false }));
  if (!error && locale === currentLocale()) await AsyncStorage.removeItem(UNSENT);
}

/** Works offline too: the server is told at the next connection. @param {Locale} locale @returns {AppThunk} */
export const chooseLanguage = (locale) => async (dispatch, getState) => {
  await AsyncStorage.multiSet([
    [CHOSEN, locale],
    [UNSENT, 'yes'],
  ]);
  await speak(locale);
  if (getState().session.account) await sendLanguage(dispatch);
};
