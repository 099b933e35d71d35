import { View } from 'react-native';
import { IconButton } from '@kit/Button';
import { Icon } from '@kit/Icon';
import { Row, Stack } from '@kit/Stack';
import { Tap } from '@kit/Tap';
import { Text } from '@kit/Text';
import { column, height, radius, space, themed } from '@kit/theme';
import { useWords } from '../../i18n/useWords';

const useStyles = themed((colors) => ({
  // It floats, so that nothing moves under a thumb that is on its way.
  layer: { position: 'absolute', top: 0, start: 0, end: 0, pointerEvents: 'box-none' },
  margin: { ...column, paddingHorizontal: space.xs, pointerEvents: 'box-none' },
  // Over a tab it lies under the header, to leave its "+" free. Elsewhere it lies on the title.
  underHeader: { marginTop: height.header },
  besideBack: { paddingTop: space.xs, paddingStart: height.touch + space.sm },
  banner: {
    backgroundColor: colors.waitingGround,
    borderRadius: radius.card,
    boxShadow: '0 2px 8px rgba(0, 0, 0, 0.3)',
  },
  open: { flex: 1, paddingStart: space.md },
}));

/**
 * @param {{ order: import('../../../utils/types.js').Order, besideBack: boolean, onOpen: () => void, onDismiss: () => void }} props
 */
export function NewOrderBanner({ order, besideBack, onOpen, onDismiss }) {
  const { t, format } = useWords();
  const styles = useStyles();
  return (
    <View style={styles.layer}>
      <View style={[styles.margin, besideBack ? styles.besideBack : styles.underHeader]}>
        <Row role="alert" aria-live="assertive" style={styles.banner}>
          <Tap onPress={onOpen} style={styles.open}>
            <Row gap="md">
              <Icon name="bell" size={20} color="waiting" />
              <Stack grow>
                <Text size="small" strong color="waiting">
                  {t('orders.arrived', { number: order.number })}
                </Text>
                <Row>
                  <Text size="caption" strong color="waiting" flex="fixed">
                    {format.money(order.total)}
                  </Text>
                  <Text size="caption" color="waiting" typed numberOfLines={1}>
                    {order.customer?.name}
                  </Text>
                </Row>
              </Stack>
            </Row>
          </Tap>
          <IconButton icon="x" color="waiting" label={t('common.dismiss')} onPress={onDismiss} />
        </Row>
      </View>
    </View>
  );
}
