import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo } from 'react';
import { RowAction, SteadyRows, useSteadyRows } from '@kit/list/SteadyRows';
import { ConversationRow } from '@shop/chat/ConversationRow';
import { PagedList } from '@shop/PagedList';
import { useServerClock } from '@shop/useServerClock';
import { dayOf } from '../../../../utils/time.js';
import { useWords } from '../../../i18n/useWords';
import { useAppSelector } from '../../../state/hooks';
import { AS_KEPT } from '../../../state/requests/api';
import { useConversationsInfiniteQuery } from '../../../state/requests/chatApi';
import { useList } from '../../../state/views/list';
import { useOpenId } from '../../useOpenId';

/** @param {Omit<Parameters<typeof ConversationRow>[0], 'outgoing' | 'draft' | 'current'>} props */
function InboxRow(props) {
  const { id } = props.conversation.customer;
  const draft = useAppSelector(({ outbox }) => outbox.drafts[id]);
  const last = useAppSelector(({ outbox }) => outbox.outgoing.findLast(({ customer }) => customer.id === id));
  return (
    <RowAction id={id}>
      <ConversationRow
        {...props}
        current={useOpenId() === id}
        draft={draft}
        outgoing={last && { text: last.text, progress: last.status === 'unsent' ? 'unsent' : 'sending' }}
      />
    </RowAction>
  );
}

/** The store's conversations, latest first. */
export function Inbox() {
  const { t } = useWords();
  const today = dayOf(useServerClock());
  const { navigate } = /** @type {import('../../routes').TabProps['navigation']} */ (useNavigation());
  const open = useCallback((/** @type {string} */ id) => navigate('Chat', { id }), [navigate]);

  const list = useList(useConversationsInfiniteQuery(undefined, AS_KEPT));
  const latest = useMemo(() => list.items.map((row) => ({ ...row, id: row.customer.id })), [list.items]);
  const { rows, frame } = useSteadyRows(latest);

  return (
    <SteadyRows {...frame}>
      <PagedList
        list={{ ...list, items: rows }}
        renderItem={({ item }) => <InboxRow conversation={item} today={today} onOpen={open} />}
        empty={{ icon: 'message-square', title: t('chat.inbox.empty'), hint: t('chat.inbox.emptyHint') }}
      />
    </SteadyRows>
  );
}
