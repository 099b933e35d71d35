import AsyncStorage from '@react-native-async-storage/async-storage';
import { reloadAppAsync } from 'expo';
import { I18nManager } from 'react-native';

const RELOADED_FOR = 'device.reloadedFor';

/**
 * Turns the phone's own parts to the language's direction, which takes a reload. A phone that
 * will not turn gets one reload, not a loop: the app's views follow the language in any case.
 * @param {'ltr' | 'rtl'} direction
 * @param {string} _locale
 */
export async function applyDirection(direction, _locale) {
  const rightToLeft = direction === 'rtl';
  if (I18nManager.isRTL === rightToLeft) return AsyncStorage.removeItem(RELOADED_FOR);
  if ((await AsyncStorage.getItem(RELOADED_FOR)) === direction) return undefined;

  await AsyncStorage.setItem(RELOADED_FOR, direction);
  I18nManager.allowRTL(rightToLeft);
  I18nManager.forceRTL(rightToLeft);
  return reloadAppAsync('The reading direction changed');
}
