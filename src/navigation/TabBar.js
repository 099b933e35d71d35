import { View } from 'react-native';
import { Icon } from '@kit/Icon';
import { Tap } from '@kit/Tap';
import { Text } from '@kit/Text';
import { column, height, radius, space, themed } from '@kit/theme';
import { useWords } from '../i18n/useWords';
import { TABS } from '../screens/routes';
import { AS_KEPT } from '../state/requests/api';
import { useNewOrdersQuery } from '../state/requests/ordersApi';

const useStyles = themed((colors) => ({
  bar: { backgroundColor: colors.card, borderTopWidth: 1, borderColor: colors.line },
  tabs: { ...column, flexDirection: 'row' },
  tab: { flex: 1, minHeight: height.tabs, alignItems: 'center', paddingVertical: space.xs },
  pill: { paddingHorizontal: space.lg, paddingVertical: space.xs, borderRadius: radius.round },
  current: { backgroundColor: colors.successGround },
  count: {
    position: 'absolute',
    top: 2,
    start: '50%',
    marginStart: space.sm,
    minWidth: 22,
    paddingHorizontal: 6,
    borderRadius: radius.round,
    backgroundColor: colors.waitingGround,
  },
}));

/** @param {import('@react-navigation/bottom-tabs').BottomTabBarProps} props */
export function TabBar({ state, navigation, insets }) {
  const { t } = useWords();
  const styles = useStyles();
  const newCount = useNewOrdersQuery(undefined, AS_KEPT).data?.newCount ?? 0;

  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {state.routes.map(({ key, name }, index) => {
          const { icon, title } = TABS[/** @type {keyof typeof TABS} */ (name)];
          const current = index === state.index;
          const waiting = name === 'Orders' && newCount > 0;
          return (
            <Tap
              key={key}
              role="tab"
              aria-selected={current}
              onPress={() => navigation.navigate(name, undefined, { merge: true })}
              style={styles.tab}
            >
              <View style={[styles.pill, current && styles.current]}>
                <Icon name={icon} size={20} color={current ? 'success' : 'muted'} />
              </View>
              <Text size="caption" center strong={current} color={current ? 'success' : 'muted'}>
                {t(title)}
              </Text>
              {waiting && (
                <View role="img" aria-label={t('orders.waiting', { count: newCount })} style={styles.count}>
                  <Text size="caption" strong center color="waiting" flex="fixed">
                    {newCount}
                  </Text>
                </View>
              )}
            </Tap>
          );
        })}
      </View>
    </View>
  );
}
