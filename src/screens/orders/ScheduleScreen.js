import { useState } from 'react';
import { EmptyState } from '@kit/EmptyState';
import { Notice } from '@kit/Notice';
import { Page } from '@kit/frame/Page';
import { Screen } from '@kit/frame/Screen';
import { useToast } from '@kit/overlays/Toast';
import { OrderLine } from '@shop/slots/OrderLine';
import { SlotPicker } from '@shop/slots/SlotPicker';
import { SlotVerdict } from '@shop/slots/SlotVerdict';
import { useSlotForm } from '@shop/slots/useSlotForm';
import { isOpen } from '../../../utils/orders/orderStatus.js';
import { slotIn } from '../../../utils/pairs.js';
import { slotText } from '../../i18n/slots';
import { useWords } from '../../i18n/useWords';
import { useSetSlotMutation } from '../../state/requests/ordersApi';
import { useWrite } from '../../state/useWrite';
import { useOrder } from '../../state/views/orders';
import { useStore } from '../../state/views/store';
import { BackHeader } from '../headers';
import { SaveFooter } from '../SaveFooter';
import { useLeaveGuard } from '../useLeaveGuard';
import { Waiting } from '../Waiting';

/** @import { Order, Store } from '../../../utils/types.js' */

/** @param {{ order: Order, store: Store }} props */
function Schedule({ order, store }) {
  const { id, number, slotStart, slotEnd } = order;
  const words = useWords();
  const { t } = words;
  const toast = useToast();
  const write = useWrite();
  const [setSlot] = useSetSlotMutation();
  const form = useSlotForm(store, slotIn(order), { booked: true });
  const open = isOpen(order);
  const { close } = useLeaveGuard({ dirty: open && (form.dirty || form.saving), saving: form.saving });
  const [opened] = useState(order);
  const changedMeanwhile = form.dirty && (opened.slotStart !== slotStart || opened.slotEnd !== slotEnd);
  const header = (
    <BackHeader title={t(order.fulfilment === 'pickup' ? 'slots.pickupTitle' : 'slots.title')} />
  );

  const save = () =>
    form.submit(async (slot) => {
      if (form.kept) return close();
      return write({
        about: t('slots.about', { order: t('order.title', { number }) }),
        subjectId: id,
        request: (idempotencyKey) => setSlot({ id, data: slot, idempotencyKey }),
        onSaved() {
          toast(t('slots.saved', { slot: slotText(words, slot, form.now) }));
          close();
        },
      });
    });

  if (!open) {
    return (
      <Screen header={header}>
        <Page banner={<OrderLine order={order} />}>
          <EmptyState icon="clock" tone="neutral" title={t('slots.tooLate')} hint={t('slots.tooLateHint')} />
        </Page>
      </Screen>
    );
  }

  return (
    <Screen
      form={form}
      header={header}
      footer={
        <>
          {changedMeanwhile && (
            <Notice tone="note" text={t('elsewhere.changed', { value: slotText(words, order, form.now) })} />
          )}
          <SlotVerdict form={form} />
          <SaveFooter
            label={t('slots.save')}
            failure={form.failure}
            saving={form.saving}
            disabled={!form.canSave}
            onSave={save}
          />
        </>
      }
    >
      <Page banner={<OrderLine order={order} />}>
        <SlotPicker form={form} />
      </Page>
    </Screen>
  );
}

/** @param {import('../routes').ScreenProps<'Schedule'>} props */
export function ScheduleScreen({ route }) {
  const { t } = useWords();
  const { order, ...forOrder } = useOrder(route.params.id);
  const { store, ...forStore } = useStore();
  if (order && store) return <Schedule order={order} store={store} />;
  const { failure, refetch } = order ? forStore : forOrder;
  return <Waiting title={t('slots.title')} failure={failure} onRetry={refetch} />;
}
