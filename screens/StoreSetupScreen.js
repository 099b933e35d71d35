import { useCallback, useEffect } from 'react';
import { Button } from '@kit/Button';
import { useConfirm } from '@kit/Confirm';
import { Notice } from '@kit/Notice';
import { FailureNotice } from '@shop/forms/FailureNotice';
import { StoreForm, useStoreForm } from '@shop/StoreForm';
import { useWords } from '../src/i18n/useWords';
import { accountApi, useCreateStoreMutation } from '../src/state/accountApi';
import { failureIn } from '../src/state/api';
import { useAppDispatch, useAppSelector } from '../src/state/hooks';
import { signedOut, storeOpened } from '../src/state/session';
import { useWrite } from '../src/state/useWrite';
import { Shopfront } from './Shopfront';

export function StoreSetupScreen() {
  const { t } = useWords();
  const confirm = useConfirm();
  const dispatch = useAppDispatch();
  const unsure = useAppSelector(({ writes }) =>
    Object.values(writes).find(({ outcome }) => outcome === 'unsure'),
  );
  const [createStore] = useCreateStoreMutation();
  const form = useStoreForm();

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

  /** @param {import('../utils/schemas.js').StoreInput} data */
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

  return (
    <Shopfront
      title={t('store.setup')}
      form={form}
      footer={
        <>
          {unsure && <Notice tone="progress" text={`${t('outcome.unsure')} ${unsure.about}`} />}
          <FailureNotice failure={form.failure} />
          <Button label={t('store.open')} busy={form.saving} onPress={() => form.submit(save)} />
        </>
      }
    >
      <StoreForm form={form} />
      <Button
        kind="quiet"
        label={t('more.signOut')}
        onPress={() => dispatch(signedOut({ expired: false }))}
      />
    </Shopfront>
  );
}
