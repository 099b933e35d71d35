import pick from 'lodash/pick';
import { Page } from '@kit/frame/Page';
import { Screen } from '@kit/frame/Screen';
import { TextField } from '@kit/fields/TextField';
import { Notice } from '@kit/Notice';
import { useToast } from '@kit/overlays/Toast';
import { PhoneField } from '@shop/forms/fields';
import { LIMITS } from '../../../utils/limits.js';
import { parsePhone } from '../../../utils/phone.js';
import { useWords } from '../../i18n/useWords';
import { useOnline } from '../../state/hooks';
import {
  useChangeCustomerMutation,
  useCreateCustomerMutation,
  useCustomerMatchesQuery,
} from '../../state/requests/customersApi';
import { useWrite } from '../../state/useWrite';
import { useCustomer } from '../../state/views/customers';
import { BackHeader } from '../headers';
import { OR_RETURN } from '../orReturn';
import { SaveFooter } from '../SaveFooter';
import { useLastCopy } from '../useEditor';
import { useLeaveGuard } from '../useLeaveGuard';
import { Waiting } from '../Waiting';
import { useCustomerForm } from './useCustomerForm';

/** @import { Customer } from '../../../utils/types.js' */

/** The other customer who has the number typed, if one does. @param {string} typed @param {Customer | undefined} customer */
function useHolder(typed, customer) {
  const phone = parsePhone(typed);
  const { currentData } = useCustomerMatchesQuery(phone ?? '', { skip: !phone || phone === customer?.phone });
  return currentData?.items.find((other) => other.phone === phone && other.id !== customer?.id);
}

/** @param {{ customer: Customer | undefined, searched: string } & import('../routes').TabProps} props */
function CustomerEditor({ customer, searched, navigation }) {
  const { t } = useWords();
  const toast = useToast();
  const online = useOnline();
  const [createCustomer] = useCreateCustomerMutation();
  const [changeCustomer] = useChangeCustomerMutation();
  const form = useCustomerForm(customer, searched);
  const holder = useHolder(form.values.phone, customer);
  const leave = useLeaveGuard(form);
  const write = useWrite((id) => !customer && leave.replace('CustomerEdit', { id }));

  const save = () =>
    form.submit((fields, { changed, seen }) =>
      write({
        about: t('customers.about', { name: fields.name }),
        subjectId: customer?.id,
        request: (idempotencyKey) =>
          customer
            ? changeCustomer({ id: customer.id, data: { ...pick(fields, changed), seen }, idempotencyKey })
            : createCustomer({ data: fields, idempotencyKey }),
        onSaved({ id }) {
          toast(t('customers.saved'));
          if (customer) leave.close();
          else leave.replace('CustomerDetail', { id });
        },
      }),
    );

  return (
    <Screen
      form={form}
      header={<BackHeader title={customer?.name ?? t('sale.newCustomer')} />}
      footer={<SaveFooter failure={form.failure} saving={form.saving} onSave={save} />}
    >
      <Page>
        <TextField
          label={t('sale.customerName')}
          autoCapitalize="words"
          autoCorrect={false}
          autoFocus={!customer && form.values.name === ''}
          {...form.field('name')}
        />
        <PhoneField
          label={t('customers.phone')}
          hint={t('customers.phoneHint')}
          enterKeyHint="done"
          onSubmitEditing={() => online && save()}
          {...form.field('phone')}
        />
        {holder && !form.saving && (
          <Notice
            tone="note"
            text={t('customers.taken', { name: holder.name })}
            action={{
              label: t('customers.openHolder'),
              onPress: () => navigation.navigate('CustomerDetail', { id: holder.id }, OR_RETURN),
            }}
          />
        )}
      </Page>
    </Screen>
  );
}

/** @param {import('../routes').ScreenProps<'CustomerEdit'>} props */
export function CustomerEditScreen({ route: { params }, navigation }) {
  const { t } = useWords();
  const { record, failure, refetch } = useCustomer(params?.id);
  const customer = useLastCopy(record);
  if (params?.id && !customer)
    return <Waiting title={t('order.customer')} failure={failure} onRetry={refetch} />;
  // An address can hold anything.
  const searched = typeof params?.q === 'string' ? params.q.slice(0, LIMITS.name) : '';
  return <CustomerEditor customer={customer} searched={searched} navigation={navigation} />;
}
