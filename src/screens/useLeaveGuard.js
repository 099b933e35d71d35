import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useConfirm } from '@kit/Confirm';
import { useWords } from '../i18n/useWords';
import { warnBeforeClosing } from '../platform/warnBeforeClosing';

/**
 * Gives the function that says whether a form may be left, asking the owner if it was changed.
 * @param {boolean} changed
 */
export function useAskToLeave(changed) {
  const { t } = useWords();
  const confirm = useConfirm();
  useEffect(() => (changed ? warnBeforeClosing() : undefined), [changed]);
  return async () =>
    !changed ||
    confirm({
      title: t('leave.title'),
      message: t('leave.message'),
      yes: t('leave.yes'),
      no: t('leave.no'),
      danger: true,
    });
}

/**
 * Asks before a changed form's screen is closed. Gives the function to call once it is saved.
 * @param {boolean} changed
 */
export function useLeaveGuard(changed) {
  const navigation = useNavigation();
  const mayLeave = useAskToLeave(changed);
  const released = useRef(false);

  usePreventRemove(changed, async ({ data }) => {
    if (released.current || (await mayLeave())) navigation.dispatch(data.action);
  });

  return () => void (released.current = true);
}
