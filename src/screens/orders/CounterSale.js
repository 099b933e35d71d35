import { useState } from 'react';
import { Button } from '@kit/Button';
import { Page } from '@kit/frame/Page';
import { useWide } from '@kit/frame/wide';
import { Row } from '@kit/Stack';
import { Text } from '@kit/Text';
import { OrderFailure } from '@shop/orders/OrderFailure';
import { BasketBar, BasketTotal } from '@shop/sale/BasketBar';
import { PaymentAndNote } from '@shop/sale/PaymentAndNote';
import { useWords } from '../../i18n/useWords';
import { useOnline } from '../../state/hooks';
import { SaleCatalogue } from './SaleCatalogue';
import { SaleCustomer, SaleLines } from './SaleParts';
import { SaleScreen } from './SaleScreen';

/** The tiles first, with the basket behind them or beside them. @param {import('./ManualOrderScreen').SaleProps} props */
export function CounterSale({ sale, header, browsing, onAddProduct }) {
  const { t } = useWords();
  const online = useOnline();
  const wide = useWide();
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

  function toggleBasket() {
    browsing.show('');
    setBasketOpen(!basketOpen);
  }

  const catalogue = <SaleCatalogue basket={sale.basket} browsing={browsing} onAddProduct={onAddProduct} />;
  const { total } = sale.quote;
  return (
    <SaleScreen
      form={form}
      header={header}
      catalogue={catalogue}
      footer={
        <>
          <OrderFailure {...sale.refusal} />
          {sale.chosen && !wide && !basketOpen && (
            <Text size="small" strong numberOfLines={1}>
              {t('sale.for', { name: sale.chosen.name })}
            </Text>
          )}
          {wide ? (
            <BasketTotal total={total} />
          ) : (
            <BasketBar lines={lines} total={total} open={basketOpen} onToggle={toggleBasket} />
          )}
          <Row wrap even>
            <Button grow kind="secondary" label={t('common.save')} {...button(false)} />
            <Button grow label={t('sale.saveAndHandOver')} {...button(true)} />
          </Row>
        </>
      }
    >
      {wide || basketOpen ? (
        <Page>
          {wide && (
            <Text role="heading" size="title" strong>
              {t('sale.basket', { lines })}
            </Text>
          )}
          <SaleLines sale={sale} />
          <SaleCustomer sale={sale} />
          <PaymentAndNote form={form} />
        </Page>
      ) : (
        catalogue
      )}
    </SaleScreen>
  );
}
