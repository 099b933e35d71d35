import { StyleSheet, View } from 'react-native';
import { Icon } from '@kit/Icon';
import { OneLine } from '@kit/OneLine';
import { Row, Stack } from '@kit/Stack';
import { Text } from '@kit/Text';
import { radius, space, useColors } from '@kit/theme';
import { useWords } from '../../i18n/useWords';
import { changeOf, datesText } from './reportText';

const TRENDS = /** @type {const} */ ({
  up: { icon: 'arrow-up-right', tone: 'success' },
  down: { icon: 'arrow-down-right', tone: 'error' },
  level: { icon: 'minus', tone: 'neutral' },
});

const styles = StyleSheet.create({
  pill: { paddingHorizontal: space.sm, paddingVertical: 2, borderRadius: radius.round },
  // A long amount sends the pill to the next line before it shrinks.
  amount: { flexGrow: 1, flexShrink: 1 },
  caption: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: space.sm },
});

/** About the width of the large figure, for each of its characters and for its currency. */
const [CHARACTER, CURRENCY] = [18, 36];

/** @param {{ change: NonNullable<ReturnType<typeof changeOf>> }} props */
function Change({ change: { trend, text } }) {
  const { t } = useWords();
  const { icon, tone } = TRENDS[trend];
  return (
    <Row
      gap="xs"
      role="img"
      accessible
      aria-label={t('reports.change', { change: text })}
      style={[styles.pill, { backgroundColor: useColors()[`${tone}Ground`] }]}
    >
      <Icon name={icon} size={14} color={tone} />
      <Text size="small" strong color={tone}>
        {text}
      </Text>
    </Row>
  );
}

/**
 * A period's revenue, large on the header's green, with its change on the period before.
 * @param {{ report: import('../../../utils/types.js').Report, today: string }} props
 */
export function Revenue({ report, today }) {
  const words = useWords();
  const { t, format } = words;
  const { revenue, previous } = report;
  const change = changeOf(words, revenue, previous.revenue);
  const amount = format.amount(revenue);
  return (
    <Stack gap="xs">
      <Row wrap>
        <Stack
          role="img"
          accessible
          aria-label={t('reports.revenueIs', { amount: format.money(revenue) })}
          style={[styles.amount, { flexBasis: amount.length * CHARACTER + CURRENCY }]}
        >
          <OneLine>
            <Text size="display" strong color="onHeader">
              {amount}
            </Text>
            <Text size="row" strong color="onHeader">
              {t('common.currency')}
            </Text>
          </OneLine>
        </Stack>
        {change && <Change change={change} />}
      </Row>
      <View style={styles.caption}>
        <Text size="caption" color="mutedOnHeader">
          {t('reports.revenueOf', { dates: datesText(words, report, today) })}
        </Text>
        <Text size="caption" color="mutedOnHeader">
          {t('reports.against', { figure: format.money(previous.revenue) })}
        </Text>
      </View>
    </Stack>
  );
}
