import { useEffect } from 'react';
import { NewOrderBanner } from '@shop/orders/NewOrderBanner';
import { OfflineBanner } from '@shop/OfflineBanner';
import { chime } from '../platform/chime';
import { arrivalDismissed } from '../state/arrivals';
import { useAppDispatch, useAppSelector, useOnline } from '../state/hooks';

const BANNER_MS = 8_000;

export function OfflineNotice() {
  const online = useOnline();
  const syncedAt = useAppSelector(({ connection }) => (connection.online ? null : connection.syncedAt));
  return online ? null : <OfflineBanner syncedAt={syncedAt} />;
}

/**
 * Rings, and shows the newest order over whichever screen is open.
 * @param {{ onOpen: (id: string) => void }} props
 */
export function ArrivalNotice({ onOpen }) {
  const dispatch = useAppDispatch();
  const order = useAppSelector((state) => state.arrivals.order);
  const dismiss = () => dispatch(arrivalDismissed());

  useEffect(() => {
    if (!order) return undefined;
    // A device that will not play a sound still shows the banner.
    chime().catch(() => {});
    const timer = setTimeout(() => dispatch(arrivalDismissed()), BANNER_MS);
    return () => clearTimeout(timer);
  }, [order, dispatch]);

  if (!order) return null;
  return (
    <NewOrderBanner
      order={order}
      onDismiss={dismiss}
      onOpen={() => {
        dismiss();
        onOpen(order.id);
      }}
    />
  );
}
