import { useState } from 'react';
import { Button } from '@kit/Button';
import { useConfirm } from '@kit/Confirm';
import { Screen } from '@kit/Screen';
import { Row } from '@kit/Stack';
import { Tabs } from '@kit/Tabs';
import { useToast } from '@kit/Toast';
import { WALK_IN, basketTotal, readSale } from '../../../utils/forms/saleForm.js';
import { useForm } from '@shop/forms/useForm';
import { handOverQuestion } from '@shop/orders/handOverQuestion';
import { OrderFailure } from '@shop/orders/OrderFailure';
import { usePriceClock } from '@shop/products/usePriceClock';
import { SaleSummary } from '@shop/sale/SaleSummary';
import { useWords } from '../../i18n/useWords';
import { useOnline } from '../../state/hooks';
import { useCreateOrderMutation } from '../../state/ordersApi';
import { BackHeader } from '../headers';
import { useCreate } from '../useCreate';
import { useLeaveGuard } from '../useLeaveGuard';
import { SaleCatalogue } from './SaleCatalogue';
import { SaleDetails } from './SaleDetails';
import { useBasket } from './useBasket';

/** After these refusals, the basket's prices or products are out of date. */
const STALE_BASKET = ['price_changed', 'not_found', 'invalid', 'insufficient_stock'];

/** @param {import('../routes').ScreenProps<'ManualOrder'>} props */
export function ManualOrderScreen({ navigation }) {
  const words = useWords();
  const { t, format } = words;
  const confirm = useConfirm();
  const toast = useToast();
  const online = useOnline();
  const create = useCreate();
  const [createOrder] = useCreateOrderMutation();
  const [part, setPart] = useState(/** @type {'catalogue' | 'details'} */ ('catalogue'));
  const [handingOver, setHandingOver] = useState(false);

  const form = useForm(WALK_IN, readSale);
  const basket = useBasket(form);
  const release = useLeaveGuard(form.dirty);
  const { items, paymentMethod } = form.values;
  const total = basketTotal(items, usePriceClock(items.flatMap(({ product }) => product.discounts)));

  /** @param {import('../../../utils/schemas.js').OrderInput} order */
  async function save(order) {
    if (order.handOver && !(await confirm(handOverQuestion(words, total, paymentMethod)))) return undefined;
    const data = { ...order, expectedTotal: total };
    const failure = await create((idempotencyKey) => createOrder({ data, idempotencyKey }), {
      onCreated(created) {
        toast(
          t(order.handOver ? 'sale.handedOver' : 'sale.saved', {
            number: created.number,
            total: format.money(created.total),
          }),
        );
        release();
        navigation.goBack();
      },
      onAlreadySaved(id) {
        release();
        navigation.replace('OrderDetail', { id });
      },
    });
    if (failure && STALE_BASKET.includes(failure.code)) await basket.refetch();
    return failure;
  }

  /** @param {string} id */
  function adjustStock(id) {
    form.forgetRefusal();
    navigation.navigate('StockAdjust', { id });
  }

  /** @param {boolean} handOver */
  const button = (handOver) => ({
    busy: form.saving && handingOver === handOver,
    disabled: !online || items.length === 0,
    onPress() {
      if (!form.saving) setHandingOver(handOver);
      form.submit(
        (order) => save({ ...order, handOver }),
        () => setPart('details'),
      );
    },
  });

  return (
    <Screen
      header={<BackHeader title={t('sale.title')} />}
      footer={
        <>
          <OrderFailure failure={form.failure} onAdjust={adjustStock} />
          <SaleSummary sale={form.values} total={total} onEdit={() => setPart('details')} />
          <Row wrap even>
            <Button grow kind="secondary" label={t('common.save')} {...button(false)} />
            <Button grow label={t('sale.saveAndHandOver')} {...button(true)} />
          </Row>
        </>
      }
    >
      <Tabs
        value={part}
        onChange={setPart}
        options={[
          { value: 'catalogue', label: t('products.title') },
          { value: 'details', label: t('sale.basket', { lines: items.length }) },
        ]}
      />
      {part === 'catalogue' ? (
        <SaleCatalogue basket={basket} onAddProduct={() => navigation.navigate('ProductEdit')} />
      ) : (
        <SaleDetails form={form} basket={basket} />
      )}
    </Screen>
  );
}
