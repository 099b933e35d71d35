import { StackActions, useNavigation, usePreventRemove, useRoute } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useConfirm } from '@kit/overlays/Confirm';
import { useWords } from '../i18n/useWords';
import { warnBeforeClosing } from '../platform/warnBeforeClosing';

/** @import { Routes } from './routes' */

/**
 * Asks before a changed form's screen is closed. Gives the ways to leave it once it is saved.
 * @param {{ dirty: boolean, saving: boolean }} form
 */
export function useLeaveGuard({ dirty, saving }) {
  const { t } = useWords();
  const confirm = useConfirm();
  const navigation = useNavigation();
  const { key } = useRoute();
  const released = useRef(false);
  const asking = useRef(/** @type {AbortController | null} */ (null));

  useEffect(() => (dirty ? warnBeforeClosing() : undefined), [dirty]);
  // Once the save has ended, what the question said no longer holds.
  useEffect(() => () => asking.current?.abort(), [saving]);

  function mayLeave() {
    asking.current = new AbortController();
    const wording = saving
      ? { title: t('leave.savingTitle'), message: t('leave.savingMessage'), no: t('leave.wait') }
      : { title: t('leave.title'), message: t('leave.message'), no: t('leave.no') };
    return confirm({ ...wording, yes: t('leave.yes'), danger: true, signal: asking.current.signal });
  }

  usePreventRemove(dirty, async ({ data }) => {
    if (released.current || (await mayLeave())) navigation.dispatch(data.action);
  });

  /** Aimed at this screen, since another may have opened over it. @param {import('@react-navigation/native').StackActionType} action */
  function leaveBy(action) {
    released.current = true;
    navigation.dispatch((state) => ({ ...action, source: key, target: state.key }));
  }

  return {
    close: () => leaveBy(StackActions.pop()),
    /** @template {keyof Routes} Name @param {Name} name @param {Routes[Name]} params */
    replace: (name, params) => leaveBy(StackActions.replace(name, params)),
  };
}
