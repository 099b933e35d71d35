import { useCallback } from 'react';
import { SteadyRows, useSteadyRows } from '@kit/list/SteadyRows';
import { StageHeading } from '@shop/orders/StageHeading';
import { PagedList } from '@shop/PagedList';
import { isLate, nextStep } from '../../../../utils/orders/queue.js';
import { dueText } from '../../../i18n/due';
import { useWords } from '../../../i18n/useWords';
import { useOnline } from '../../../state/hooks';
import { useOpenId } from '../../useOpenId';
import { StepDialog } from '../steps/StepDialog';
import { StepFailure } from '../steps/StepFailure';
import { useOrderSteps } from '../steps/useOrderSteps';
import { QueueRow } from './QueueRow';

/** @import { Line } from './useListedOrders' */

/** @param {Line} line */
const kindOf = (line) => ('stage' in line ? 'heading' : 'order');

/**
 * Orders that are worked from their rows. Failures are told under the list, where they move no row.
 * @param {object} props
 * @param {import('@shop/PagedList').Paged<Line>} props.list
 * @param {string} props.filter
 * @param {number} props.now
 * @param {import('@kit/EmptyState').EmptyStateProps} props.empty
 * @param {import('react').ReactElement} [props.header]
 * @param {(id: string) => void} props.onOpen
 */
export function OrderList({ list, filter, now, empty, header, onOpen }) {
  const { t, format } = useWords();
  const online = useOnline();
  const openId = useOpenId();
  const { rows, keep, frame } = useSteadyRows(list.items, filter);
  const steps = useOrderSteps(keep);
  const { couriers, attempts, take, forget } = steps;

  const renderItem = useCallback(
    (/** @type {{ item: Line }} */ { item }) =>
      'stage' in item ? (
        <StageHeading stage={item.stage} count={item.count} />
      ) : (
        <QueueRow
          order={item}
          step={nextStep(item, couriers)}
          attempt={attempts[item.id]}
          due={dueText({ t, format }, item, now)}
          late={isLate(item, now)}
          online={online}
          current={item.id === openId}
          onOpen={onOpen}
          onStep={take}
        />
      ),
    [couriers, attempts, t, format, now, online, openId, onOpen, take],
  );

  return (
    <>
      <SteadyRows {...frame}>
        <PagedList
          list={{ ...list, items: rows }}
          filter={filter}
          kindOf={kindOf}
          renderItem={renderItem}
          empty={empty}
          header={header}
        />
      </SteadyRows>
      {Object.entries(attempts).map(
        ([id, attempt]) =>
          attempt?.failure && <StepFailure key={id} id={id} attempt={attempt} onDismiss={() => forget(id)} />,
      )}
      <StepDialog steps={steps} />
    </>
  );
}
