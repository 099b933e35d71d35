import throttle from 'lodash/throttle';
import { inboxStartedOffline } from '../chat/messageNews';
import { chatOnDisk } from '../chat/onDisk';
import { sendingEffects } from '../chat/sending';
import { chatChanged, messageStored } from '../news';
import { api } from '../requests/api';
import { chatApi, unreadIn } from '../requests/chatApi';
import { overReplies } from './listCache';
import { itemsOf } from './pages';

/** @import { Conversation } from '../../../utils/types.js' */
/** @import { Arrival } from '../chat/messageNews' */
/** @import { Pages } from '../requests/api' */

/** In a rush of messages, the unread counts are fetched at this pace. */
const RECOUNT_MS = 500;

const { conversations, markRead } = chatApi.endpoints;
const selectInbox = conversations.select();

export const KEPT_CHAT = { conversations: { endpoint: conversations } };

/**
 * Puts a message's conversation where a fresh inbox would have it. One that the inbox has counted changes nothing.
 * @param {Pages<Conversation>} inbox
 * @param {Arrival} arrival
 * @returns {Pages<Conversation>}
 */
export function withMessage(inbox, { message, customer }) {
  const known = itemsOf(inbox).find((row) => row.customer.id === customer.id);
  if (known && known.lastMessage.seq >= message.seq) return inbox;
  const unread = message.sender === 'customer' && !message.readAt ? 1 : 0;
  const row = {
    customer: known?.customer ?? customer,
    lastMessage: message,
    unreadCount: (known?.unreadCount ?? 0) + unread,
  };
  const [first, ...later] = inbox.pages.map((page) => ({
    ...page,
    items: page.items.filter((other) => other !== known),
  }));
  const items = [row, ...first.items].sort((a, b) => b.lastMessage.seq - a.lastMessage.seq);
  const top = { ...first, items, unreadCount: unreadIn(inbox) + unread };
  return { ...inbox, pages: [top, ...later] };
}

/**
 * Whether only the server knows a message's count: its row lies beyond the pages loaded, or it was overtaken.
 * @param {Pages<Conversation>} inbox
 * @param {Arrival} arrival
 */
function needsRecount(inbox, { message, customer }) {
  const known = itemsOf(inbox).find((row) => row.customer.id === customer.id);
  if (!known) return inbox.pages.at(-1)?.nextCursor !== null;
  return message.sender === 'customer' && known.lastMessage.seq > message.seq;
}

/** @param {import('../effects').On} on */
export function chatEffects(on) {
  const recount = throttle((dispatch) => dispatch(api.util.invalidateTags(['Conversations'])), RECOUNT_MS);

  /** @param {Arrival[]} arrivals @returns {import('../requests/api').Thunk} */
  const place = (arrivals) => (dispatch, getState) => {
    const inbox = selectInbox(getState()).data;
    if (!inbox) return;
    if (arrivals.some((arrival) => needsRecount(inbox, arrival))) recount(dispatch);
    const placed = arrivals.reduce(withMessage, inbox);
    if (placed !== inbox) dispatch(chatApi.util.updateQueryData('conversations', undefined, () => placed));
  };

  on({
    actionCreator: chatChanged,
    effect({ payload: events }, { dispatch }) {
      const arrivals = events.filter((event) => event.type === 'message.created');
      if (arrivals.length > 0) dispatch(overReplies([conversations.name], place(arrivals)));
      const read = events.filter((event) => event.type === 'message.read');
      if (read.length === 0) return;
      dispatch(api.util.invalidateTags(read.map(({ customerId: id }) => ({ type: 'Messages', id }))));
      recount(dispatch);
    },
  });
  on({
    actionCreator: messageStored,
    effect: ({ payload }, { dispatch }) => dispatch(overReplies([conversations.name], place([payload]))),
  });
  on({ matcher: markRead.matchFulfilled, effect: (_action, { dispatch }) => void recount(dispatch) });
  on({
    matcher: conversations.matchRejected,
    effect({ payload: failure }, { dispatch, getState }) {
      if (!failure) return;
      dispatch(inboxStartedOffline(itemsOf(selectInbox(getState()).data)[0]?.lastMessage.seq ?? 0));
    },
  });

  sendingEffects(on);
  chatOnDisk(on);
}
