import { Button } from '@kit/Button';
import { Chip } from '@kit/fields/Chips';
import { Dialog } from '@kit/overlays/Dialog';
import { Row } from '@kit/Stack';
import { TextField } from '@kit/fields/TextField';
import { check } from '../../../utils/fields.js';
import { rejectionSchema } from '../../../utils/schemas.js';
import { useWords } from '../../i18n/useWords';
import { FailureNotice } from '../forms/FailureNotice';
import { useForm } from '../forms/useForm';

const COMMON_REASONS = /** @type {const} */ (['stock', 'closed', 'far']);

/**
 * @param {object} props
 * @param {boolean} props.disabled
 * @param {(rejection: { reason: string }) => Promise<import('../../../utils/failure.js').Failure | undefined>} props.onReject
 * @param {() => void} props.onClose
 */
export function RejectDialog({ disabled, onReject, onClose }) {
  const { t } = useWords();
  const form = useForm({ reason: '' }, (values) => check(rejectionSchema, values));
  return (
    <Dialog
      title={t('order.rejectTitle')}
      form={form}
      onClose={onClose}
      actions={
        <>
          <FailureNotice failure={form.failure?.code === 'invalid' ? undefined : form.failure} />
          <Button
            kind="danger"
            label={t('order.rejectYes')}
            busy={form.saving}
            disabled={disabled}
            onPress={() => form.submit(onReject)}
          />
          <Button kind="quiet" label={t(form.saving ? 'common.dismiss' : 'order.keep')} onPress={onClose} />
        </>
      }
    >
      <Row wrap>
        {COMMON_REASONS.map((key) => {
          const reason = t(`order.commonReasons.${key}`);
          return (
            <Chip
              key={key}
              label={reason}
              on={form.values.reason === reason}
              onPress={() => form.set('reason', reason)}
            />
          );
        })}
      </Row>
      <TextField label={t('order.rejectReason')} multiline {...form.field('reason')} />
    </Dialog>
  );
}
