import { Page } from '@kit/frame/Page';
import { Screen } from '@kit/frame/Screen';
import { useEditForm } from '@shop/forms/useEditForm';
import { IdentityFields, PlaceFields } from '@shop/StoreForm';
import { STORE_LINKS, readStore, storeValues } from '../../../utils/forms/storeForm.js';
import { formatPin } from '../../../utils/places/typedPlace.js';
import { useWords } from '../../i18n/useWords';
import { useMapSetting } from '../../state/views/useMapSetting';
import { useStore } from '../../state/views/store';
import { BackHeader } from '../headers';
import { SaveFooter } from '../SaveFooter';
import { Waiting } from '../Waiting';
import { useStoreSave } from './useStoreSave';

/** @import { Store } from '../../../utils/types.js' */

/** @param {Store} store */
function useStoreForm(store) {
  const { t } = useWords();
  return useEditForm(store, {
    toValues: storeValues,
    read: readStore,
    linked: STORE_LINKS,
    show(name, { lat, lng, businessType, ...texts }) {
      if (name === 'businessType') return businessType && t(`store.types.${businessType}`);
      if (name === 'lat' || name === 'lng')
        return lat === null || lng === null ? '' : formatPin({ lat, lng });
      return texts[/** @type {keyof typeof texts} */ (name)];
    },
  });
}

/** @param {{ store: Store }} props */
function StoreEditor({ store }) {
  const { t } = useWords();
  const form = useStoreForm(store);
  const setting = useMapSetting();
  const save = useStoreSave(form, { about: t('more.store'), done: t('more.saved') });

  return (
    <Screen
      form={form}
      header={<BackHeader title={t('more.store')} />}
      footer={<SaveFooter failure={form.failure} saving={form.saving} onSave={save} />}
    >
      <Page>
        <IdentityFields form={form} />
        <PlaceFields form={form} setting={setting} />
      </Page>
    </Screen>
  );
}

export function StoreEditScreen() {
  const { t } = useWords();
  const { store, failure, refetch } = useStore();
  return store ? (
    <StoreEditor store={store} />
  ) : (
    <Waiting title={t('more.store')} failure={failure} onRetry={refetch} />
  );
}
