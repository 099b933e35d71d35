import { Icon } from '@kit/Icon';
import { Row } from '@kit/Stack';
import { Tap } from '@kit/Tap';
import { Text } from '@kit/Text';
import { useWords } from '../../i18n/useWords';

/**
 * The running total, beside the terms, which a tap leads to.
 * @param {{ sale: import('../../../utils/forms/saleForm.js').SaleValues, total: number, onEdit: () => void }} props
 */
export function SaleSummary({ sale: { fulfilment, paymentMethod }, total, onEdit }) {
  const { t, format } = useWords();
  return (
    <Row spread wrap>
      <Tap onPress={onEdit}>
        <Row>
          <Text strong color="primary">
            {t(`order.fulfilment.${fulfilment}`)} · {t(`order.payment.${paymentMethod}`)}
          </Text>
          <Icon name="edit-2" size={16} color="primary" />
        </Row>
      </Tap>
      <Text strong size="title" aria-live="polite">
        {format.money(total)}
      </Text>
    </Row>
  );
}
