import { Choice } from '@kit/fields/Choice';
import { FormStateProvider } from '@kit/FormState';
import { FULFILMENTS } from '../../../utils/choices.js';
import { useWords } from '../../i18n/useWords';
import { useCustomer } from '../../state/views/customers';
import { BackHeader } from '../headers';
import { useLastCopy } from '../useEditor';
import { Waiting } from '../Waiting';
import { CounterSale } from './CounterSale';
import { DeliverySale } from './DeliverySale';
import { useBrowsing } from './SaleCatalogue';
import { useSale } from './useSale';

/**
 * @typedef {object} SaleProps
 * @property {import('./useSale').Sale} sale
 * @property {import('react').ReactNode} header
 * @property {ReturnType<typeof useBrowsing>} browsing
 * @property {() => void} onAddProduct
 */

/**
 * One basket, sold at the counter or delivered.
 * @param {{ customer: import('../../../utils/types.js').CustomerRecord | undefined } & import('../routes').TabProps} props
 */
function ManualOrder({ customer, navigation }) {
  const { t } = useWords();
  const sale = useSale(customer);
  const browsing = useBrowsing();
  const { form } = sale;
  const { fulfilment } = form.values;
  const Path = fulfilment === 'delivery' ? DeliverySale : CounterSale;

  const header = (
    <BackHeader>
      <FormStateProvider form={form}>
        <Choice
          onHeader
          label={t('sale.title')}
          value={fulfilment}
          options={FULFILMENTS.map((value) => ({ value, label: t(`sale.paths.${value}`) }))}
          // An attempt to save one kind of sale marks no field of the other.
          onChange={(chosen) => form.reset({ ...form.values, fulfilment: chosen })}
        />
      </FormStateProvider>
    </BackHeader>
  );
  return (
    <Path
      sale={sale}
      header={header}
      browsing={browsing}
      onAddProduct={() => navigation.navigate('ProductEdit')}
    />
  );
}

/** @param {import('../routes').ScreenProps<'ManualOrder'>} props */
export function ManualOrderScreen({ route: { params }, navigation }) {
  const { t } = useWords();
  const { record, failure, refetch } = useCustomer(params?.id);
  const customer = useLastCopy(record);
  if (params?.id && !customer) return <Waiting title={t('sale.title')} failure={failure} onRetry={refetch} />;
  return <ManualOrder customer={customer} navigation={navigation} />;
}
