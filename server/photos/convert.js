import sharp from 'sharp';
import { LIMITS } from '../../utils/limits.js';
import { Refusal, invalid } from '../errors.js';

const THUMBNAIL_SIDE = 240;

// Uploads are untrusted, so only the three decoders that the API promises ever see them.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({
  operation: ['VipsForeignLoadJpegBuffer', 'VipsForeignLoadPngBuffer', 'VipsForeignLoadWebpBuffer'],
});
sharp.cache(false);

const badImage = () => invalid([{ field: 'file', code: 'bad_image' }]);

/** Sharp writes no metadata unless it is asked to. @param {Buffer} upload */
async function convert(upload) {
  const image = sharp(upload, { limitInputPixels: false, failOn: 'error' });
  const { width, height } = await image.metadata();
  if (width * height > LIMITS.photoPixels) throw new Refusal('too_large');

  const picture = await image
    .autoOrient()
    .resize(LIMITS.photoSide, LIMITS.photoSide, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 82 })
    .toBuffer();
  const thumbnail = await sharp(picture)
    .resize(THUMBNAIL_SIDE, THUMBNAIL_SIDE, { fit: 'cover', withoutEnlargement: true })
    .jpeg({ quality: 75 })
    .toBuffer();
  return { picture, thumbnail };
}

/** @type {Promise<unknown>} */
let lastInLine = Promise.resolve();

/**
 * Makes an upright, bounded JPEG and its thumbnail. One at a time: a large photo can take hundreds of megabytes.
 * @param {Buffer} upload
 */
export function convertPhoto(upload) {
  const converted = lastInLine
    .then(() => convert(upload))
    .catch((error) => Promise.reject(error instanceof Refusal ? error : badImage()));
  lastInLine = converted.catch(() => {});
  return converted;
}
