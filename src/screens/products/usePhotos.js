import { useRef, useState } from 'react';
import { LIMITS } from '../../../utils/limits.js';
import { useWords } from '../../i18n/useWords';
import { shrinkPhoto } from '../../platform/photoFiles';
import { pickPhotos } from '../../platform/pickPhotos';
import { useUploadPhotoMutation } from '../../state/productsApi';
import { asFailure } from '../../state/views';

/** @import { PhotoValue } from '../../../utils/forms/productForm.js' */
/** @import { UploadState } from '@shop/products/PhotosCard' */

/**
 * Picks, shrinks and sends a product's photos, each on its own, while the owner fills in the rest.
 * @param {import('@shop/products/DiscountsCard').ProductForm} form
 */
export function usePhotos(form) {
  const { t } = useWords();
  const [uploadPhoto] = useUploadPhotoMutation();
  const [uploads, setUploads] = useState(/** @type {Record<string, UploadState | undefined>} */ ({}));
  const [problem, setProblem] = useState(/** @type {string | undefined} */ (undefined));
  const [picking, setPicking] = useState(false);
  const ids = useRef(/** @type {Map<string, Promise<string | undefined>>} */ (new Map()));
  const { photos } = form.values;

  /** @param {PhotoValue} photo */
  function send({ key, uri }) {
    const show = (/** @type {UploadState | undefined} */ upload) =>
      setUploads((all) => ({ ...all, [key]: upload }));
    show({ progress: 0 });
    const id = uploadPhoto({ uri, onProgress: (progress) => show({ progress }) }).then(({ data, error }) => {
      show(error && { progress: 0, failure: asFailure(error) });
      return data?.id;
    });
    ids.current.set(key, id);
  }

  /** @param {import('../../platform/pickPhotos').PickedPhoto} picked */
  async function add(picked) {
    const uri = await shrinkPhoto(picked);
    const photo = { key: uri, uri, thumbnailUri: uri };
    form.update((values) => ({ ...values, photos: [...values.photos, photo] }));
    send(photo);
  }

  /** @param {'camera' | 'gallery'} source */
  async function pick(source) {
    const room = LIMITS.photos - photos.length;
    const unreadable = () => setProblem(t('field.bad_image'));
    setProblem(undefined);
    const picked = await pickPhotos(source, room).catch(() => (unreadable(), []));
    if (!picked) return setProblem(t('photos.cameraDenied'));
    if (picked.length > room) setProblem(t('photos.tooMany', { limit: LIMITS.photos }));

    setPicking(true);
    // One at a time: a cheap phone has the memory for one full-size photo.
    for (const photo of picked.slice(0, room)) await add(photo).catch(unreadable);
    return setPicking(false);
  }

  return {
    card: {
      photos,
      uploads,
      problem,
      onPick: pick,
      onRetry: send,
      onChange: (/** @type {PhotoValue[]} */ next) => form.set('photos', next),
    },
    /** Photos have been picked that are not in the form yet. */
    picking,
    failed: photos.some(({ key }) => uploads[key]?.failure),

    /** Waits for the photos still being sent. Gives null if one did not arrive. */
    async imageIds() {
      const sent = await Promise.all(photos.map(({ key }) => ids.current.get(key) ?? key));
      return sent.every((id) => id !== undefined) ? sent : null;
    },
  };
}
