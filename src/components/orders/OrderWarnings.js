import { Notice } from '@kit/Notice';
import { useWords } from '../../i18n/useWords';

/**
 * What the owner should know of a delivery's place. None of it stops the order.
 * @param {{ figures: import('./OrderTotals').Figures, onPlace?: () => void }} props
 */
export function OrderWarnings({ figures: { warnings, subtotal, areaMinOrder }, onPlace }) {
  const { t, format } = useWords();
  const minimum = areaMinOrder ?? 0;
  const amounts = { minimum: format.money(minimum), missing: format.money(minimum - subtotal) };
  return warnings.map((warning) => (
    <Notice
      key={warning}
      tone="note"
      icon="alert-triangle"
      text={t(`order.warnings.${warning}`, amounts)}
      detail={t(`order.warningDetails.${warning}`, amounts)}
      action={onPlace && { label: t('place.set'), onPress: onPlace }}
    />
  ));
}
