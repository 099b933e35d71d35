import { LIMITS } from '../../../utils/limits.js';

export const JPEG_QUALITY = 0.85;

/**
 * The size at which a photo is sent: never larger than the server keeps.
 * @param {{ width: number, height: number }} photo
 */
export function sizeToSend({ width, height }) {
  const scale = Math.min(1, LIMITS.photoSide / Math.max(width, height));
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}
