import { Button } from '@kit/Button';
import { TextField } from '@kit/TextField';
import { FailureNotice } from '@shop/forms/FailureNotice';
import { EmailField, PasswordField } from '@shop/forms/fields';
import { useForm } from '@shop/forms/useForm';
import { useWords } from '../src/i18n/useWords';
import { useSignUpMutation } from '../src/state/accountApi';
import { asFailure } from '../src/state/views';
import { check } from '../utils/fields.js';
import { LIMITS } from '../utils/limits.js';
import { signUpSchema } from '../utils/schemas.js';
import { Shopfront } from './Shopfront';

/** @param {import('./EntryNavigator').EntryProps} props */
export function SignUpScreen({ navigation }) {
  const { t, format } = useWords();
  const [signUp] = useSignUpMutation();
  const form = useForm({ displayName: '', email: '', password: '' }, (values) =>
    check(signUpSchema, { ...values, locale: format.locale }),
  );
  const submit = () => form.submit(async (account) => asFailure((await signUp(account)).error));

  return (
    <Shopfront
      title={t('account.signUp')}
      footer={
        <>
          <FailureNotice failure={form.failure} />
          <Button label={t('account.createAccount')} busy={form.saving} onPress={submit} />
          <Button kind="quiet" label={t('account.haveAccount')} onPress={() => navigation.popTo('SignIn')} />
        </>
      }
    >
      <TextField
        label={t('account.displayName')}
        autoComplete="name"
        autoCapitalize="words"
        {...form.field('displayName')}
      />
      <EmailField {...form.field('email')} />
      <PasswordField
        autoComplete="new-password"
        hint={t('account.passwordHint', { limit: LIMITS.passwordMin })}
        onSubmitEditing={submit}
        {...form.field('password')}
      />
    </Shopfront>
  );
}
