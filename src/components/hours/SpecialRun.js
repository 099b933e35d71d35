import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Badge } from '@kit/Badge';
import { Button } from '@kit/Button';
import { Choice } from '@kit/fields/Choice';
import { DayField } from '@kit/fields/DayField';
import { Row, Stack } from '@kit/Stack';
import { Text } from '@kit/Text';
import { TextField } from '@kit/fields/TextField';
import { space } from '@kit/theme';
import { fieldErrorsOf } from '../../../utils/failure.js';
import {
  isClosedAllWeek,
  openAllWeek,
  readableWeek,
  weekValues,
  withFirstDay,
} from '../../../utils/forms/hoursForm.js';
import { weekdaysIn } from '../../../utils/hours/week.js';
import { runLines } from '../../i18n/hours';
import { useWords } from '../../i18n/useWords';
import { WeekEditor } from './WeekEditor';

/** @import { HoursValues, RunValues, WeekValues } from '../../../utils/forms/hoursForm.js' */

const styles = StyleSheet.create({ summary: { paddingVertical: space.xs } });

/** @param {{ run: RunValues, today: string }} props */
export function RunSummary({ run, today }) {
  const words = useWords();
  const { t } = words;
  const { name, from, to } = run;
  return (
    <Stack style={styles.summary}>
      <Row wrap>
        <Text size="row" strong typed>
          {name.trim() || t('hours.special.unnamed')}
        </Text>
        {to < today && <Badge tone="neutral" label={t('hours.special.ended')} />}
        {from <= today && today <= to && <Badge tone="success" label={t('hours.special.underWay')} />}
      </Row>
      <Text size="small" color="muted">
        {runLines(words, { ...run, hours: readableWeek(run.hours) }).join('\n')}
      </Text>
    </Stack>
  );
}

/**
 * The name, dates and week of one run of special hours.
 * @param {object} props
 * @param {import('../forms/useForm').Form<HoursValues>} props.form
 * @param {number} props.index
 * @param {WeekValues} props.usual What a closed run opens with.
 * @param {string} [props.datesHint]
 * @param {(run: RunValues) => void} props.onChange
 * @param {() => void} props.onRemove
 */
export function RunFields({ form, index, usual, datesHint, onChange, onRemove }) {
  const { t, format } = useWords();
  const run = form.values.specialHours[index];
  const at = `specialHours[${index}]`;
  const closed = isClosedAllWeek(run.hours);
  const [beforeClosing, setBeforeClosing] = useState(/** @type {WeekValues | null} */ (null));

  /** @param {string} day */
  const showing = (day) => ({
    day,
    shown: format.day(day),
    locale: format.locale,
    doneLabel: t('common.done'),
  });

  /** @param {boolean} closing */
  function setClosed(closing) {
    if (closing === closed) return;
    if (closing) setBeforeClosing(run.hours);
    onChange({ ...run, hours: closing ? weekValues({}) : (beforeClosing ?? openAllWeek(usual)) });
  }

  return (
    <>
      <TextField
        label={t('hours.special.name')}
        {...form.field(`${at}.name`)}
        onChange={(name) => onChange({ ...run, name })}
      />
      <DayField
        label={t('hours.special.firstDay')}
        {...showing(run.from)}
        error={form.errorAt(`${at}.from`)}
        onChange={(from) => onChange(withFirstDay(run, from))}
      />
      <DayField
        label={t('hours.special.lastDay')}
        {...showing(run.to)}
        hint={datesHint}
        error={run.to < run.from ? t('field.ends_before_start') : form.errorAt(`${at}.to`)}
        onChange={(to) => onChange({ ...run, to })}
      />
      <Choice
        label={t('hours.special.kind')}
        value={closed ? 'closed' : 'open'}
        options={[
          { value: 'open', label: t('hours.special.otherHours') },
          { value: 'closed', label: t('hours.special.closedThroughout') },
        ]}
        onChange={(state) => setClosed(state === 'closed')}
      />
      {!closed && (
        <WeekEditor
          name={`${at}.hours`}
          weekdays={weekdaysIn(run)}
          value={run.hours}
          errors={fieldErrorsOf(form.failure)}
          onChange={(hours) => onChange({ ...run, hours })}
        />
      )}
      <Button kind="danger" small icon="trash-2" label={t('hours.special.remove')} onPress={onRemove} />
    </>
  );
}
