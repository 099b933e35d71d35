import { View } from 'react-native';
import { Icon } from '@kit/Icon';
import { Row } from '@kit/Stack';
import { Tap } from '@kit/Tap';
import { Text } from '@kit/Text';
import { column, height, space, themed } from '@kit/theme';
import { useWords } from '../../i18n/useWords';

const useStyles = themed((colors) => ({
  strip: { backgroundColor: colors.headerWell },
  line: { ...column, minHeight: height.touch, paddingStart: space.lg, paddingEnd: space.md },
  cash: { flex: 1 },
  amount: { flex: 1, justifyContent: 'flex-end', rowGap: 0 },
}));

/**
 * What is left to deliver, and the cash in the courier's pocket. Each is left out until it is known.
 * @param {{ count: number | undefined, cashHeld: number | undefined, onCash: () => void }} props
 */
export function RoundStrip({ count, cashHeld, onCash }) {
  const { t, format } = useWords();
  const styles = useStyles();
  return (
    <View style={styles.strip}>
      <Row style={styles.line}>
        {count !== undefined && (
          <Text size="small" strong color="onHeader" flex="fixed">
            {t('round.toDeliver', { left: format.whole(count) })}
          </Text>
        )}
        {cashHeld !== undefined && (
          <Tap onPress={onCash} style={styles.cash}>
            <Row gap="xs">
              <Row wrap style={styles.amount}>
                <Text size="caption" color="onHeader">
                  {t('round.cash')}
                </Text>
                <Text size="row" strong color="onHeader">
                  {format.money(cashHeld)}
                </Text>
              </Row>
              <Icon name="chevron-right" size={18} color="onHeader" />
            </Row>
          </Tap>
        )}
      </Row>
    </View>
  );
}
