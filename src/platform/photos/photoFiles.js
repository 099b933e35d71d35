import { Directory, File, Paths, UploadType } from 'expo-file-system';
import { Image } from 'expo-image';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import attempt from 'lodash/attempt';
import isError from 'lodash/isError';
import { JPEG_QUALITY, sizeToSend } from './photoSize';

/**
 * @typedef {{ url: string, headers: Record<string, string>, signal: AbortSignal, onProgress: (fraction: number) => void }} Upload
 */

/**
 * Makes a small copy and gives its address. That also turns HEIC into JPEG and drops the GPS tag.
 * @param {import('./pickPhotos').PickedPhoto} photo
 */
export async function shrinkPhoto(photo) {
  /** A bitmap lies outside JavaScript's heap, so the collector is in no hurry to free it. @type {{ release(): void }[]} */
  const held = [];
  /** @template {{ release(): void }} Native @param {Native} native */
  const hold = (native) => (held.push(native), native);
  try {
    const upright = hold(await hold(ImageManipulator.manipulate(photo.uri)).renderAsync());
    const small = hold(
      await hold(ImageManipulator.manipulate(upright)).resize(sizeToSend(upright)).renderAsync(),
    );
    // JPEG would turn a clear background black.
    const format = photo.mimeType === 'image/png' ? SaveFormat.PNG : SaveFormat.JPEG;
    return (await small.saveAsync({ format, compress: JPEG_QUALITY })).uri;
  } finally {
    for (const native of held) native.release();
  }
}

/** Resolves on any reply, and rejects when there is none. @param {string} uri @param {Upload} upload */
export async function uploadPhoto(uri, { url, headers, signal, onProgress }) {
  const { status, body } = await new File(uri).upload(url, {
    uploadType: UploadType.MULTIPART,
    fieldName: 'file',
    sessionType: 'foreground',
    headers,
    signal,
    onProgress: ({ bytesSent, totalBytes }) => onProgress(bytesSent / totalBytes),
  });
  // A proxy answers with a page, and its status still counts.
  const data = attempt(JSON.parse, body);
  return { status, data: isError(data) ? body : data };
}

/** Removes the photos that were shown, picked or shrunk on this phone. */
export async function forgetPhotos() {
  for (const name of ['ImagePicker', 'ImageManipulator']) {
    const folder = new Directory(Paths.cache, name);
    if (folder.exists) folder.delete();
  }
  await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
}
