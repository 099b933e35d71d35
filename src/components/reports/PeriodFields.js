import { View, useWindowDimensions } from 'react-native';
import { Choice } from '@kit/fields/Choice';
import { DayField } from '@kit/fields/DayField';
import { textUnit } from '@kit/textUnit';
import { radius, space, themed } from '@kit/theme';
import { NAMED_PERIODS } from '../../../utils/periods.js';
import { formatDay, parseDay } from '../../../utils/time.js';
import { fieldErrorText } from '../../i18n/failures';
import { useWords } from '../../i18n/useWords';

/** @import { FieldError } from '../../../utils/errorCodes.js' */
/** @import { NamedPeriod, Period } from '../../../utils/periods.js' */

const CHOICES = /** @type {const} */ ([...NAMED_PERIODS, 'custom']);
const FIELD_WIDTH = 148;

const useStyles = themed((colors) => ({
  dates: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.sm,
    padding: space.sm,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  field: { flexGrow: 1, flexShrink: 1 },
}));

/** @param {{ choice: NamedPeriod | 'custom', onChoose: (choice: NamedPeriod | 'custom') => void }} props */
export function PeriodChoice({ choice, onChoose }) {
  const { t } = useWords();
  const options = CHOICES.map((value) => ({ value, label: t(`reports.periods.${value}`) }));
  return <Choice onHeader label={t('reports.period')} value={choice} options={options} onChange={onChoose} />;
}

/**
 * A period's first and last day. They can come from a typed address, and so be anything.
 * @param {{ dates: Period, errors: FieldError[], today: string, onChange: (dates: Period) => void }} props
 */
export function PeriodDates({ dates, errors, today, onChange }) {
  const words = useWords();
  const { t, format } = words;
  const styles = useStyles();
  const flexBasis = textUnit(FIELD_WIDTH * useWindowDimensions().fontScale);

  /** @param {FieldError | undefined} error */
  function reason(error) {
    if (error?.code === 'too_long') return t('reports.tooLong', { limit: format.whole(error.limit ?? 0) });
    if (error?.code === 'too_large') return t('reports.notYet');
    return error && fieldErrorText(words, error);
  }

  return (
    <View style={styles.dates}>
      {
        /** @type {const} */ (['from', 'to']).map((name) => {
          const day = dates[name];
          return (
            <View key={name} style={[styles.field, { flexBasis }]}>
              <DayField
                label={name === 'from' ? t('reports.from') : t('reports.to')}
                doneLabel={t('common.done')}
                locale={format.locale}
                // A year that is being typed passes through 0002, and must stay in the field.
                day={Number.isNaN(Date.parse(`${day}T00:00Z`)) ? today : day}
                shown={
                  parseDay(day) ? formatDay(day, format.locale, 'DD/MM/YYYY') : day.slice(0, today.length)
                }
                error={reason(errors.find(({ field }) => field === name))}
                onChange={(picked) => onChange({ ...dates, [name]: picked })}
              />
            </View>
          );
        })
      }
    </View>
  );
}
