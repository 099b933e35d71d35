import sum from 'lodash/sum';
import { Notice } from '@kit/Notice';
import { useWords } from '../../../i18n/useWords';
import { useOpenOrders } from '../../../state/views/orders';

/** Open orders load newest first. Past what loads by itself, the queue must say that the longest waits are missing. */
export function Backlog() {
  const { t, format } = useWords();
  const { items, counts = {}, isCutShort, fetching, fetchMore } = useOpenOrders();
  const missing = sum(Object.values(counts)) - items.length;
  if (!isCutShort || missing <= 0) return null;
  return (
    <Notice
      tone="note"
      text={t('queue.backlog', { missing: format.whole(missing) })}
      action={{ label: t('queue.loadOlder'), busy: fetching, onPress: fetchMore }}
    />
  );
}
