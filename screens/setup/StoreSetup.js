import { useNavigation } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useEffect, useEffectEvent, useState } from 'react';
import { Awning } from '@kit/frame/Awning';
import { Button } from '@kit/Button';
import { Header } from '@kit/frame/Header';
import { STACK_PROPS } from '@kit/frame/Navigation';
import { Page } from '@kit/frame/Page';
import { ProgressBar } from '@kit/ProgressBar';
import { Screen } from '@kit/frame/Screen';
import { Row, Stack } from '@kit/Stack';
import { Text } from '@kit/Text';
import { FailureNotice } from '@shop/forms/FailureNotice';
import { useWords } from '../../src/i18n/useWords';
import { warnBeforeClosing } from '../../src/platform/warnBeforeClosing';
import { fieldErrorsOf } from '../../utils/failure.js';
import { STEPS, firstStepWith, readSetup, setupValues } from '../../utils/forms/setupForm.js';
import { useDraftForm } from '../drafts';
import { UnsureNotice } from '../UnsureNotice';
import { STEP_FIELDS } from './steps';
import { useOpening } from './useOpening';

/** @import { Step } from '../../utils/forms/setupForm.js' */
/** @typedef {Record<Step, undefined>} StepRoutes */

// Each step is a screen, so that the phone's and the browser's Back go a step back.
const Steps = /** @type {typeof createStackNavigator<StepRoutes>} */ (createStackNavigator)();

/** @param {Step} step */
const useSetupForm = (step) => useDraftForm(setupValues(), (values) => readSetup(values, step));

/** @param {{ step: Step, form: ReturnType<typeof useSetupForm>, save: ReturnType<typeof useOpening> }} props */
function StepScreen({ step, form, save }) {
  const { t } = useWords();
  const navigation = /** @type {import('@react-navigation/stack').StackNavigationProp<StepRoutes>} */ (
    useNavigation()
  );
  const index = STEPS.indexOf(step);
  const next = STEPS.at(index + 1);
  const progress = t('store.step', { place: index + 1, total: STEPS.length });
  const Fields = STEP_FIELDS[step];

  const returnToError = useEffectEvent(() => {
    const faulty = firstStepWith(fieldErrorsOf(form.failure));
    if (faulty && STEPS.indexOf(faulty) < index && navigation.isFocused()) navigation.popTo(faulty);
  });
  useEffect(() => {
    if (!form.saving) returnToError();
  }, [form.saving, form.attempts]);

  const submit = () =>
    form.submit(async (store) => {
      if (!next) return store && save(store);
      // The next step's empty fields are not yet mistakes.
      form.reset(form.values);
      return navigation.navigate(next);
    });

  return (
    <Screen
      header={<Header title={t(`store.steps.${step}`)} />}
      form={form}
      footer={
        <>
          <UnsureNotice />
          <FailureNotice failure={form.failure} />
          <Row even>
            <Button kind="secondary" label={t('common.back')} onPress={navigation.goBack} />
            <Button grow label={t(next ? 'store.next' : 'store.open')} busy={form.saving} onPress={submit} />
          </Row>
        </>
      }
    >
      <Page banner={<Awning />}>
        <Row gap="md">
          <Stack grow>
            <ProgressBar label={progress} fraction={(index + 1) / STEPS.length} />
          </Stack>
          <Text size="caption" color="muted" aria-hidden>
            {progress}
          </Text>
        </Row>
        <Fields form={form} />
      </Page>
    </Screen>
  );
}

export function StoreSetup() {
  const [current, setCurrent] = useState(/** @type {Step} */ (STEPS[0]));
  const form = useSetupForm(current);
  const save = useOpening();
  const isBegun = form.values.name !== '';
  useEffect(() => (isBegun ? warnBeforeClosing() : undefined), [isBegun]);

  return (
    <Steps.Navigator {...STACK_PROPS}>
      {STEPS.map((step) => (
        <Steps.Screen key={step} name={step} listeners={{ focus: () => setCurrent(step) }}>
          {() => <StepScreen step={step} form={form} save={save} />}
        </Steps.Screen>
      ))}
    </Steps.Navigator>
  );
}
