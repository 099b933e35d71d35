import { useState } from 'react';
import { Select } from '@kit/fields/Select';
import { TextField } from '@kit/fields/TextField';
import { BUSINESS_TYPES } from '../../utils/choices.js';
import { readCodeOrTown } from '../../utils/forms/storeForm.js';
import { pinIn } from '../../utils/pairs.js';
import { useWords } from '../i18n/useWords';
import { PhoneField } from './forms/fields';
import { PinField } from './places/PinField';
import { useTowns } from './places/useTowns';
import { townName } from './places/townName';

/**
 * @typedef {Pick<
 *   import('./forms/useForm').Form<import('../../utils/forms/storeForm.js').StoreValues>,
 *   'values' | 'field' | 'errorAt' | 'set'
 * >} StoreForm
 */

/** @param {{ form: StoreForm }} props */
export function IdentityFields({ form }) {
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
    </>
  );
}

/** @param {{ form: StoreForm, setting: import('../state/views/useMapSetting').MapSetting }} props */
export function PlaceFields({ form, setting }) {
  const { t, format } = useWords();
  const { postalCode, lat } = form.values;
  // The map opens on a stored pin, and leaves it only for a code that is typed afterwards.
  const [pinnedCode] = useState(lat === null ? undefined : postalCode);
  const query = postalCode === pinnedCode ? '' : readCodeOrTown(postalCode).query;
  const { towns, settled, failure } = useTowns(setting.findTowns, query);
  const town = settled ? towns?.[0] : undefined;

  function lookupText() {
    if (town) return t('store.townFound', { town: townName(town, format.locale) });
    return t(settled && !failure ? 'store.townUnknown' : 'store.postalCodeHint');
  }

  return (
    <>
      <TextField label={t('store.address')} multiline {...form.field('address')} />
      <TextField
        label={t('store.postalCode')}
        hint={lookupText()}
        autoComplete="postal-code"
        autoCorrect={false}
        {...form.field('postalCode')}
      />
      <PinField
        setting={setting}
        around={town}
        value={pinIn(form.values)}
        error={form.errorAt('lat') ?? form.errorAt('lng')}
        onChange={(pin) => {
          form.set('lat', pin?.lat ?? null);
          form.set('lng', pin?.lng ?? null);
        }}
      />
    </>
  );
}
