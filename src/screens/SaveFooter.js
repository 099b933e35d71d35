import { Button } from '@kit/Button';
import { FailureNotice } from '@shop/forms/FailureNotice';
import { useWords } from '../i18n/useWords';
import { useOnline } from '../state/hooks';

/**
 * The usual end of a form: why the last attempt failed, and Save.
 * @param {object} props
 * @param {import('../../utils/failure.js').Failure | undefined} props.failure
 * @param {string} [props.label] In place of "Save".
 * @param {boolean} props.saving
 * @param {boolean} [props.disabled]
 * @param {() => void} props.onSave
 */
export function SaveFooter({ failure, label, saving, disabled, onSave }) {
  const { t } = useWords();
  const online = useOnline();
  return (
    <>
      <FailureNotice failure={failure} />
      <Button
        label={label ?? t('common.save')}
        busy={saving}
        disabled={!online || disabled}
        onPress={onSave}
      />
    </>
  );
}
