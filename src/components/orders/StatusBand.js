import { StyleSheet, View } from 'react-native';
import { Row } from '@kit/Stack';
import { StarShape } from '@kit/Star';
import { Text } from '@kit/Text';
import { column, radius, space, useColors } from '@kit/theme';
import { OPEN_STATUSES } from '../../../utils/orderStatus.js';
import { useWords } from '../../i18n/useWords';
import { serverNow } from '../../platform/clock';
import { STATUS_TONES } from './StatusBadge';

/** @type {readonly import('../../../utils/types.js').OrderStatus[]} */
const STAGES = [...OPEN_STATUSES, 'delivered'];

const styles = StyleSheet.create({
  band: { ...column, paddingHorizontal: space.md, paddingVertical: 6 },
  words: { flex: 1 },
  stages: { flexDirection: 'row', gap: 3 },
  stage: { width: 10, height: 5, borderRadius: radius.round },
});

/**
 * Where an order stands, and when it came.
 * @param {{ order: import('../../../utils/types.js').Order }} props
 */
export function StatusBand({ order: { status, source, createdAt } }) {
  const { t, format } = useWords();
  const colors = useColors();
  const tone = STATUS_TONES[status];
  const reached = STAGES.indexOf(status);
  return (
    <View style={{ backgroundColor: colors[`${tone}Ground`] }}>
      <Row style={styles.band}>
        <StarShape size={14} color={tone} />
        <Row wrap style={styles.words}>
          <Text size="small" strong color={tone} aria-live="polite">
            {t(`status.${status}`)}
          </Text>
          <Text size="caption" color={tone}>
            {t(`order.source.${source}`)} · {format.when(createdAt, serverNow())}
          </Text>
        </Row>
        {reached >= 0 && (
          <View style={styles.stages}>
            {STAGES.map((stage, index) => (
              <View
                key={stage}
                style={[styles.stage, { backgroundColor: colors[index <= reached ? tone : 'card'] }]}
              />
            ))}
          </View>
        )}
      </Row>
    </View>
  );
}
