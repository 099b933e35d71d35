import { Platform, Share } from 'react-native';
import { openWhatsApp } from './dial';

/** A browser has none over plain HTTP, and on a PC often none at all. */
export const hasShareSheet = () => Platform.OS !== 'web' || 'share' in navigator;

/** Offers a text to the device's share sheet, and failing that to WhatsApp. @param {string} text */
export async function share(text) {
  if (!hasShareSheet()) return openWhatsApp({ text });
  // A browser also rejects when its sheet is closed.
  await Share.share({ message: text }).catch(
    (error) => error.name !== 'AbortError' && openWhatsApp({ text }),
  );
}
