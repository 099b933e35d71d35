import { TextField } from '@kit/fields/TextField';
import { Text } from '@kit/Text';
import { joinSchema } from '../../../utils/couriers/schemas.js';
import { check } from '../../../utils/fields.js';
import { useWords } from '../../i18n/useWords';
import { IN_TYPED_ORDER, PhoneField } from '../forms/fields';

/** @typedef {{ code: string, phone: string }} JoinValues */

/** @param {JoinValues} values */
export const readJoin = (values) => check(joinSchema, values);

/** @param {{ form: import('../forms/useForm').Form<JoinValues>, onSubmit: () => void }} props */
export function JoinFields({ form, onSubmit }) {
  const { t } = useWords();
  return (
    <>
      <Text color="muted">{t('join.intro')}</Text>
      <TextField
        label={t('join.code')}
        hint={t('join.codeHint')}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        style={IN_TYPED_ORDER}
        {...form.field('code')}
      />
      <PhoneField
        label={t('join.phone')}
        hint={t('join.phoneHint')}
        autoComplete="tel"
        enterKeyHint="go"
        onSubmitEditing={onSubmit}
        {...form.field('phone')}
      />
    </>
  );
}
