import upperFirst from 'lodash/upperFirst';
import { ScrollView, StyleSheet, View } from 'react-native';
import { DayPicker } from '@kit/DayPicker';
import { Icon } from '@kit/Icon';
import { Row } from '@kit/Stack';
import { Text } from '@kit/Text';
import { height, space } from '@kit/theme';
import { daysOffered } from '../../../utils/forms/slotForm.js';
import { rangesOn } from '../../../utils/hours/opening.js';
import { formatDay } from '../../../utils/time.js';
import { useWords } from '../../i18n/useWords';
import { Tile, useTileStyles } from './Tile';

const styles = StyleSheet.create({
  // It runs to the page's edges, so that a chip cut short shows that there are more.
  scroller: { flexGrow: 0, marginHorizontal: -space.md },
  line: { gap: 6, paddingHorizontal: space.md },
  days: { gap: 6 },
  day: { minWidth: 54, minHeight: height.row - space.xs, paddingHorizontal: space.sm },
});

/**
 * The coming days, and the platform's calendar for any later one.
 * @param {{ store: import('../../../utils/hours/opening.js').Timetable, now: number, day: string, onChange: (day: string) => void }} props
 */
export function DayChips({ store, now, day: chosen, onChange }) {
  const { t, format } = useWords();
  const { tile } = useTileStyles();
  const coming = daysOffered(now);
  const [today] = coming;

  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.line}
    >
      <Row role="radiogroup" aria-label={t('slots.day')} even style={styles.days}>
        {[...new Set([...coming, chosen])].map((day) => {
          const on = day === chosen;
          const closed = rangesOn(store, day).length === 0;
          const date = formatDay(day, format.locale, 'dddd D MMMM');
          const above = formatDay(day, format.locale, coming.includes(day) ? 'ddd' : 'MMM');
          return (
            <Tile
              key={day}
              on={on}
              aria-label={closed ? `${date} (${t('hours.closed')})` : date}
              onPress={() => onChange(day)}
              style={styles.day}
            >
              <Text size="caption" color={on ? 'onChosen' : 'muted'}>
                {day === today ? t('slots.todayShort') : upperFirst(above)}
              </Text>
              <Text size="title" strong struck={closed} color={on ? 'onChosen' : closed ? 'muted' : 'ink'}>
                {formatDay(day, format.locale, 'D')}
              </Text>
            </Tile>
          );
        })}
      </Row>
      <View style={[tile, styles.day]}>
        <Icon name="calendar" color="muted" />
        <DayPicker
          label={t('slots.otherDay')}
          doneLabel={t('common.done')}
          locale={format.locale}
          day={chosen}
          onChange={(day) => onChange(day < today ? today : day)}
        />
      </View>
    </ScrollView>
  );
}
