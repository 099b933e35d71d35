import { View } from 'react-native';
import { Row, Stack } from '@kit/Stack';
import { Text } from '@kit/Text';
import { space, themed } from '@kit/theme';
import { useWords } from '../../i18n/useWords';
import { hourText, shortDayText } from './habitText';

const DASH = '–';

const useStyles = themed((colors) => ({
  figures: { padding: space.md },
  figure: { flex: 1, minWidth: 0 },
  rule: { width: 1, backgroundColor: colors.line },
}));

/** @param {{ label: string, value: string }} props */
function Figure({ label, value }) {
  return (
    <View accessible role="group" aria-label={`${label}: ${value}`} style={useStyles().figure}>
      <Text size="title" strong>
        {value}
      </Text>
      <Text size="caption" color="muted">
        {label}
      </Text>
    </View>
  );
}

/**
 * What a customer's delivered orders come to.
 * @param {{ customer: import('../../../utils/types.js').CustomerRecord, usualHour: number | null }} props
 */
export function Insights({ customer: { orderCount, totalSpent, lastOrderAt }, usualHour }) {
  const words = useWords();
  const { t, format } = words;
  const styles = useStyles();
  return (
    <Stack gap="sm" style={styles.figures}>
      <Row even gap="md">
        <Figure label={t('customers.delivered')} value={format.whole(orderCount)} />
        <View style={styles.rule} />
        <Figure label={t('customers.spent')} value={orderCount > 0 ? format.money(totalSpent) : DASH} />
      </Row>
      <Row even gap="md">
        <Figure
          label={t('customers.lastOrder')}
          value={lastOrderAt === null ? DASH : shortDayText(words, lastOrderAt)}
        />
        <View style={styles.rule} />
        <Figure
          label={t('customers.usualHour')}
          value={usualHour === null ? DASH : hourText(words, usualHour)}
        />
      </Row>
    </Stack>
  );
}
