import isEqual from 'lodash/isEqual';
import { useState } from 'react';
import { useConfirm } from '@kit/overlays/Confirm';
import { useToast } from '@kit/overlays/Toast';
import { WALK_IN, quoteSale, readSale, saleFor } from '../../../utils/forms/saleForm.js';
import { useForm } from '@shop/forms/useForm';
import { handOverQuestion } from '@shop/orders/handOverQuestion';
import { usePriceClock } from '@shop/products/usePriceClock';
import { useWords } from '../../i18n/useWords';
import { useCreateOrderMutation } from '../../state/requests/ordersApi';
import { useWrite } from '../../state/useWrite';
import { useCustomer } from '../../state/views/customers';
import { useTerms } from '../../state/views/store';
import { useLeaveGuard } from '../useLeaveGuard';
import { useBasket } from './useBasket';
import { usePhoneOwner } from './usePhoneOwner';
import { useShortages } from './useShortages';

/** After these refusals, the basket's prices or products are out of date. */
const STALE_BASKET = ['price_changed', 'not_found', 'invalid', 'insufficient_stock'];

/**
 * A manual order being entered: its form, what it comes to, and the way to save it.
 * @param {import('../../../utils/types.js').CustomerRecord} [customer] Whom it starts with.
 */
export function useSale(customer) {
  const words = useWords();
  const { t, format } = words;
  const confirm = useConfirm();
  const toast = useToast();
  const [createOrder] = useCreateOrderMutation();
  const loading = useTerms();
  // A counter sale needs neither, and does not wait for them.
  const { areas = [], promotions = [] } = loading.terms ?? {};

  const [start] = useState(customer ? saleFor(customer) : WALK_IN);
  const form = useForm(start, (values) => readSale(values, areas));
  const { items, fulfilment, paymentMethod, chosenCustomer } = form.values;
  const chosen = useCustomer(chosenCustomer?.id).customer ?? chosenCustomer;
  const basket = useBasket(form);
  const phoneOwner = usePhoneOwner(form.values);
  // Looking at the other kind of sale is no change worth a question.
  const leave = useLeaveGuard({ ...form, dirty: !isEqual(form.values, { ...start, fulfilment }) });
  const write = useWrite((id) => id && leave.replace('OrderDetail', { id }));
  const at = usePriceClock([...items.flatMap(({ product }) => product.discounts), ...promotions]);
  const quote = quoteSale(form.values, { areas, promotions, at });
  const allowOutside = quote.warnings.includes('outside_area');

  /** @param {import('../../../utils/types.js').Customer} known */
  const agreesTo = ({ name }) =>
    confirm({
      title: t('sale.phoneKnownTitle'),
      message: t('sale.phoneKnown', { name }),
      yes: t('sale.phoneKnownYes'),
      no: t('sale.phoneKnownNo'),
    });

  const agreesToNoFee = () =>
    confirm({
      title: t('sale.outsideTitle'),
      message: t('order.warningDetails.outside_area'),
      yes: t('sale.outsideYes'),
      no: t('common.back'),
    });

  /** @param {import('../../../utils/schemas.js').OrderInput} order @param {() => void} showFields */
  async function send(order, showFields) {
    const { total } = quote;
    const { owner, failure: cause } = await phoneOwner.check();
    if (cause) return /** @type {const} */ ({ code: 'not_saved', details: { cause } });
    if (owner && !(await agreesTo(owner))) return showFields();
    if (allowOutside && !(await agreesToNoFee())) return undefined;
    if (order.handOver && !(await confirm(handOverQuestion(words, total, paymentMethod)))) return undefined;

    const failure = await write({
      about: t('sale.about', { total: format.money(total) }),
      request: (idempotencyKey) =>
        createOrder({ data: { ...order, allowOutside, expectedTotal: total }, idempotencyKey }),
      onSaved(saved) {
        const figures = { number: saved.number, total: format.money(saved.total) };
        toast(t(order.handOver ? 'sale.handedOver' : 'sale.saved', figures));
        leave.close();
      },
    });
    if (failure && STALE_BASKET.includes(failure.code)) await basket.refetch();
    return failure;
  }

  return {
    form,
    basket,
    quote,
    loading,
    /** The chosen customer, with any correction made since. */
    chosen,
    phoneOwner: phoneOwner.known,
    refusal: useShortages(form.failure),

    /** @param {{ handOver?: boolean, showFields?: () => void }} [how] `showFields` is called where one needs mending. */
    save: ({ handOver, showFields = () => {} } = {}) =>
      form.submit((order) => send({ ...order, handOver }, showFields), showFields),
  };
}

/** @typedef {ReturnType<typeof useSale>} Sale */
