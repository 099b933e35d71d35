import { useCallback, useEffect, useSyncExternalStore } from 'react';
import { useToast } from '@kit/overlays/Toast';
import { NewOrderBanner } from '@shop/orders/NewOrderBanner';
import { OfflineBanner } from '@shop/OfflineBanner';
import { OutcomeBanner } from '@shop/OutcomeBanner';
import { useWords } from '../i18n/useWords';
import { chime } from '../platform/chime';
import { arrivalDismissed } from '../state/arrivals';
import { useAppDispatch, useAppSelector } from '../state/hooks';
import { writeForgotten } from '../state/writes';

const BANNER_MS = 8_000;

export function LinkNotice() {
  const trouble = useAppSelector(({ connection: { online, failing } }) =>
    online ? failing && 'failing' : 'offline',
  );
  const syncedAt = useAppSelector(({ connection }) => (connection.online ? null : connection.syncedAt));
  return trouble && <OfflineBanner trouble={trouble} syncedAt={syncedAt} />;
}

/** @param {{ write: import('../state/writes').Write }} props */
function OutcomeNotice({ write: { key, about, outcome, doubted, refusal, left } }) {
  const { t } = useWords();
  const toast = useToast();
  const dispatch = useAppDispatch();
  // Nobody has been left wondering about this one, so a brief word will do.
  const isBrief = outcome === 'saved' && !doubted;

  useEffect(() => {
    if (!isBrief) return;
    toast(`${t('outcome.saved')} ${about}`);
    dispatch(writeForgotten(key));
  }, [isBrief, key, about, t, toast, dispatch]);

  // A screen that is still open shows its own failure.
  if (outcome === 'sending' || isBrief || (outcome === 'unsaved' && !left)) return null;
  return (
    <OutcomeBanner
      outcome={outcome}
      about={about}
      refusal={refusal}
      onDismiss={() => dispatch(writeForgotten(key))}
    />
  );
}

/** Tells what became of each change that its own screen cannot tell. */
export function OutcomeNotices() {
  const writes = useAppSelector((state) => state.writes);
  return Object.values(writes).map((write) => <OutcomeNotice key={write.key} write={write} />);
}

/**
 * Rings, and shows the newest order over whichever screen is open.
 * @param {{ navigation: import('@react-navigation/native').NavigationContainerRef<import('../screens/routes').Routes> }} props
 */
export function ArrivalNotice({ navigation }) {
  const dispatch = useAppDispatch();
  const order = useAppSelector((state) => state.arrivals.order);
  const dismiss = () => dispatch(arrivalDismissed());
  const overTabs = useSyncExternalStore(
    useCallback((onChange) => navigation.addListener('state', onChange), [navigation]),
    () => navigation.isReady() && navigation.getRootState()?.index !== 0,
  );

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
      besideBack={overTabs}
      onDismiss={dismiss}
      onOpen={() => {
        dismiss();
        navigation.navigate('OrderDetail', { id: order.id });
      }}
    />
  );
}
