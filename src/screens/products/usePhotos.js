import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { LIMITS } from '../../../utils/limits.js';
import { useWords } from '../../i18n/useWords';
import { shrinkPhoto } from '../../platform/photos/photoFiles';
import { interruptedDraft, pickPhotos, resumePicking } from '../../platform/photos/pickPhotos';
import { useAppDispatch } from '../../state/hooks';
import { ask } from '../../state/requests/request';

/** @import { PickedPhoto } from '../../platform/photos/pickPhotos' */
/** @import { PhotoValue } from '../../../utils/forms/productForm.js' */
/** @import { UploadState } from '@shop/products/PhotosCard' */

/**
 * Picks, shrinks and sends a product's photos, each on its own, while the owner fills in the rest.
 * @param {ReturnType<typeof import('./useProductForm').useProductForm>} form
 */
export function usePhotos(form) {
  const { t } = useWords();
  const dispatch = useAppDispatch();
  const [uploads, setUploads] = useState(/** @type {Record<string, UploadState | undefined>} */ ({}));
  const [problem, setProblem] = useState(/** @type {string | undefined} */ (undefined));
  const [picking, setPicking] = useState(false);
  const ids = useRef(/** @type {Map<string, Promise<string | undefined>>} */ (new Map()));
  const photos = form.values.images;

  /** @param {PhotoValue} photo */
  function send({ key, uri }) {
    const show = (/** @type {UploadState | undefined} */ upload) =>
      setUploads((all) => ({ ...all, [key]: upload }));
    show({ progress: 0 });
    const photo = { uri, onProgress: (/** @type {number} */ progress) => show({ progress }) };
    // Not a mutation of RTK Query, which would hold back every refetch until the photo had arrived.
    const id = dispatch(ask({ url: '/images', photo })).then(({ data, error }) => {
      show(error && { progress: 0, failure: error });
      return data?.id;
    });
    ids.current.set(key, id);
  }

  const unreadable = () => setProblem(t('field.bad_image'));

  /** @param {PickedPhoto} picked */
  async function add(picked) {
    const uri = await shrinkPhoto(picked);
    const photo = { key: uri, uri, thumbnailUri: uri };
    form.update((values) => ({ ...values, images: [...values.images, photo] }));
    send(photo);
  }

  /** @param {PickedPhoto[]} picked */
  async function addAll(picked) {
    setPicking(true);
    // One at a time: a cheap phone has the memory for one full-size photo.
    for (const photo of picked) await add(photo).catch(unreadable);
    setPicking(false);
  }

  /** @param {'camera' | 'gallery'} source */
  async function pick(source) {
    const room = LIMITS.photos - photos.length;
    setProblem(undefined);
    const draft = { product: form.base, values: form.values };
    const picked = await pickPhotos(source, room, draft).catch(() => (unreadable(), []));
    if (!picked) return setProblem(t('photos.cameraDenied'));
    if (picked.length > room) setProblem(t('photos.tooMany', { limit: LIMITS.photos }));
    return addAll(picked.slice(0, room));
  }

  const resume = useEffectEvent(
    async (/** @type {import('../../platform/photos/pickPhotos').Draft | null} */ draft) => {
      if (!draft || draft.product?.id !== form.base?.id) return;
      form.resume(draft.product, draft.values);
      for (const photo of draft.values.images) if (photo.key === photo.uri) send(photo);
      await addAll(await resumePicking());
    },
  );
  useEffect(() => {
    interruptedDraft()
      .then((draft) => resume(draft))
      .catch(console.warn);
  }, []);

  return {
    card: {
      photos,
      uploads,
      problem,
      error: form.errorAt('images'),
      onPick: pick,
      onRetry: send,
      onChange: (/** @type {PhotoValue[]} */ next) => form.set('images', next),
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
