import { nanoid } from '@reduxjs/toolkit';
import { useRef } from 'react';
import { useConfirm } from '@kit/Confirm';
import { useWords } from '../i18n/useWords';
import { asFailure } from '../state/views';

/**
 * Creates a thing exactly once, however often the form is sent: its key lasts until a create has gone through.
 * If the form changed after a reply was lost, the owner is told that the first version stands.
 */
export function useCreate() {
  const { t } = useWords();
  const confirm = useConfirm();
  const key = useRef(/** @type {string | null} */ (null));

  /**
   * @template Created
   * @param {(idempotencyKey: string) => PromiseLike<{ data?: Created, error?: Parameters<typeof asFailure>[0] }>} send
   * @param {{ onCreated: (created: Created) => void, onAlreadySaved: (id: string) => void }} outcomes
   */
  return async function create(send, { onCreated, onAlreadySaved }) {
    key.current ??= nanoid();
    const { data, error } = await send(key.current);
    const failure = asFailure(error);
    if (failure && failure.code !== 'idempotency_mismatch') return failure;

    key.current = null;
    if (failure) {
      await confirm({
        title: t('alreadySaved.title'),
        message: t('alreadySaved.message'),
        yes: t('alreadySaved.yes'),
      });
      onAlreadySaved(failure.details.id);
    } else {
      onCreated(/** @type {Created} */ (data));
    }
    return undefined;
  };
}
