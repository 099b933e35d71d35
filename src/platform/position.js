import { Accuracy, getCurrentPositionAsync, requestForegroundPermissionsAsync } from 'expo-location';

/** Indoors, a phone can search for ever. */
const TIMEOUT_MS = 15_000;

/**
 * Asks where the device is, once. It never throws.
 * @returns {Promise<import('../../utils/types.js').Pin | 'refused' | 'unknown'>}
 */
export async function devicePosition() {
  /** @type {ReturnType<typeof setTimeout> | undefined} */
  let timer;
  try {
    const { status } = await requestForegroundPermissionsAsync();
    if (status !== 'granted') return 'refused';
    // In a browser, expo-location would otherwise take a position of any age.
    const options = { accuracy: Accuracy.High, maximumAge: 60_000 };
    const { coords } = await Promise.race([
      getCurrentPositionAsync(options),
      /** @type {Promise<never>} */ (new Promise((_found, fail) => (timer = setTimeout(fail, TIMEOUT_MS)))),
    ]);
    return { lat: coords.latitude, lng: coords.longitude };
  } catch {
    return 'unknown';
  } finally {
    clearTimeout(timer);
  }
}
