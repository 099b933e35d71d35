import { Button } from '@kit/Button';
import { Notice } from '@kit/Notice';
import { Dialog } from '@kit/overlays/Dialog';
import { Text } from '@kit/Text';
import { useWords } from '../../i18n/useWords';
import { FailureNotice } from '../forms/FailureNotice';

/**
 * Says what becomes of a courier's deliveries and cash, as they stand at this moment.
 * @param {object} props
 * @param {import('../../../utils/types.js').Courier} props.courier
 * @param {number} props.onTheRoad How many of their deliveries have left the shop.
 * @param {import('../../../utils/failure.js').Failure | undefined} props.failure
 * @param {boolean} props.saving
 * @param {boolean} props.disabled
 * @param {() => void} props.onConfirm
 * @param {() => void} props.onClose
 */
export function DeactivateDialog({ courier, onTheRoad, failure, saving, disabled, onConfirm, onClose }) {
  const { t, format } = useWords();
  const inTheShop = courier.openCount - onTheRoad;
  return (
    <Dialog
      title={t('deactivation.title', { name: courier.displayName })}
      onClose={onClose}
      actions={
        <>
          <FailureNotice failure={failure} />
          <Button
            kind="danger"
            label={t('deactivation.yes')}
            busy={saving}
            disabled={disabled}
            onPress={onConfirm}
          />
          <Button kind="quiet" label={t(saving ? 'common.close' : 'common.cancel')} onPress={onClose} />
        </>
      }
    >
      <Text color="muted">{t('deactivation.message')}</Text>
      {inTheShop > 0 && (
        <Notice
          tone="note"
          icon="package"
          text={t('deactivation.inTheShop', { count: inTheShop })}
          detail={t('deactivation.inTheShopHint')}
        />
      )}
      {onTheRoad > 0 && (
        <Notice
          tone="note"
          icon="truck"
          text={t('deactivation.onTheRoad', { count: onTheRoad })}
          detail={t('deactivation.onTheRoadHint')}
        />
      )}
      {courier.cashHeld > 0 && (
        <Notice tone="note" text={t('deactivation.cash', { amount: format.money(courier.cashHeld) })} />
      )}
    </Dialog>
  );
}
