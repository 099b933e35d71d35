import sum from 'lodash/sum';
import { Chip, Chips } from '@kit/fields/Chips';
import { ORDER_STATUSES, isOpenStatus } from '../../../utils/orders/orderStatus.js';
import { useWords } from '../../i18n/useWords';

/** @import { OrderStatus } from '../../../utils/types.js' */
/** @typedef {OrderStatus | 'all' | undefined} Chosen None is the queue. */

/** @type {readonly NonNullable<Chosen>[]} */
export const CHOICES = [...ORDER_STATUSES, 'all'];

/**
 * @param {object} props
 * @param {Chosen} props.chosen
 * @param {Partial<Record<OrderStatus, number>> | undefined} props.counts Of the open orders, once known.
 * @param {(chosen: Chosen) => void} props.onChoose
 */
export function StatusChips({ chosen, counts, onChoose }) {
  const { t } = useWords();
  return (
    <Chips>
      <Chip
        label={t('queue.inProgress')}
        count={counts && sum(Object.values(counts))}
        on={!chosen}
        onPress={() => onChoose(undefined)}
      />
      {ORDER_STATUSES.map((status) => (
        <Chip
          key={status}
          label={t(`queue.stages.${status}`)}
          count={counts && isOpenStatus(status) ? (counts[status] ?? 0) : undefined}
          on={status === chosen}
          onPress={() => onChoose(status)}
        />
      ))}
      <Chip label={t('common.all')} on={chosen === 'all'} onPress={() => onChoose('all')} />
    </Chips>
  );
}
