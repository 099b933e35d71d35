import { Card } from '@kit/Card';
import { FieldError } from '@kit/fields/Field';
import { Notice } from '@kit/Notice';
import { Page } from '@kit/frame/Page';
import { Screen } from '@kit/frame/Screen';
import { Text } from '@kit/Text';
import { useToast } from '@kit/overlays/Toast';
import { placeFields, stillServed } from '../../../utils/forms/destination.js';
import { canBeGivenPlace } from '../../../utils/orders/orderStatus.js';
import { pinIn } from '../../../utils/pairs.js';
import { quoteDelivery } from '../../../utils/quote.js';
import { useForm } from '@shop/forms/useForm';
import { OrderTotals, figuresOf } from '@shop/orders/OrderTotals';
import { OrderWarnings } from '@shop/orders/OrderWarnings';
import { PlaceChoice } from '@shop/orders/PlaceChoice';
import { useWords } from '../../i18n/useWords';
import { useChangeOrderMutation } from '../../state/requests/ordersApi';
import { useMapSetting } from '../../state/views/useMapSetting';
import { useWrite } from '../../state/useWrite';
import { useOrder } from '../../state/views/orders';
import { useTerms } from '../../state/views/store';
import { BackHeader } from '../headers';
import { SaveFooter } from '../SaveFooter';
import { useLeaveGuard } from '../useLeaveGuard';
import { Waiting } from '../Waiting';

/** @import { Place } from '../../../utils/forms/destination.js' */

/** @param {{ order: import('../../../utils/types.js').Order, terms: import('../../state/views/store').Terms }} props */
function OrderPlace({ order, terms: { areas, promotions } }) {
  const { t } = useWords();
  const toast = useToast();
  const setting = useMapSetting();
  const write = useWrite();
  const [changeOrder] = useChangeOrderMutation();
  const pin = pinIn(order);

  const form = useForm(
    /** @type {{ areaId?: string, pin?: Place['pin'] }} */ (pin ? { pin } : {}),
    (values) => {
      const place = stillServed(values, areas);
      return place.pin || place.areaId
        ? { value: placeFields(place) }
        : { errors: [{ field: 'areaId', code: 'required' }] };
    },
  );
  const { close } = useLeaveGuard(form);
  const place = stillServed(form.values, areas);
  // The promotion is that of the time when the order was placed.
  const quote = quoteDelivery({
    lines: order.items,
    at: Date.parse(order.createdAt),
    delivery: place,
    areas,
    promotions,
  });
  const settled = !canBeGivenPlace(order) && !form.saving;

  const save = () =>
    form.submit((fields) =>
      write({
        about: `${t('order.title', { number: order.number })} · ${t('place.title')}`,
        subjectId: order.id,
        request: (idempotencyKey) =>
          changeOrder({ id: order.id, data: { ...fields, expectedTotal: quote.total }, idempotencyKey }),
        onSaved() {
          toast(t('place.saved'));
          close();
        },
      }),
    );

  return (
    <Screen
      form={form}
      header={<BackHeader title={t('place.title')} />}
      footer={
        settled ? (
          <Notice tone="neutral" text={t('place.settled')} />
        ) : (
          <SaveFooter failure={form.failure} saving={form.saving} onSave={save} />
        )
      }
    >
      <Page>
        <Text strong typed selectable>
          {order.address}
        </Text>
        <Card flush>
          <PlaceChoice
            setting={setting}
            areas={areas}
            place={place}
            onChange={(chosen) => form.update(() => chosen)}
          />
        </Card>
        <FieldError error={form.errorAt('areaId') && t('place.needed')} />
        <OrderWarnings figures={settled ? order : figuresOf(quote)} />
        <OrderTotals figures={settled ? order : figuresOf(quote)} paymentMethod={order.paymentMethod} />
      </Page>
    </Screen>
  );
}

/** Gives a place, and so a fee, to a delivery that has no area. @param {import('../routes').ScreenProps<'OrderPlace'>} props */
export function OrderPlaceScreen({ route }) {
  const { t } = useWords();
  const { order, ...loadingOrder } = useOrder(route.params.id);
  const { terms, ...loadingTerms } = useTerms();
  if (order && terms) return <OrderPlace order={order} terms={terms} />;
  const { failure, refetch } = order ? loadingTerms : loadingOrder;
  return <Waiting title={t('place.title')} failure={failure} onRetry={refetch} />;
}
