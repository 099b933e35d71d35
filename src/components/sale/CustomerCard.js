import { IconButton } from '@kit/Button';
import { Card } from '@kit/Card';
import { Choice } from '@kit/Choice';
import { FieldError } from '@kit/Field';
import { Icon } from '@kit/Icon';
import { Notice } from '@kit/Notice';
import { SearchField } from '@kit/SearchField';
import { Row, Stack } from '@kit/Stack';
import { Tap } from '@kit/Tap';
import { Text } from '@kit/Text';
import { TextField } from '@kit/TextField';
import { LIMITS } from '../../../utils/limits.js';
import { useWords } from '../../i18n/useWords';
import { FailureNotice } from '../forms/FailureNotice';
import { PhoneField } from '../forms/fields';

/** @import { Customer } from '../../../utils/types.js' */
/**
 * @typedef {import('../forms/useForm').Form<import('../../../utils/forms/saleForm.js').SaleValues>} SaleForm
 */

/**
 * @typedef {object} CustomerSearch
 * @property {string} text
 * @property {(text: string) => void} onChange
 * @property {Customer[] | undefined} found
 * @property {import('../../../utils/failure.js').Failure | undefined} failure
 */

const MODES = /** @type {const} */ (['none', 'existing', 'new']);

/** @param {{ customer: Customer, children: import('react').ReactNode }} props */
function CustomerLine({ customer, children }) {
  const { format } = useWords();
  return (
    <Row>
      <Stack grow>
        <Text typed strong>
          {customer.name}
        </Text>
        <Text size="small" color="muted">
          {format.phone(customer.phone)}
        </Text>
      </Stack>
      {children}
    </Row>
  );
}

/** @param {{ search: CustomerSearch, onChoose: (customer: Customer) => void }} props */
function CustomerFinder({ search: { text, onChange, found, failure }, onChoose }) {
  const { t } = useWords();
  return (
    <>
      <SearchField
        label={t('sale.findCustomer')}
        clearLabel={t('common.clearSearch')}
        maxLength={LIMITS.name}
        value={text}
        onChange={onChange}
      />
      <FailureNotice failure={failure} />
      {found?.length === 0 && <Text color="muted">{t('sale.noCustomer')}</Text>}
      {found?.map((customer) => (
        <Tap key={customer.id} onPress={() => onChoose(customer)}>
          <CustomerLine customer={customer}>
            <Icon name="chevron-right" color="muted" />
          </CustomerLine>
        </Tap>
      ))}
    </>
  );
}

/**
 * @param {object} props
 * @param {SaleForm} props.form
 * @param {CustomerSearch} props.search
 * @param {Customer | undefined} props.phoneOwner Who already has the number typed for a new customer.
 */
export function CustomerCard({ form, search, phoneOwner }) {
  const { t } = useWords();
  const { customerMode, chosenCustomer } = form.values;
  return (
    <Card title={t('order.customer')}>
      <Choice
        label={t('order.customer')}
        value={customerMode}
        options={MODES.map((value) => ({ value, label: t(`sale.customerModes.${value}`) }))}
        onChange={(mode) => form.set('customerMode', mode)}
      />
      <FieldError error={form.errorAt('customer') && t('sale.customerNeeded')} />
      {customerMode === 'new' && (
        <>
          <TextField label={t('sale.customerName')} autoCapitalize="words" {...form.field('customer.name')} />
          <PhoneField label={t('sale.customerPhone')} {...form.field('customer.phone')} />
          {phoneOwner && <Notice tone="attention" text={t('sale.phoneKnown', { name: phoneOwner.name })} />}
        </>
      )}
      {customerMode === 'existing' &&
        (chosenCustomer ? (
          <CustomerLine customer={chosenCustomer}>
            <IconButton
              icon="x"
              label={t('sale.changeCustomer')}
              onPress={() => form.set('chosenCustomer', null)}
            />
          </CustomerLine>
        ) : (
          <CustomerFinder search={search} onChoose={(customer) => form.set('chosenCustomer', customer)} />
        ))}
    </Card>
  );
}
