import { useState } from 'react';
import { Button } from '@kit/Button';
import { Page } from '@kit/frame/Page';
import { Screen } from '@kit/frame/Screen';
import { Row } from '@kit/Stack';
import { OrderFailure } from '@shop/orders/OrderFailure';
import { BasketBar } from '@shop/sale/BasketBar';
import { PaymentAndNote } from '@shop/sale/PaymentAndNote';
import { useWords } from '../../i18n/useWords';
import { useOnline } from '../../state/hooks';
import { SaleCatalogue } from './SaleCatalogue';
import { SaleCustomer, SaleLines } from './SaleParts';

/** The tiles first, with the basket behind them. @param {import('./ManualOrderScreen').SaleProps} props */
export function CounterSale({ sale, header, onAddProduct }) {
  const { t } = useWords();
  const online = useOnline();
  const [basketOpen, setBasketOpen] = useState(false);
  const [handingOver, setHandingOver] = useState(false);
  const { form } = sale;
  const lines = form.values.items.length;

  /** @param {boolean} handOver */
  const button = (handOver) => ({
    busy: form.saving && handingOver === handOver,
    disabled: !online || lines === 0,
    onPress() {
      setHandingOver(handOver);
      sale.save({ handOver, showFields: () => setBasketOpen(true) });
    },
  });

  return (
    <Screen
      form={form}
      header={header}
      footer={
        <>
          <OrderFailure {...sale.refusal} />
          <BasketBar
            lines={lines}
            total={sale.quote.total}
            open={basketOpen}
            onToggle={() => setBasketOpen(!basketOpen)}
          />
          <Row wrap even>
            <Button grow kind="secondary" label={t('common.save')} {...button(false)} />
            <Button grow label={t('sale.saveAndHandOver')} {...button(true)} />
          </Row>
        </>
      }
    >
      {basketOpen ? (
        <Page>
          <SaleLines sale={sale} />
          <SaleCustomer sale={sale} />
          <PaymentAndNote form={form} />
        </Page>
      ) : (
        <SaleCatalogue basket={sale.basket} onAddProduct={onAddProduct} />
      )}
    </Screen>
  );
}
