import { View } from 'react-native';
import { Text } from '@kit/Text';
import { radius, space, themed } from '@kit/theme';
import { useWords } from '../i18n/useWords';
import { AS_KEPT } from '../state/requests/api';
import { useNewOrdersQuery } from '../state/requests/ordersApi';

const useStyles = themed((colors) => ({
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

/** How much is waiting under a tab, at the corner of its icon. @param {{ tab: string }} props */
export function TabBadge({ tab }) {
  const { t } = useWords();
  const styles = useStyles();
  const newCount = useNewOrdersQuery(undefined, AS_KEPT).data?.newCount ?? 0;
  if (tab !== 'Orders' || newCount === 0) return null;
  return (
    <View role="img" aria-label={t('orders.waiting', { count: newCount })} style={styles.count}>
      <Text size="caption" strong center color="waiting" flex="fixed">
        {newCount}
      </Text>
    </View>
  );
}
