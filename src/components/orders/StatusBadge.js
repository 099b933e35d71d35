import { Badge } from '@kit/Badge';
import { useWords } from '../../i18n/useWords';

/** @import { OrderStatus } from '../../../utils/types.js' */

/** @type {Record<OrderStatus, import('@kit/theme').Tone>} */
export const STATUS_TONES = {
  new: 'attention',
  accepted: 'progress',
  preparing: 'working',
  ready: 'ready',
  out_for_delivery: 'moving',
  delivered: 'success',
  rejected: 'neutral',
  cancelled: 'neutral',
};

/** @param {{ status: OrderStatus }} props */
export function StatusBadge({ status }) {
  return <Badge tone={STATUS_TONES[status]} label={useWords().t(`status.${status}`)} />;
}
