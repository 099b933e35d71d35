// The parts that a counter's basket and a delivery's form share.
import { FieldError } from '@kit/fields/Field';
import { Stack } from '@kit/Stack';
import { Text } from '@kit/Text';
import { CustomerField } from '@shop/sale/CustomerField';
import { SaleRow } from '@shop/sale/SaleRow';
import { useWords } from '../../i18n/useWords';
import { useCustomerMatches } from '../../state/views/customers';
import { useSearch } from '../useSearch';

/** @param {{ sale: import('./useSale').Sale }} props */
export function SaleCustomer({ sale: { form, chosen, phoneOwner } }) {
  const { query, onChange } = useSearch(form.values.customerSearch);
  return (
    <CustomerField
      form={form}
      chosen={chosen}
      search={{ ...useCustomerMatches(query), onChange }}
      phoneOwner={phoneOwner}
    />
  );
}

/** @param {{ sale: import('./useSale').Sale }} props */
export function SaleLines({ sale: { form, basket } }) {
  const { t } = useWords();
  const { items } = form.values;
  const error = form.errorAt('items');
  return (
    <Stack gap="xs">
      {items.map(({ product }) => (
        <SaleRow key={product.id} {...basket.rowOf(product)} />
      ))}
      {items.length === 0 && !error && (
        <Text size="small" color="muted">
          {t('sale.emptyBasket')}
        </Text>
      )}
      <FieldError error={error && (items.length === 0 ? t('sale.emptyBasket') : error)} />
    </Stack>
  );
}
