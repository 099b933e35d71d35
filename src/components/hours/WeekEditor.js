import isEqual from 'lodash/isEqual';
import { Fragment, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@kit/Button';
import { Card, Divider } from '@kit/Card';
import { Choice } from '@kit/fields/Choice';
import { Row } from '@kit/Stack';
import { Text } from '@kit/Text';
import { isReadable, rangesToOpen, readRange, withBreak } from '../../../utils/forms/hoursForm.js';
import { WEEKDAYS, eachWeekday } from '../../../utils/hours/week.js';
import { LIMITS } from '../../../utils/limits.js';
import { rangeText } from '../../i18n/hours';
import { useWords } from '../../i18n/useWords';
import { Fold } from './Fold';
import { RangeFields } from './RangeFields';

/** @import { FieldError } from '../../../utils/errorCodes.js' */
/** @import { WeekValues } from '../../../utils/forms/hoursForm.js' */
/** @import { Range } from '../../../utils/hours/week.js' */
/** @import { Weekday } from '../../../utils/types.js' */

const styles = StyleSheet.create({ times: { justifyContent: 'flex-end', rowGap: 0 } });

/** @param {{ weekday: Weekday, ranges: Range[] }} props */
function DaySummary({ weekday, ranges }) {
  const words = useWords();
  const { t } = words;
  return (
    <Row>
      <Text size="row" flex="fixed">
        {t(`hours.days.${weekday}`)}
      </Text>
      <Row grow wrap style={styles.times}>
        {ranges.map(readRange).map((range, index) => (
          <Text key={index} size="small" strong>
            {range ? rangeText(words, range) : '…'}
          </Text>
        ))}
        {ranges.length === 0 && (
          <Text size="small" color="muted">
            {t('hours.closed')}
          </Text>
        )}
      </Row>
    </Row>
  );
}

/**
 * The ways to give a day's times to other days. One that would change nothing is left out.
 * @param {{ week: WeekValues, from: Weekday, weekdays: readonly Weekday[], onChange: (week: WeekValues) => void }} props
 */
function CopyButtons({ week, from, weekdays, onChange }) {
  const { t } = useWords();
  const unlike = weekdays.filter((weekday) => !isEqual(week[weekday], week[from]));
  const open = unlike.filter((weekday) => week[weekday].length > 0);

  /** @param {string} label @param {Weekday[]} targets */
  const button = (label, targets) => (
    <Button
      kind="secondary"
      small
      grow
      icon="copy"
      label={label}
      disabled={!isReadable(week[from])}
      onPress={() => onChange(eachWeekday((weekday) => week[targets.includes(weekday) ? from : weekday]))}
    />
  );

  return (
    <>
      {open.length > 0 && open.length < unlike.length && button(t('hours.day.copyToOpen'), open)}
      {unlike.length > 0 && button(t('hours.day.copyToAll'), unlike)}
    </>
  );
}

/**
 * A week as one row for each day, which unfolds to be edited. A day that cannot be read stays unfolded.
 * @param {object} props
 * @param {WeekValues} props.value
 * @param {(week: WeekValues) => void} props.onChange
 * @param {FieldError[]} [props.errors] Those of the form's last attempt.
 * @param {string} [props.name] The week's field, as the errors name it.
 * @param {readonly Weekday[]} [props.weekdays] The days that matter, where not all do.
 */
export function WeekEditor({ value: week, onChange, errors = [], name = 'hours', weekdays = WEEKDAYS }) {
  const { t } = useWords();
  const [unfolded, setUnfolded] = useState(/** @type {Weekday | null} */ (null));
  // A day that is closed and opened again gets its own times back.
  const [beforeClosing, setBeforeClosing] = useState(/** @type {Partial<WeekValues>} */ ({}));
  const shown = [...new Set([...weekdays, ...WEEKDAYS.filter((weekday) => !isReadable(week[weekday]))])];

  /** @param {Weekday} weekday @param {Range[]} ranges */
  function change(weekday, ranges) {
    setUnfolded(weekday);
    onChange({ ...week, [weekday]: ranges });
  }

  /** @param {Weekday} weekday @param {boolean} open */
  function setOpen(weekday, open) {
    if (open === week[weekday].length > 0) return;
    if (!open) setBeforeClosing({ ...beforeClosing, [weekday]: week[weekday] });
    change(weekday, open ? (beforeClosing[weekday] ?? rangesToOpen(week)) : []);
  }

  return (
    <Card flush>
      {shown.map((weekday, row) => {
        const ranges = week[weekday];
        const day = t(`hours.days.${weekday}`);
        return (
          <Fragment key={weekday}>
            {row > 0 && <Divider />}
            <Fold
              summary={<DaySummary weekday={weekday} ranges={ranges} />}
              unfolded={unfolded === weekday || !isReadable(ranges)}
              onToggle={() => setUnfolded(unfolded === weekday ? null : weekday)}
            >
              <Choice
                label={day}
                value={ranges.length > 0 ? 'open' : 'closed'}
                options={[
                  { value: 'open', label: t('hours.day.open') },
                  { value: 'closed', label: t('hours.closed') },
                ]}
                onChange={(state) => setOpen(weekday, state === 'open')}
              />
              {ranges.map((range, index) => (
                <RangeFields
                  key={index}
                  range={range}
                  day={day}
                  place={index + 1}
                  refusalAt={(end) =>
                    errors.find(({ field }) => field === `${name}.${weekday}[${index}][${end}]`)
                  }
                  onChange={(typed) =>
                    change(
                      weekday,
                      ranges.map((other, at) => (at === index ? typed : other)),
                    )
                  }
                  onRemove={
                    ranges.length > 1
                      ? () =>
                          change(
                            weekday,
                            ranges.filter((_range, at) => at !== index),
                          )
                      : undefined
                  }
                />
              ))}
              {ranges.length > 0 && (
                <Row wrap>
                  {ranges.length < LIMITS.rangesInDay && (
                    <Button
                      kind="secondary"
                      small
                      grow
                      icon="coffee"
                      label={t('hours.day.addBreak')}
                      onPress={() => change(weekday, withBreak(ranges))}
                    />
                  )}
                  <CopyButtons week={week} from={weekday} weekdays={weekdays} onChange={onChange} />
                </Row>
              )}
            </Fold>
          </Fragment>
        );
      })}
    </Card>
  );
}
