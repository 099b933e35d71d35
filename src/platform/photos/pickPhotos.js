import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

/** @typedef {{ uri: string, mimeType?: string, file?: File }} PickedPhoto */
/**
 * A product's form as it stood when the picker opened.
 * @typedef {{ product?: import('../../../utils/types.js').Product, values: import('../../../utils/forms/productForm.js').ProductValues }} Draft
 */

/** Android may kill the app to make room for the camera, so the form waits on the disk. */
const DRAFT = 'account.photoDraft';

/**
 * Gives what the owner picked, or null where the camera may not be used.
 * @param {'camera' | 'gallery'} source
 * @param {number} room How many more photos fit.
 * @param {Draft} draft
 * @returns {Promise<PickedPhoto[] | null>}
 */
export async function pickPhotos(source, room, draft) {
  if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted) return null;
  await AsyncStorage.setItem(DRAFT, JSON.stringify(draft)).catch(console.warn);
  const picking =
    source === 'camera'
      ? launchCameraAsync({ mediaTypes: 'images' })
      : launchImageLibraryAsync({
          mediaTypes: 'images',
          allowsMultipleSelection: true,
          selectionLimit: room,
        });
  const { assets } = await picking.finally(() => AsyncStorage.removeItem(DRAFT));
  return assets ?? [];
}

/** The form that was waiting for a photo when the app was killed. @returns {Promise<Draft | null>} */
export const interruptedDraft = async () => JSON.parse((await AsyncStorage.getItem(DRAFT)) ?? 'null');

/** Ends that wait, and gives what was picked meanwhile. @returns {Promise<PickedPhoto[]>} */
export async function resumePicking() {
  await AsyncStorage.removeItem(DRAFT);
  const result = await getPendingResultAsync();
  return (result && 'assets' in result && result.assets) || [];
}
