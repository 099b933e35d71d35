// What every header of the owner's gains: the pill of waiting orders, and the banner of the latest news.
import { useIsFocused, useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row, Stack } from '@kit/Stack';
import { column, height, space, themed } from '@kit/theme';
import { MessageBanner } from '@shop/chat/MessageBanner';
import { OrderBanner } from '@shop/orders/OrderBanner';
import { WaitingPill } from '@shop/orders/WaitingPill';
import { TABS } from '../screens/routes';
import {
  bannerEnded,
  lookAtQueue,
  queueSummoned,
  selectAnnounced,
  selectWaitingCount,
} from '../state/arrivals';
import { messageBannerEnded } from '../state/chat/messageNews';
import { useAppDispatch, useAppSelector } from '../state/hooks';

/** @typedef {import('../screens/routes').ScreenProps<'Tabs'>['navigation']} Navigation */

/** For this long a tap was meant for what the banner has just covered, and goes through to it. */
const UNSEEN_MS = 500;

const useStyles = themed((colors) => ({
  under: { position: 'absolute', top: '100%', start: 0, end: 0 },
  within: StyleSheet.absoluteFill,
  line: { ...column, flexGrow: 1, paddingHorizontal: space.xs },
  afterBack: { paddingStart: height.touch + space.sm },
  cover: { paddingEnd: space.xs, backgroundColor: colors.header },
}));

/**
 * An order's detail holds nothing typed, so it is closed. Over anything else the queue opens with a way back.
 * @param {Navigation} navigation
 */
function openQueue(navigation) {
  const { routes } = (navigation.getParent() ?? navigation).getState();
  const beneath = routes.findLast(({ name }) => name !== 'OrderDetail')?.name;
  if (beneath === 'Tabs') navigation.navigate('Tabs', { screen: 'Orders', params: {} }, { pop: true });
  else navigation.navigate('Queue', undefined, { pop: beneath === 'Queue' });
}

/** @param {{ shown: boolean }} props */
function Pill({ shown }) {
  const dispatch = useAppDispatch();
  const navigation = /** @type {Navigation} */ (useNavigation());
  const count = useAppSelector((state) => (shown ? selectWaitingCount(state) : 0));
  function summon() {
    dispatch(lookAtQueue());
    dispatch(queueSummoned());
    openQueue(navigation);
  }
  return <WaitingPill count={count} onPress={summon} />;
}

/**
 * It floats, so that nothing moves for it.
 * @param {Omit<ReturnType<typeof useAnnouncement>, 'focused'> & { hasBack: boolean }} props
 */
function Banner({ order, arrival, within, hasBack }) {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const navigation = /** @type {Navigation} */ (useNavigation());
  const anyWaiting = useAppSelector((state) => selectWaitingCount(state) > 0) || order?.status === 'new';
  const [seen, setSeen] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSeen(true), UNSEEN_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <View pointerEvents="box-none" style={within ? styles.within : styles.under}>
      <Row even pointerEvents="box-none" style={[styles.line, hasBack && styles.afterBack]}>
        <Row grow gap="xs" pointerEvents={seen ? 'auto' : 'none'} style={within && styles.cover}>
          <Stack grow>
            {order && (
              <OrderBanner
                order={order}
                narrow={within}
                disabled={!seen}
                onOpen={() => navigation.navigate('OrderDetail', { id: order.id })}
                onDismiss={() => dispatch(bannerEnded(order.id))}
              />
            )}
            {arrival && (
              <MessageBanner
                {...arrival}
                disabled={!seen}
                onOpen={() => navigation.navigate('Chat', { id: arrival.customer.id })}
                onDismiss={() => dispatch(messageBannerEnded(arrival.message.id))}
              />
            )}
          </Stack>
          {within && anyWaiting && <Pill shown />}
        </Row>
      </Row>
    </View>
  );
}

/**
 * Only the screen in use announces. Under a tab's header lie its filters, and the banner hangs over them. Under any
 * other may lie a status, a total or the field being typed in, so there the banner lies within the header.
 * @param {boolean} hasBack
 */
function useAnnouncement(hasBack) {
  const { name } = useRoute();
  const focused = useIsFocused();
  const order = useAppSelector((state) => (focused ? selectAnnounced(state) : undefined));
  // An order's banner comes first.
  const arrival = useAppSelector((state) => (focused && !order ? state.messageNews.arrival : null));
  return { focused, order, arrival, within: hasBack || !(name in TABS) };
}

/** @type {import('@kit/frame/Header').HeaderSlots} */
export const WAITING_SLOTS = {
  Signal({ hasBack }) {
    const { focused, order, arrival, within } = useAnnouncement(hasBack);
    // A banner within the header has the pill beside it.
    return <Pill shown={focused && !((order || arrival) && within)} />;
  },

  Floating({ hasBack }) {
    const dispatch = useAppDispatch();
    const { name, params = {} } = useRoute();
    const { order, arrival, within } = useAnnouncement(hasBack);
    const isOnScreen = name === 'OrderDetail' && 'id' in params && params.id === order?.id;
    useEffect(() => {
      if (order && isOnScreen) dispatch(bannerEnded(order.id));
    }, [order, isOnScreen, dispatch]);
    if (isOnScreen || !(order || arrival)) return null;
    // One that leads elsewhere is another banner, which a tap on its way was not meant for.
    const key = arrival?.customer.id;
    return <Banner key={key} order={order} arrival={arrival} within={within} hasBack={hasBack} />;
  },
};
