import { useCallback, useEffect } from 'react';
import { useConfirm } from '@kit/overlays/Confirm';
import { useWords } from '../../src/i18n/useWords';
import { accountApi, useCreateStoreMutation } from '../../src/state/requests/accountApi';
import { failureIn } from '../../src/state/requests/api';
import { useAppDispatch, useAppSelector } from '../../src/state/hooks';
import { storeOpened } from '../../src/state/session';
import { useWrite } from '../../src/state/useWrite';

/** The one write of Store setup. `unsure` is that write while its fate is unknown. */
export function useOpening() {
  const { t } = useWords();
  const confirm = useConfirm();
  const dispatch = useAppDispatch();
  const unsure = useAppSelector(({ writes }) =>
    Object.values(writes).find(({ outcome }) => outcome === 'unsure'),
  );
  const [createStore] = useCreateStoreMutation();

  /** Opens the account's store, if it has one by now. */
  const openStore = useCallback(async () => {
    const found = await dispatch(
      accountApi.endpoints.store.initiate(undefined, { subscribe: false, forceRefetch: true }),
    );
    if (found.data) dispatch(storeOpened(found.data.id));
    return failureIn(found);
  }, [dispatch]);

  const write = useWrite(openStore);
  // The app may have been closed while the store was being saved.
  useEffect(() => {
    if (!unsure) openStore();
  }, [unsure, openStore]);

  /** @param {import('../../utils/schemas.js').StoreInput} data */
  async function save(data) {
    const failure = await write({
      about: data.name,
      request: (idempotencyKey) => createStore({ data, idempotencyKey }),
      onSaved: ({ id }) => dispatch(storeOpened(id)),
    });
    if (failure?.code !== 'store_exists') return failure;
    await confirm({
      title: t('failure.store_exists'),
      message: t('store.existsMessage'),
      yes: t('store.open'),
    });
    return openStore();
  }

  return { save, unsure };
}
