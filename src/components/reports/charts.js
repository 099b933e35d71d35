import { BarChart } from '@kit/chart/BarChart';
import { Row, Stack } from '@kit/Stack';
import { Text } from '@kit/Text';
import { barsOf } from '../../../utils/periods.js';
import { formatDay } from '../../../utils/time.js';
import { useWords } from '../../i18n/useWords';
import { datesText, hourName, hourTick } from './reportText';

/** @import { Bar, BarUnit } from '../../../utils/periods.js' */
/** @import { Report } from '../../../utils/types.js' */
/** @import { Words } from '../../i18n/useWords' */

/** A chart of hours shows at least these, and any others that have a sale. */
const SHOP_DAY = { first: 8, last: 20 };
const WEEK = 7;

/** @template Item @param {Item[]} items One for each hour. @param {number[]} counts */
function busyPart(items, counts) {
  const hours = counts.flatMap((count, hour) => (count > 0 ? [hour] : []));
  return items.slice(Math.min(SHOP_DAY.first, ...hours), Math.max(SHOP_DAY.last, ...hours) + 1);
}

/** @param {Words} words @param {number} count */
const ordersText = ({ t, format }, count) => t('reports.orders', { count, shown: format.whole(count) });

/** @param {Words} words @param {string} chart */
const stepLabels = ({ t }, chart) => ({
  previous: t('reports.earlier', { chart }),
  next: t('reports.later', { chart }),
});

/**
 * What stands under a bar of revenue, and its name in full.
 * @param {Words} words @param {Bar} bar @param {{ unit: BarUnit, count: number, today: string }} chart
 */
function namesOf(words, bar, { unit, count, today }) {
  const first = (/** @type {string} */ pattern) => formatDay(bar.from, words.format.locale, pattern);
  if (bar.hour !== undefined) return { tick: hourTick(words, bar.hour), name: hourName(bar.hour) };
  if (unit !== 'day')
    return { tick: first(unit === 'week' ? 'D/M' : 'MM/YY'), name: datesText(words, bar, today) };

  const name = `${first('dddd')} ${datesText(words, bar, today)}`;
  if (count > WEEK) return { tick: first('D/M'), name };
  return { tick: bar.from === today ? words.t('reports.periods.today') : first('ddd'), name };
}

/**
 * On the header's green. The figures over the bars are whole dirhams.
 * @param {{ report: Report, today: string, height: number }} props
 */
export function RevenueChart({ report, today, height }) {
  const words = useWords();
  const { t, format } = words;
  const { unit, bars } = barsOf(report);
  const label = t(`reports.revenueBy.${unit}`);
  const shown = (unit === 'hour' ? busyPart(bars, report.hours) : bars).map((bar) => ({
    key: `${bar.from} ${bar.hour}`,
    value: bar.revenue,
    // Less than a dirham is not nothing.
    figure:
      bar.revenue > 0 && bar.revenue < 100
        ? format.amount(bar.revenue)
        : format.whole(Math.round(bar.revenue / 100)),
    reading: `${format.money(bar.revenue)} · ${ordersText(words, bar.orderCount)}`,
    ...namesOf(words, bar, { unit, count: bars.length, today }),
  }));
  return (
    <BarChart
      onHeader
      label={label}
      bars={shown}
      height={height}
      anchor={unit === 'hour' ? 'first' : 'last'}
      stepLabels={stepLabels(words, label)}
    />
  );
}

/** @param {{ hours: Report['hours'], height: number }} props */
export function BusyHours({ hours, height }) {
  const words = useWords();
  const { t, format } = words;
  const label = t('reports.busyHours');
  const bars = hours.map((count, hour) => ({
    key: String(hour),
    value: count,
    tick: hourTick(words, hour),
    figure: format.whole(count),
    name: hourName(hour),
    reading: ordersText(words, count),
  }));
  return (
    <Stack gap="xs">
      <Row spread wrap>
        <Text role="heading" size="row" strong>
          {label}
        </Text>
        <Text size="caption" color="muted">
          {t('reports.peak', { hour: hourTick(words, hours.indexOf(Math.max(...hours))) })}
        </Text>
      </Row>
      <BarChart
        label={label}
        bars={busyPart(bars, hours)}
        height={height}
        stepLabels={stepLabels(words, label)}
      />
    </Stack>
  );
}
