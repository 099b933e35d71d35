import partition from 'lodash/partition';
import { useState } from 'react';
import { Button } from '@kit/Button';
import { FullDialog } from '@kit/overlays/FullDialog';
import { Page } from '@kit/frame/Page';
import { useWide } from '@kit/frame/wide';
import { Row, Stack } from '@kit/Stack';
import { Text } from '@kit/Text';
import { OrderFailure } from '@shop/orders/OrderFailure';
import { OrderTotals, figuresOf } from '@shop/orders/OrderTotals';
import { OrderWarnings } from '@shop/orders/OrderWarnings';
import { Pending } from '@shop/Pending';
import { DestinationCard } from '@shop/sale/DestinationCard';
import { PaymentAndNote } from '@shop/sale/PaymentAndNote';
import { useWords } from '../../i18n/useWords';
import { useOnline } from '../../state/hooks';
import { useMapSetting } from '../../state/views/useMapSetting';
import { SaleCatalogue } from './SaleCatalogue';
import { SaleCustomer, SaleLines } from './SaleParts';
import { SaleScreen } from './SaleScreen';

/**
 * The customer first, then the place, and a total that follows both.
 * @param {import('./ManualOrderScreen').SaleProps} props
 */
export function DeliverySale({ sale, header, browsing, onAddProduct }) {
  const { t, format } = useWords();
  const online = useOnline();
  const setting = useMapSetting();
  const wide = useWide();
  const [picking, setPicking] = useState(false);
  const { form, quote, loading } = sale;
  const { terms } = loading;

  function stopPicking() {
    browsing.show('');
    setPicking(false);
  }

  const catalogue = (
    <SaleCatalogue
      basket={sale.basket}
      browsing={browsing}
      onAddProduct={() => {
        stopPicking();
        onAddProduct();
      }}
    />
  );

  if (!terms) {
    return (
      <SaleScreen header={header} catalogue={catalogue}>
        <Pending failure={loading.failure} onRetry={loading.refetch} />
      </SaleScreen>
    );
  }

  const figures = figuresOf(quote);
  // Each warning stands beside what mends it. A form that is still empty has earned none.
  const [short, unplaced] = partition(figures.warnings, (warning) => warning === 'below_minimum');
  const isBegun = form.values.address !== '' || form.values.place !== null;

  return (
    <SaleScreen
      catalogue={catalogue}
      form={form}
      header={header}
      footer={
        <>
          <OrderFailure {...sale.refusal} />
          <Button
            label={t('sale.saveAndAccept')}
            figure={format.money(quote.total)}
            busy={form.saving}
            disabled={!online}
            onPress={() => sale.save()}
          />
        </>
      }
    >
      <Page>
        <SaleCustomer sale={sale} />
        <DestinationCard form={form} store={terms.store} areas={terms.areas} setting={setting} />
        {isBegun && <OrderWarnings figures={{ ...figures, warnings: unplaced }} />}
        <Stack gap="xs">
          <Row spread>
            <Text role="heading" strong>
              {t('order.items')}
            </Text>
            {!wide && (
              <Button
                kind="secondary"
                small
                icon="grid"
                label={t('sale.addProducts')}
                onPress={() => setPicking(true)}
              />
            )}
          </Row>
          <SaleLines sale={sale} />
        </Stack>
        {quote.subtotal > 0 && <OrderWarnings figures={{ ...figures, warnings: short }} />}
        <OrderTotals figures={figures} paymentMethod={form.values.paymentMethod} />
        <PaymentAndNote form={form} />
      </Page>
      {picking && !wide && (
        <FullDialog
          title={t('order.items')}
          closeLabel={t('common.close')}
          onClose={stopPicking}
          footer={
            <Button label={t('common.done')} figure={format.money(quote.subtotal)} onPress={stopPicking} />
          }
        >
          {catalogue}
        </FullDialog>
      )}
    </SaleScreen>
  );
}
