import isEqual from 'lodash/isEqual';
import { Fragment, useState } from 'react';
import { Button } from '@kit/Button';
import { Divider } from '@kit/Card';
import { FieldError } from '@kit/fields/Field';
import { Stack } from '@kit/Stack';
import { Text } from '@kit/Text';
import { space, themed } from '@kit/theme';
import { openAllWeek, readHours, readableWeek, weekValues } from '../../../utils/forms/hoursForm.js';
import { ramadanHours, usualHours } from '../../../utils/hours/usual.js';
import { LIMITS } from '../../../utils/limits.js';
import { withoutInvisibles } from '../../../utils/text.js';
import { addDays } from '../../../utils/time.js';
import { useWords } from '../../i18n/useWords';
import { Fold } from './Fold';
import { isRamadan, nextRamadan } from './ramadan.js';
import { RunFields, RunSummary } from './SpecialRun';

/** @import { HoursValues, RunValues } from '../../../utils/forms/hoursForm.js' */

const useStyles = themed((colors) => ({
  // Not filled, since each run holds a week that is.
  runs: { borderTopWidth: 1, borderBottomWidth: 1, borderColor: colors.line, marginHorizontal: -space.md },
}));

/**
 * The runs of dates with hours of their own, and the ways to add one.
 * @param {object} props
 * @param {import('../forms/useForm').Form<HoursValues>} props.form
 * @param {import('../../../utils/types.js').BusinessType} props.businessType
 * @param {string} props.today
 */
export function SpecialRuns({ form, businessType, today }) {
  const { t, format } = useWords();
  const styles = useStyles();
  const { hours, specialHours: runs } = form.values;
  // The run itself, since a change from another device can move it in the list.
  const [inHand, setInHand] = useState(/** @type {RunValues | null} */ (null));
  const unfolded =
    inHand && runs.includes(inHand) ? runs.indexOf(inHand) : runs.findIndex((run) => isEqual(run, inHand));
  const { errors = [] } = readHours(form.values);
  const usual = hours ? readableWeek(hours) : weekValues(usualHours(businessType));
  const ramadan = nextRamadan(today);
  const year = ramadan.from.slice(0, 4);
  const tomorrow = addDays(today, 1);

  /** Past the last place it adds a run, and with no run it removes one. @param {number} index @param {RunValues} [run] */
  function put(index, run) {
    setInHand(run ?? null);
    form.set('specialHours', [...runs.slice(0, index), ...(run ? [run] : []), ...runs.slice(index + 1)]);
  }

  /** @param {import('@kit/Icon').IconName} icon @param {string} label @param {RunValues} run */
  const adder = (icon, label, run) => (
    <Button kind="secondary" icon={icon} label={label} onPress={() => put(runs.length, run)} />
  );

  return (
    <Stack gap="sm">
      <Text role="heading" strong>
        {t('hours.special.title')}
      </Text>
      <Text size="small" color="muted">
        {t('hours.special.hint')}
      </Text>
      {runs.length > 0 && (
        <Stack style={styles.runs}>
          {runs.map((run, index) => (
            <Fragment key={index}>
              {index > 0 && <Divider />}
              <Fold
                summary={<RunSummary run={run} today={today} />}
                unfolded={
                  index === unfolded || errors.some(({ field }) => field.startsWith(`specialHours[${index}]`))
                }
                onToggle={() => setInHand(index === unfolded ? null : run)}
              >
                <RunFields
                  form={form}
                  index={index}
                  usual={usual}
                  datesHint={isRamadan(run, ramadan) ? t('hours.special.moon') : undefined}
                  onChange={(changed) => put(index, changed)}
                  onRemove={() => put(index)}
                />
              </Fold>
            </Fragment>
          ))}
        </Stack>
      )}
      <FieldError error={form.errorAt('specialHours')} />
      {runs.length < LIMITS.specialHours ? (
        <>
          {!runs.some((run) => isRamadan(run, ramadan)) &&
            adder('moon', t('hours.special.addRamadan', { year }), {
              name: withoutInvisibles(t('hours.special.ramadan', { year })),
              ...ramadan,
              hours: weekValues(ramadanHours(businessType, hours)),
            })}
          {adder('slash', t('hours.special.addHoliday'), {
            name: t('hours.special.holiday'),
            from: tomorrow,
            to: tomorrow,
            hours: weekValues({}),
          })}
          {adder('plus', t('hours.special.addOther'), {
            name: '',
            from: tomorrow,
            to: tomorrow,
            hours: openAllWeek(usual),
          })}
        </>
      ) : (
        <Text size="small" color="muted">
          {t('hours.special.full', { limit: format.whole(LIMITS.specialHours) })}
        </Text>
      )}
    </Stack>
  );
}
