import { StyleSheet } from 'react-native';
import { Row } from '@kit/Stack';
import { Text } from '@kit/Text';
import { listedStatus } from '../../../utils/orders/orderStatus.js';
import { statusText } from '../../i18n/status';
import { useWords } from '../../i18n/useWords';
import { StageBand } from '../orders/StageBand';
import { STATUS_TONES } from '../orders/StatusBadge';

/** @import { Delivery } from '../../../utils/types.js' */

const styles = StyleSheet.create({
  band: { minHeight: 28 },
  origin: { flex: 1, minWidth: 0, justifyContent: 'flex-end' },
});

/**
 * Where a delivery stands, and whose it is.
 * @param {object} props
 * @param {Pick<Delivery, 'status' | 'broughtBack'> | undefined} props.standing Nothing for one that was taken away.
 * @param {string} props.storeName
 * @param {number} [props.number]
 */
export function DeliveryBand({ standing, storeName, number }) {
  const words = useWords();
  const { t } = words;
  const tone = standing ? STATUS_TONES[listedStatus(standing)] : 'neutral';
  return (
    <StageBand tone={tone} style={styles.band}>
      <Text size="small" strong color={tone}>
        {standing ? statusText(words, standing) : t('deliveries.takenAway')}
      </Text>
      <Row gap="xs" style={styles.origin}>
        <Text size="caption" color={tone} typed numberOfLines={1}>
          {storeName}
        </Text>
        {number !== undefined && (
          <Text size="caption" color={tone} flex="fixed">
            · {t('order.number', { number })}
          </Text>
        )}
      </Row>
    </StageBand>
  );
}
