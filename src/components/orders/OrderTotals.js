import { Row, Stack } from '@kit/Stack';
import { Text } from '@kit/Text';
import { useWords } from '../../i18n/useWords';

/** @import { Order, Totals } from '../../../utils/types.js' */

/** @typedef {Totals & Pick<Order, 'areaName' | 'areaMinOrder' | 'promotionTitle' | 'warnings'>} Figures */

/**
 * A quote's figures, named as a stored order names them.
 * @param {Omit<ReturnType<typeof import('../../../utils/quote.js').quoteOrder>, 'lines'>} quote
 * @returns {Figures}
 */
export const figuresOf = ({ area, promotion, ...totals }) => ({
  ...totals,
  areaName: area?.name ?? null,
  areaMinOrder: area?.minOrder ?? null,
  promotionTitle: promotion?.title ?? null,
});

/** @param {{ label: string, amount: number, color?: import('@kit/theme').Color }} props */
function Sum({ label, amount, color = 'muted' }) {
  const { format } = useWords();
  return (
    <Row spread>
      <Text size="small" color={color}>
        {label}
      </Text>
      <Text size="small" color={color} flex="fixed">
        {format.amount(amount)}
      </Text>
    </Row>
  );
}

/**
 * The total, under what it is made of.
 * @param {{ figures: Figures, paymentMethod: Order['paymentMethod'] }} props
 */
export function OrderTotals({ figures, paymentMethod }) {
  const { t, format } = useWords();
  const { subtotal, discountTotal, deliveryFee, total, areaName, promotionTitle } = figures;
  return (
    <Stack gap="xs">
      {areaName !== null && <Sum label={t('order.subtotal')} amount={subtotal} />}
      {promotionTitle !== null && (
        <Sum
          color="primary"
          label={t('order.promotion', { title: promotionTitle })}
          amount={-discountTotal}
        />
      )}
      {areaName !== null && <Sum label={t('order.fee', { area: areaName })} amount={deliveryFee} />}
      <Row spread wrap>
        <Text strong>
          {t('common.total')} · {t(`order.payment.${paymentMethod}`)}
        </Text>
        <Text strong size="amount">
          {format.money(total)}
        </Text>
      </Row>
    </Stack>
  );
}
