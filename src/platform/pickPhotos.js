import { launchCameraAsync, launchImageLibraryAsync, requestCameraPermissionsAsync } from 'expo-image-picker';

/** @typedef {import('expo-image-picker').ImagePickerAsset} PickedPhoto */

/**
 * Gives what the owner picked, or null where the camera may not be used. A browser ignores `room`.
 * @param {'camera' | 'gallery'} source
 * @param {number} room How many more photos fit.
 * @returns {Promise<PickedPhoto[] | null>}
 */
export async function pickPhotos(source, room) {
  if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted) return null;
  const { assets } = await (source === 'camera'
    ? launchCameraAsync({ mediaTypes: 'images' })
    : launchImageLibraryAsync({ mediaTypes: 'images', allowsMultipleSelection: true, selectionLimit: room }));
  return assets ?? [];
}
