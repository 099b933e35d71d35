import axios from 'axios';
import { JPEG_QUALITY, sizeToSend } from './photoSize';

/** A phone's own uploader gives up on a silent server. A browser would wait without end. */
const LONGEST_UPLOAD_MS = 5 * 60_000;

/** @type {typeof import('./photoFiles.js').shrinkPhoto} */
export async function shrinkPhoto(photo) {
  const upright = await createImageBitmap(/** @type {File} */ (photo.file));
  const { width, height } = sizeToSend(upright);
  const canvas = new OffscreenCanvas(width, height);
  const pen = /** @type {OffscreenCanvasRenderingContext2D} */ (canvas.getContext('2d'));
  // JPEG would turn a clear background black.
  Object.assign(pen, { fillStyle: 'white', imageSmoothingQuality: 'high' }).fillRect(0, 0, width, height);
  pen.drawImage(upright, 0, 0, width, height);
  upright.close();
  return URL.createObjectURL(await canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY }));
}

/** @type {typeof import('./photoFiles.js').uploadPhoto} */
export async function uploadPhoto(uri, { url, headers, signal, onProgress }) {
  const file = await (await fetch(uri)).blob();
  return axios.postForm(
    url,
    { file },
    {
      headers,
      signal,
      timeout: LONGEST_UPLOAD_MS,
      validateStatus: null,
      onUploadProgress: ({ progress = 0 }) => onProgress(progress),
    },
  );
}

/** A page cannot reach the browser's own cache, and keeps no photo elsewhere. */
export async function forgetPhotos() {}
