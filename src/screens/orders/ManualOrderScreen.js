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
import { useWrite } from '../../state/useWrite';
import { BackHeader } from '../headers';
import { useLeaveGuard } from '../useLeaveGuard';
import { SaleCatalogue } from './SaleCatalogue';
import { SaleDetails } from './SaleDetails';
import { useBasket } from './useBasket';
import { usePhoneOwner } from './usePhoneOwner';
import { useShortages } from './useShortages';

/** After these refusals, the basket's prices or products are out of date. */
const STALE_BASKET = ['price_changed', 'not_found', 'invalid', 'insufficient_stock'];

/** @param {import('../routes').ScreenProps<'ManualOrder'>} props */
export function ManualOrderScreen({ navigation }) {
  const words = useWords();
  const { t, format } = words;
  const confirm = useConfirm();
  const toast = useToast();
  const online = useOnline();
  const [createOrder] = useCreateOrderMutation();
  const [part, setPart] = useState(/** @type {'catalogue' | 'details'} */ ('catalogue'));
  const [handingOver, setHandingOver] = useState(false);

  const form = useForm(WALK_IN, readSale);
  const basket = useBasket(form);
  const phoneOwner = usePhoneOwner(form.values);
  const refusal = useShortages(form.failure);
  const leave = useLeaveGuard(form);
  const write = useWrite((id) => id && leave.replace('OrderDetail', { id }));
  const { items, paymentMethod } = form.values;
  const total = basketTotal(items, usePriceClock(items.flatMap(({ product }) => product.discounts)));

  /** @param {import('../../../utils/types.js').Customer} known */
  const agreesTo = ({ name }) =>
    confirm({
      title: t('sale.phoneKnownTitle'),
      message: t('sale.phoneKnown', { name }),
      yes: t('sale.phoneKnownYes'),
      no: t('sale.phoneKnownNo'),
    });

  /** @param {import('../../../utils/schemas.js').OrderInput} order */
  async function save(order) {
    const { owner, failure: cause } = await phoneOwner.check();
    if (cause) return /** @type {const} */ ({ code: 'not_saved', details: { cause } });
    if (owner && !(await agreesTo(owner))) return setPart('details');
    if (order.handOver && !(await confirm(handOverQuestion(words, total, paymentMethod)))) return undefined;

    const failure = await write({
      about: t('sale.about', { total: format.money(total) }),
      request: (idempotencyKey) => createOrder({ data: { ...order, expectedTotal: total }, idempotencyKey }),
      onSaved(saved) {
        const figures = { number: saved.number, total: format.money(saved.total) };
        toast(t(order.handOver ? 'sale.handedOver' : 'sale.saved', figures));
        leave.close();
      },
    });
    if (failure && STALE_BASKET.includes(failure.code)) await basket.refetch();
    return failure;
  }

  /** @param {boolean} handOver */
  const button = (handOver) => ({
    busy: form.saving && handingOver === handOver,
    disabled: !online || items.length === 0,
    onPress() {
      setHandingOver(handOver);
      form.submit(
        (order) => save({ ...order, handOver }),
        () => setPart('details'),
      );
    },
  });

  return (
    <Screen
      form={form}
      header={<BackHeader title={t('sale.title')} />}
      footer={
        <>
          <OrderFailure {...refusal} />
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
        <SaleDetails form={form} basket={basket} phoneOwner={phoneOwner.known} />
      )}
    </Screen>
  );
}
