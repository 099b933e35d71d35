import { skipToken } from '@reduxjs/toolkit/query';
import { useImperativeHandle, useMemo, useRef, useState } from 'react';
import { View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { Button } from '@kit/Button';
import { EmptyState, Loading } from '@kit/EmptyState';
import { Icon } from '@kit/Icon';
import { useConfirm } from '@kit/overlays/Confirm';
import { Stack } from '@kit/Stack';
import { Tap } from '@kit/Tap';
import { radius, space, themed } from '@kit/theme';
import { FromBottom } from '@kit/thread/FromBottom';
import { Bubble } from '@shop/chat/Bubble';
import { UnreadCount } from '@shop/chat/ConversationRow';
import { dayMark } from '@shop/chat/days';
import { Mark, UnsentChoices } from '@shop/chat/marks';
import { useServerClock } from '@shop/useServerClock';
import { dayOf } from '../../../../utils/time.js';
import { useWords } from '../../../i18n/useWords';
import { messageDiscarded, outgoingChanged } from '../../../state/chat/outbox';
import { useAppDispatch, useAppSelector, useOnline } from '../../../state/hooks';
import { useOlderMessagesQuery } from '../../../state/requests/chatApi';
import { threadRows } from './threadRows';
import { useReading } from './useReading';

/** @import { Customer, Message } from '../../../../utils/types.js' */

const useStyles = themed((colors) => ({
  thread: { flex: 1, backgroundColor: colors.land },
  retry: { alignSelf: 'center' },
  down: {
    position: 'absolute',
    bottom: space.md,
    end: space.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: 10,
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
}));

/** @param {Message} message */
const isUnread = ({ sender, readAt }) => sender === 'customer' && !readAt;

/** @param {{ outgoing: import('../../../state/chat/outbox').Outgoing }} props */
function Unsent({ outgoing: { key, failure } }) {
  const { t } = useWords();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  async function discard() {
    const question = { title: t('chat.discardTitle'), message: t('chat.discardMessage') };
    if (await confirm({ ...question, yes: t('chat.discard'), no: t('chat.keep'), danger: true }))
      dispatch(messageDiscarded(key));
  }
  return (
    <UnsentChoices
      failure={failure}
      online={useOnline()}
      onRetry={() => dispatch(outgoingChanged({ key, status: 'waiting', failure: undefined }))}
      onDiscard={discard}
    />
  );
}

/**
 * Stands over the oldest message while there are older ones, and fetches them when it is near.
 * @param {{ customerId: string, cursor: string, near: boolean, refetch: () => unknown, failed: boolean }} props
 */
function Older({ customerId, cursor, near, refetch, failed }) {
  const { t } = useWords();
  const styles = useStyles();
  const online = useOnline();
  const asks = near && online && cursor !== '';
  const older = useOlderMessagesQuery(asks ? { customerId, cursor } : skipToken);
  if (!online) return <Mark label={t('chat.olderNotKept')} />;
  if (!(asks ? older.isError : failed)) return <Loading label={t('common.loading')} />;
  return (
    <View style={styles.retry}>
      <Button kind="plain" small label={t('chat.loadOlder')} onPress={asks ? older.refetch : refetch} />
    </View>
  );
}

/**
 * @param {object} props
 * @param {Customer} props.customer
 * @param {import('../../../state/chat/threads').Thread} props.thread
 * @param {{ isFresh: boolean, failed: boolean, refetch: () => unknown }} props.newest Its newest page. Until that
 *   has come, what the device kept may lack messages, so nothing is marked as read.
 * @param {import('react').Ref<{ toBottom(): void }>} props.ref
 */
export function Thread({ customer: { id, name }, thread: { messages, nextCursor }, newest, ref }) {
  const words = useWords();
  const { t } = words;
  const styles = useStyles();
  const today = dayOf(useServerClock());
  const outgoing = useAppSelector(
    ({ outbox }) => outbox.outgoing.filter(({ customer }) => customer.id === id),
    shallowEqual,
  );
  const rows = useMemo(() => threadRows(messages, outgoing), [messages, outgoing]);

  const list = useRef(/** @type {{ toBottom(): void } | null} */ (null));
  const toBottom = () => list.current?.toBottom();
  useImperativeHandle(ref, () => ({ toBottom }));
  const [nearTop, setNearTop] = useState(false);
  const [atBottom, setAtBottom] = useState(true);
  const [seenId, setSeenId] = useState('');

  const seenIndex = rows.findIndex((row) => row.id === seenId);
  const below = new Set(rows.slice(0, seenIndex < 0 ? rows.length : seenIndex).map((row) => row.id));
  const unread = messages.filter(isUnread);
  useReading(id, newest.isFresh ? unread.find((message) => !below.has(message.id))?.id : undefined);
  const unreadBelow = unread.filter((message) => below.has(message.id)).length;

  // Where the unread messages began stays marked for as long as the thread is open.
  const [firstUnread, setFirstUnread] = useState(/** @type {string | undefined} */ (undefined));
  if (firstUnread === undefined && newest.isFresh) setFirstUnread(unread.at(-1)?.id ?? '');

  /** @param {import('./threadRows').ThreadRow} row */
  const renderRow = ({ id: rowId, newDay, unsent, ...bubble }) => (
    <Stack>
      {newDay !== undefined && <Mark label={dayMark(words, newDay, today)} />}
      {rowId === firstUnread && <Mark unread label={t('chat.firstUnread')} />}
      <Bubble {...bubble} name={name} />
      {unsent && <Unsent outgoing={unsent} />}
    </Stack>
  );

  const start =
    rows.length > 0 ? null : (
      <EmptyState icon="message-square" title={t('chat.empty')} hint={t('chat.emptyHint', { name })} />
    );

  return (
    <View style={styles.thread}>
      <FromBottom
        ref={list}
        label={t('chat.title')}
        items={rows}
        renderItem={renderRow}
        top={
          nextCursor === null ? (
            start
          ) : (
            <Older customerId={id} cursor={nextCursor} near={nearTop} {...newest} />
          )
        }
        onNearTop={setNearTop}
        onAtBottom={setAtBottom}
        onSeen={setSeenId}
      />
      {!atBottom && (
        <Tap
          aria-label={unreadBelow > 0 ? t('chat.unread', { count: unreadBelow }) : t('chat.toNewest')}
          onPress={toBottom}
          style={styles.down}
        >
          {unreadBelow > 0 && <UnreadCount count={unreadBelow} />}
          <Icon name="chevrons-down" size={22} color="muted" />
        </Tap>
      )}
    </View>
  );
}
