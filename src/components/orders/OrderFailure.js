import { ScrollView, StyleSheet } from 'react-native';
import { Icon } from '@kit/Icon';
import { Notice } from '@kit/Notice';
import { Row, Stack } from '@kit/Stack';
import { Tap } from '@kit/Tap';
import { Text } from '@kit/Text';
import { useWords } from '../../i18n/useWords';
import { FailureNotice } from '../forms/FailureNotice';

const styles = StyleSheet.create({ shortages: { maxHeight: 168 } });

/**
 * Why an order was refused. Each short item leads to its stock.
 * @param {{ failure: import('../../../utils/failure.js').Failure | undefined, onAdjust: (productId: string) => void }} props
 */
export function OrderFailure({ failure, onAdjust }) {
  const { t, format } = useWords();
  if (failure?.code !== 'insufficient_stock') return <FailureNotice failure={failure} />;
  return (
    <Notice text={t('order.shortStock')}>
      <ScrollView style={styles.shortages}>
        {failure.details.map(({ productId, name, requested, available }) => (
          <Tap key={productId} onPress={() => onAdjust(productId)}>
            <Row>
              <Stack grow>
                <Text typed strong color="error">
                  {name}
                </Text>
                <Text size="small" color="error">
                  {t('order.shortage', {
                    requested: format.whole(requested),
                    available: format.whole(available),
                  })}
                </Text>
              </Stack>
              <Icon name="chevron-right" color="error" />
            </Row>
          </Tap>
        ))}
      </ScrollView>
    </Notice>
  );
}
