import { StyleSheet, View } from 'react-native';
import { FieldError } from '@kit/Field';
import { Notice } from '@kit/Notice';
import { Page } from '@kit/Page';
import { space } from '@kit/theme';
import { CustomerCard } from '@shop/sale/CustomerCard';
import { SaleRow } from '@shop/sale/SaleRow';
import { TermsCard } from '@shop/sale/TermsCard';
import { useWords } from '../../i18n/useWords';
import { useCustomers } from '../../state/views';
import { useSearch } from '../useSearch';

// Rows bring their own margins, as in a list.
const styles = StyleSheet.create({ rows: { marginHorizontal: -space.lg, marginBottom: -space.sm } });

/**
 * The part of a manual order that holds its terms, its customer and its lines.
 * @param {object} props
 * @param {import('@shop/sale/CustomerCard').SaleForm} props.form
 * @param {import('./useBasket').Basket} props.basket
 * @param {import('../../../utils/types.js').Customer | undefined} props.phoneOwner
 */
export function SaleDetails({ form, basket, phoneOwner }) {
  const { t } = useWords();
  const { items, customerMode } = form.values;
  const { text, query, onChange } = useSearch();
  const { found, failure } = useCustomers(query, { skip: customerMode !== 'existing' });

  return (
    <Page>
      {items.length === 0 ? (
        <Notice tone="neutral" text={t('sale.emptyBasket')} />
      ) : (
        <View style={styles.rows}>
          {items.map(({ product }) => (
            <SaleRow key={product.id} {...basket.rowOf(product)} />
          ))}
          <FieldError error={form.errorAt('items')} />
        </View>
      )}
      <TermsCard form={form} />
      <CustomerCard form={form} search={{ text, onChange, found, failure }} phoneOwner={phoneOwner} />
    </Page>
  );
}
