import { Badge } from '@kit/Badge';
import { useWords } from '../../i18n/useWords';

/** @import { OrderStatus } from '../../../utils/types.js' */

/** @type {Record<OrderStatus, import('@kit/theme').Tone>} */
const TONES = {
  new: 'attention',
  accepted: 'progress',
  preparing: 'progress',
  ready: 'progress',
  out_for_delivery: 'progress',
  delivered: 'success',
  rejected: 'neutral',
  cancelled: 'neutral',
};

/** @param {{ status: OrderStatus }} props */
export function StatusBadge({ status }) {
  return <Badge tone={TONES[status]} label={useWords().t(`status.${status}`)} />;
}
