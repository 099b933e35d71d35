import { Text } from '@kit/Text';
import { WeekEditor } from '@shop/hours/WeekEditor';
import { IdentityFields, PlaceFields } from '@shop/StoreForm';
import { useWords } from '../../src/i18n/useWords';
import { useMapSetting } from '../../src/state/views/useMapSetting';
import { fieldErrorsOf } from '../../utils/failure.js';
import { weekOf } from '../../utils/forms/setupForm.js';

/** @typedef {{ form: import('@shop/forms/useForm').Form<import('../../utils/forms/setupForm.js').SetupValues> }} Props */

/** @param {Props} props */
function Place({ form }) {
  const { t } = useWords();
  return (
    <>
      <Text size="small" color="muted">
        {t('store.pinCanWait')}
      </Text>
      <PlaceFields form={form} setting={useMapSetting()} />
    </>
  );
}

/** @param {Props} props */
function Hours({ form }) {
  const { t } = useWords();
  return (
    <>
      <Text size="small" color="muted">
        {t('store.usualHours')}
      </Text>
      <WeekEditor
        value={weekOf(form.values)}
        onChange={(week) => form.set('hours', week)}
        errors={fieldErrorsOf(form.failure)}
      />
    </>
  );
}

export const STEP_FIELDS = { identity: IdentityFields, place: Place, hours: Hours };
