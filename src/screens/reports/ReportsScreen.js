import { ScrollView, View } from 'react-native';
import { Button, IconButton } from '@kit/Button';
import { Header } from '@kit/frame/Header';
import { Screen } from '@kit/frame/Screen';
import { useWide } from '@kit/frame/wide';
import { column, space, themed } from '@kit/theme';
import { ExportNotice } from '@shop/reports/ExportNotice';
import { PeriodChoice, PeriodDates } from '@shop/reports/PeriodFields';
import { datesText } from '@shop/reports/reportText';
import { useServerClock } from '@shop/useServerClock';
import { dayOf } from '../../../utils/time.js';
import { useWords } from '../../i18n/useWords';
import { useOnline } from '../../state/hooks';
import { useHasNoOrders } from '../../state/views/orders';
import { PeriodReport } from './PeriodReport';
import { useExport } from './useExport';
import { usePeriod } from './usePeriod';

const useStyles = themed((colors) => ({
  green: { backgroundColor: colors.header },
  line: { ...column, paddingHorizontal: space.md, paddingBottom: space.sm },
  wideLine: { maxWidth: 480, paddingHorizontal: space.xl, paddingBottom: space.sm },
}));

export function ReportsScreen() {
  const words = useWords();
  const { t } = words;
  const styles = useStyles();
  const wide = useWide();
  const now = useServerClock();
  const today = dayOf(now);
  const { choice, choose, dates, setDates, errors, period } = usePeriod(now);
  const { job, busy, start, stop } = useExport();
  const online = useOnline();
  const hasNoOrders = useHasNoOrders();

  const exporting = {
    icon: /** @type {const} */ ('download'),
    label: t('reports.export.label'),
    disabled: !online || !period || busy,
    onPress: () => period && start(period),
  };
  const action = wide ? (
    <Button kind="header" small {...exporting} />
  ) : (
    <IconButton color="onHeader" {...exporting} />
  );
  /** @param {import('react').ReactNode} content */
  const onGreen = (content) => (
    <View style={styles.green}>
      <View style={wide ? styles.wideLine : styles.line}>{content}</View>
    </View>
  );

  return (
    <Screen
      inTabs
      header={<Header title={t('reports.title')} full={wide} actions={!hasNoOrders && action} />}
    >
      {onGreen(<PeriodChoice choice={choice} onChoose={choose} />)}
      <ScrollView tabIndex={0}>
        {choice === 'custom' &&
          onGreen(<PeriodDates dates={dates} errors={errors} today={today} onChange={setDates} />)}
        {period && (
          <PeriodReport
            key={`${period.from} ${period.to}`}
            period={period}
            today={today}
            onPeriod={setDates}
          />
        )}
      </ScrollView>
      {job && (
        <ExportNotice
          dates={datesText(words, job.period, today)}
          received={job.received}
          problem={job.problem}
          onRetry={() => start(job.period)}
          onClose={stop}
        />
      )}
    </Screen>
  );
}
