import { progressOf } from '@shop/chat/Ticks';
import { dayOf } from '../../../../utils/time.js';
import { seemsStored } from '../../../state/chat/outbox';

/** @import { Message } from '../../../../utils/types.js' */
/** @import { Outgoing } from '../../../state/chat/outbox' */

/**
 * @typedef {object} ThreadRow
 * @property {string} id
 * @property {string} text
 * @property {string | number} at
 * @property {import('@shop/chat/Ticks').Progress} [progress]
 * @property {Outgoing} [unsent]
 * @property {string} [newDay] The day that it opens.
 * @property {boolean} first Of a run from one side.
 */

/** Zone rules are slow, and a thread is laid out again for each message. @type {WeakMap<Message, string>} */
const days = new WeakMap();

/** @param {Message} message */
function daySent(message) {
  const day = days.get(message) ?? dayOf(message.sentAt);
  days.set(message, day);
  return day;
}

/**
 * A thread's bubbles, newest first. What the server does not have yet comes after all that it has.
 * @param {Message[]} messages Newest first.
 * @param {Outgoing[]} outgoing Oldest first.
 * @returns {ThreadRow[]}
 */
export function threadRows(messages, outgoing) {
  const stored = messages.map((message) => ({
    id: message.id,
    text: message.text,
    at: message.sentAt,
    day: daySent(message),
    progress: progressOf(message),
  }));
  const pending = outgoing
    .filter((one) => !seemsStored(one, messages))
    .map((one) => ({
      id: one.key,
      text: one.text,
      at: one.writtenAt,
      day: dayOf(one.writtenAt),
      .../** @type {Pick<ThreadRow, 'progress' | 'unsent'>} */ (
        one.status === 'unsent' ? { progress: 'unsent', unsent: one } : { progress: 'sending' }
      ),
    }));

  return [...pending.reverse(), ...stored].map(({ day, ...row }, index, all) => {
    const before = all.at(index + 1);
    const newDay = before?.day === day ? undefined : day;
    return { ...row, newDay, first: newDay !== undefined || !before?.progress !== !row.progress };
  });
}
