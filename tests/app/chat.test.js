import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import fc from 'fast-check';
import { FlatList } from 'react-native';
import { withMessage } from '../../src/state/cache/chatCache';
import { itemsOf } from '../../src/state/cache/pages';
import { withNewest } from '../../src/state/chat/threads';
import * as bidi from '../../utils/bidi.js';
import { fill, launch, see, signedInOwner, tap } from '../support/app/phone.js';
import { FATIMA, KARIM, customerWrites, repliesTo, unreadCount } from '../support/browser/chat.js';

/** Nothing is laid out here, so the list is told the sizes that a phone would measure. */
async function layOutThread() {
  const list = screen.UNSAFE_getAllByType(FlatList).find(({ props }) => props.inverted);
  const layout = (y, height) => ({ nativeEvent: { layout: { x: 0, y, width: 360, height } } });
  const scroller = list.findByType('RCTScrollView');
  fireEvent(scroller, 'layout', layout(0, 600));
  fireEvent(scroller, 'contentSizeChange', 360, 600);
  const cells = list.findAll(({ type, props }) => type === 'View' && props.onFocusCapture && props.onLayout);
  await act(() => cells.forEach((cell, index) => cell.props.onLayout(layout(50 * index, 50))));
}

test('a message is announced, read and answered, and an event redraws only what it changed', async () => {
  const owner = await signedInOwner();
  await customerWrites(owner, KARIM, ['Bonjour']);
  launch();
  await screen.findByLabelText('1 unread message');
  const fatima = await customerWrites(owner, FATIMA, ['واش كاين الحليب؟']);
  await tap(/^Message from/);
  await screen.findByLabelText(/^Fatima, واش كاين الحليب؟/);
  await layOutThread();
  await waitFor(async () => expect(await unreadCount(owner)).toBe(1));

  await fill({ Message: 'Oui, il y en a' });
  await tap('Send');
  await screen.findByLabelText(/^You, Oui, il y en a, .*, Sent$/);
  expect(repliesTo(owner, fatima)).toEqual(['Oui, il y en a']);

  const bubblesDrawn = jest.spyOn(bidi, 'passagesOf');
  owner.markRead(fatima);
  await screen.findByLabelText(/^You, Oui, il y en a, .*, Read$/);
  expect(new Set(bubblesDrawn.mock.calls.flat())).toEqual(new Set(['Oui, il y en a']));

  await tap('Back');
  await tap(/Customers/, 'tab');
  await tap(/^Messages/, 'radio');
  await see('Bonjour');
  const rowsDrawn = jest.spyOn(bidi, 'onOneLine');
  await customerWrites(owner, KARIM, ['Vous êtes là ?']);
  await waitFor(async () => expect(await see('Vous êtes là ?')).toHaveLength(2));
  expect(rowsDrawn.mock.calls.flat()).not.toContain('Oui, il y en a');
});

const holds = (property) => fc.assert(property, { seed: 212, numRuns: 300 });

test('whatever events were missed, a thread with its newest page is the end of the real one, with no hole', () => {
  const PAGE = 3;
  holds(
    fc.property(fc.array(fc.constantFrom('heard', 'missed', 'fetch'), { maxLength: 40 }), (steps) => {
      const real = [];
      let thread = { messages: [], nextCursor: '', wholeUpTo: null };
      for (const step of steps) {
        if (step !== 'fetch') {
          real.unshift({ id: `${real.length}`, seq: 2 * real.length + 1, sender: 'store', readAt: null });
          if (step === 'heard') thread = { ...thread, messages: [real[0], ...thread.messages] };
          continue;
        }
        const items = real.slice(0, PAGE);
        thread = withNewest(thread, { items, nextCursor: real.length > PAGE ? `${items.at(-1).seq}` : null });
        const { messages, nextCursor } = thread;
        expect(messages).toEqual(real.slice(0, Math.max(messages.length, items.length)));
        expect(nextCursor).toBe(messages.length < real.length ? `${messages.at(-1).seq}` : null);
      }
    }),
  );
});

test('an inbox with messages placed in it, even twice, is the one that the server would give', () => {
  const written = fc.array(fc.tuple(fc.constantFrom('a', 'b', 'c'), fc.constantFrom('store', 'customer')));
  function inboxOf(arrivals) {
    const unread = arrivals.filter(({ message }) => message.sender === 'customer');
    const items = [...new Map(arrivals.map((last) => [last.customer.id, last])).values()]
      .sort((a, b) => b.message.seq - a.message.seq)
      .map(({ customer, message }) => ({
        customer,
        lastMessage: message,
        unreadCount: unread.filter((one) => one.customer.id === customer.id).length,
      }));
    return { pages: [{ items, nextCursor: null, unreadCount: unread.length }] };
  }
  holds(
    fc.property(written, fc.nat(10), (all, fetched) => {
      const arrivals = all.map(([id, sender], seq) => ({ customer: { id }, message: { seq, sender } }));
      const placed = [...arrivals, ...arrivals].reduce(withMessage, inboxOf(arrivals.slice(0, fetched)));
      expect(itemsOf(placed)).toEqual(itemsOf(inboxOf(arrivals)));
      expect(placed.pages[0].unreadCount).toBe(inboxOf(arrivals).pages[0].unreadCount);
    }),
  );
});
