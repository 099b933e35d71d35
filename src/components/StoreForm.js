import { Select } from '@kit/Select';
import { TextField } from '@kit/TextField';
import { BUSINESS_TYPES } from '../../utils/choices.js';
import { check } from '../../utils/fields.js';
import { formatPhone } from '../../utils/phone.js';
import { storeSchema } from '../../utils/schemas.js';
import { useWords } from '../i18n/useWords';
import { PhoneField } from './forms/fields';
import { useEditForm } from './forms/useEditForm';

/** @param {import('../../utils/types.js').Store} [store] */
const storeValues = (store) => ({
  name: store?.name ?? '',
  businessType: store?.businessType ?? /** @type {const} */ (''),
  phone: store ? formatPhone(store.phone) : '',
  address: store?.address ?? '',
});

/** @param {import('../../utils/types.js').Store} [store] */
export function useStoreForm(store) {
  const { t } = useWords();
  return useEditForm(store, {
    toValues: storeValues,
    read: (values) => check(storeSchema, { ...values, businessType: values.businessType || undefined }),
    show: (name, values) =>
      name === 'businessType' && values.businessType
        ? t(`store.types.${values.businessType}`)
        : values[/** @type {keyof typeof values} */ (name)],
  });
}

/** @param {{ form: ReturnType<typeof useStoreForm> }} props */
export function StoreForm({ form }) {
  const { t } = useWords();
  return (
    <>
      <TextField label={t('store.name')} autoCapitalize="words" {...form.field('name')} />
      <Select
        label={t('store.businessType')}
        emptyLabel={t('common.choose')}
        doneLabel={t('common.done')}
        options={BUSINESS_TYPES.map((value) => ({ value, label: t(`store.types.${value}`) }))}
        value={form.values.businessType}
        error={form.errorAt('businessType')}
        onChange={(type) => form.set('businessType', type)}
      />
      <PhoneField label={t('store.phone')} autoComplete="tel" {...form.field('phone')} />
      <TextField label={t('store.address')} multiline {...form.field('address')} />
    </>
  );
}
