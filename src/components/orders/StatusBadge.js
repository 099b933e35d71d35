import { Badge } from '@kit/Badge';
import { listedStatus } from '../../../utils/orders/orderStatus.js';
import { statusText } from '../../i18n/status';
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

/** @param {{ order: import('../../../utils/orders/orderStatus.js').Standing }} props */
export function StatusBadge({ order }) {
  return <Badge tone={STATUS_TONES[listedStatus(order)]} label={statusText(useWords(), order)} />;
}
