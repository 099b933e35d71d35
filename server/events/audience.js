// The sockets open on this server, and what each of them is told.
import chunk from 'lodash/chunk.js';
import { SOCKET_UNAUTHORIZED } from '../../utils/errorCodes.js';
import { liveSessions } from '../accounts/sessions.js';
import { ShopReader } from '../db/shop.js';
import { readOrders } from '../orders/orders.js';

/** @import { WebSocket } from 'ws' */
/** @import { LiveEvent } from '../../utils/types.js' */
/** @import { Database, OrderSignal, Signal } from '../db/database.js' */

/** @typedef {{ socket: WebSocket, sessionId: string }} Listener */

const BATCH = 200;
/** A client this far behind is cut off. It reconnects and refetches. */
const MOST_UNSENT_BYTES = 4 * 1024 * 1024;

/** @param {Iterable<Listener>} listeners @param {LiveEvent} event */
function send(listeners, event) {
  const text = JSON.stringify(event);
  for (const { socket } of listeners) {
    if (socket.bufferedAmount > MOST_UNSENT_BYTES) socket.terminate();
    else socket.send(text);
  }
}

export class Audience {
  /** By profile id. @type {Map<string, Set<Listener>>} */
  #listeners = new Map();
  /**
   * By profile id: signals wait here while the ones before them are being delivered.
   * @type {Map<string, Signal[]>}
   */
  #queues = new Map();
  #db;
  #log;

  /** @param {Database} database @param {import('../repeat.js').Log} log */
  constructor(database, log) {
    this.#db = database.background.db;
    this.#log = log;
    database.signals.on('signal', (signal) => this.#hear(signal));
    database.signals.on('gap', () => this.tellEveryone({ type: 'ready' }));
  }

  /** @param {WebSocket} socket @param {import('../accounts/sessions.js').Session} session */
  admit(socket, { id, profileId }) {
    const listener = { socket, sessionId: id };
    const listeners = this.#listeners.get(profileId) ?? new Set();
    this.#listeners.set(profileId, listeners.add(listener));
    socket.once('close', () => {
      listeners.delete(listener);
      if (listeners.size === 0) this.#listeners.delete(profileId);
    });
    send([listener], { type: 'ready' });
  }

  /** @param {LiveEvent} event */
  tellEveryone(event) {
    send(this.#everyone(), event);
  }

  /** Closes the sockets whose sessions have ended. @param {Listener[]} listeners */
  async dropEnded(listeners = this.#everyone()) {
    for (const some of chunk(listeners, BATCH)) {
      const ids = some.map(({ sessionId }) => sessionId);
      const live = await liveSessions(this.#db).select('id').where('id', 'in', ids).execute();
      for (const { socket, sessionId } of some) {
        if (!live.some(({ id }) => id === sessionId)) socket.close(SOCKET_UNAUTHORIZED);
      }
    }
  }

  #everyone() {
    return [...this.#listeners.values()].flatMap((listeners) => [...listeners]);
  }

  /** @param {string} profileId */
  #of(profileId) {
    return [...(this.#listeners.get(profileId) ?? [])];
  }

  /** @param {Signal} signal */
  #hear(signal) {
    const profileId = signal.type === 'sessions.ended' ? signal.profileId : signal.ownerId;
    if (!this.#listeners.has(profileId)) return;
    const queue = this.#queues.get(profileId);
    if (queue) queue.push(signal);
    else void this.#drain(profileId, [signal]);
  }

  /**
   * Delivers one owner's signals in the order of their commits.
   * @param {string} profileId
   * @param {Signal[]} queue
   */
  async #drain(profileId, queue) {
    this.#queues.set(profileId, queue);
    while (queue.length > 0) {
      const signals = queue.splice(0, BATCH);
      const aboutOrders = signals.filter((signal) => signal.type !== 'sessions.ended');
      try {
        if (aboutOrders.length < signals.length) await this.dropEnded(this.#of(profileId));
        if (aboutOrders.length > 0) await this.#deliver(aboutOrders);
      } catch (err) {
        this.#log.error({ err }, 'Live events were lost, so their sockets are told to refetch');
        send(this.#of(profileId), { type: 'ready' });
      }
    }
    this.#queues.delete(profileId);
  }

  /** @param {OrderSignal[]} signals Of one store. */
  async #deliver(signals) {
    const [{ storeId, ownerId }] = signals;
    const orders = await readOrders(
      new ShopReader(this.#db, storeId),
      signals.map(({ order }) => order.id),
    );
    for (const { type, order: state } of signals) {
      const stored = orders.find(({ id }) => id === state.id);
      if (!stored) continue;
      // The order may have moved on since. Each event shows it as its own action left it.
      const rejectReason = state.status === stored.status ? stored.rejectReason : null;
      send(this.#of(ownerId), { type, order: { ...stored, ...state, rejectReason } });
    }
  }
}
