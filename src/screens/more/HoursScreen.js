import { useState } from 'react';
import { Button } from '@kit/Button';
import { Card } from '@kit/Card';
import { FieldError } from '@kit/fields/Field';
import { Notice } from '@kit/Notice';
import { Page } from '@kit/frame/Page';
import { Screen } from '@kit/frame/Screen';
import { Text } from '@kit/Text';
import { useEditForm } from '@shop/forms/useEditForm';
import { SpecialRuns } from '@shop/hours/SpecialRuns';
import { WeekEditor } from '@shop/hours/WeekEditor';
import { useServerClock } from '@shop/useServerClock';
import { fieldErrorsOf } from '../../../utils/failure.js';
import {
  hoursValues,
  isClosedAllWeek,
  mergeHours,
  readHours,
  runsNotIn,
  weekValues,
} from '../../../utils/forms/hoursForm.js';
import { usualHours } from '../../../utils/hours/usual.js';
import { dayOf } from '../../../utils/time.js';
import { runLines, weekLines } from '../../i18n/hours';
import { useWords } from '../../i18n/useWords';
import { useStore } from '../../state/views/store';
import { BackHeader } from '../headers';
import { SaveFooter } from '../SaveFooter';
import { Waiting } from '../Waiting';
import { useStoreSave } from './useStoreSave';

/** @import { HoursValues, WeekValues } from '../../../utils/forms/hoursForm.js' */

/** @param {{ store: import('../../../utils/types.js').Store }} props */
function HoursEditor({ store }) {
  const words = useWords();
  const { t } = words;
  const now = useServerClock();
  const form = useEditForm(store, {
    toValues: hoursValues,
    read: readHours,
    merge: mergeHours,
    show: (name, theirs) => linesOf(name, theirs).join(' · '),
  });
  const save = useStoreSave(form, { about: t('hours.title'), done: t('hours.saved') });
  const { hours } = form.values;
  const [removed, setRemoved] = useState(/** @type {WeekValues | null} */ (null));

  /** What another device stored in place of what is on screen. @param {string} name @param {HoursValues} theirs @returns {string[]} */
  function linesOf(name, theirs) {
    if (name === 'hours') return theirs.hours ? weekLines(words, theirs.hours) : [];
    return runsNotIn(theirs.specialHours, form.values.specialHours).flatMap((run) => [
      run.name,
      ...runLines(words, run),
    ]);
  }

  function unset() {
    setRemoved(hours);
    form.set('hours', null);
  }

  return (
    <Screen
      form={form}
      header={
        <BackHeader
          title={t('hours.title')}
          menu={
            hours
              ? [
                  {
                    icon: 'trash-2',
                    label: t('hours.unset'),
                    danger: true,
                    disabled: form.saving,
                    onPress: unset,
                  },
                ]
              : []
          }
        />
      }
      footer={<SaveFooter failure={form.failure} saving={form.saving} onSave={save} />}
    >
      <Page>
        <FieldError error={form.errorAt('hours')} />
        {hours ? (
          <>
            <WeekEditor
              value={hours}
              errors={fieldErrorsOf(form.failure)}
              onChange={(week) => form.set('hours', week)}
            />
            {isClosedAllWeek(hours) && <Notice tone="note" text={t('hours.neverOpen')} />}
          </>
        ) : (
          <Card title={t('hours.none')}>
            <Text size="small" color="muted">
              {t('hours.noneHint')}
            </Text>
            <Button
              kind="secondary"
              icon="clock"
              label={t('hours.set')}
              onPress={() => form.set('hours', removed ?? weekValues(usualHours(store.businessType)))}
            />
          </Card>
        )}
        <SpecialRuns form={form} businessType={store.businessType} today={dayOf(now)} />
      </Page>
    </Screen>
  );
}

export function HoursScreen() {
  const { t } = useWords();
  const { store, failure, refetch } = useStore();
  return store ? (
    <HoursEditor store={store} />
  ) : (
    <Waiting title={t('hours.title')} failure={failure} onRetry={refetch} />
  );
}
