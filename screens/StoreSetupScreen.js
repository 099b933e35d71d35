import { Button } from '@kit/Button';
import { FailureNotice } from '@shop/forms/FailureNotice';
import { StoreForm, useStoreForm } from '@shop/StoreForm';
import { useWords } from '../src/i18n/useWords';
import { useCreateStoreMutation, useLazyStoreQuery } from '../src/state/accountApi';
import { useAppDispatch } from '../src/state/hooks';
import { signedOut, storeOpened } from '../src/state/session';
import { asFailure } from '../src/state/views';
import { Shopfront } from './Shopfront';

export function StoreSetupScreen() {
  const { t } = useWords();
  const dispatch = useAppDispatch();
  const [createStore] = useCreateStoreMutation();
  const [fetchStore] = useLazyStoreQuery();
  const form = useStoreForm();

  /** @param {import('../utils/schemas.js').StoreInput} details */
  async function save(details) {
    const created = await createStore(details);
    // After a lost reply, or a set-up on another device, the store is there to be opened.
    const { data: store, error } = created.error?.code === 'store_exists' ? await fetchStore() : created;
    if (store) dispatch(storeOpened(store.id));
    return asFailure(error);
  }

  return (
    <Shopfront
      title={t('store.setup')}
      footer={
        <>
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
