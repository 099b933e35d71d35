// The sockets open on this server, and what each of them is told.
import chunk from 'lodash/chunk.js';
import groupBy from 'lodash/groupBy.js';
import { SOCKET_UNAUTHORIZED } from '../../utils/errorCodes.js';
import { liveSessions } from '../accounts/sessions.js';
import { CourierReader } from '../db/courier.js';
import { ShopReader } from '../db/shop.js';
import { LOADERS } from './loaders.js';

/** @import { WebSocket } from 'ws' */
/** @import { LiveEvent } from '../../utils/types.js' */
/** @import { Database } from '../db/database.js' */
/** @import { Signal } from '../db/signals.js' */

/** @typedef {{ socket: WebSocket, sessionId: string }} Listener */

const BATCH = 100;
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
    this.#db = database.db;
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
    return { tell: (/** @type {LiveEvent} */ event) => send([listener], event) };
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

  /** Nothing is read for a recipient who has no socket here. @param {Signal} signal */
  #hear(signal) {
    for (const profileId of signal.to.filter((id) => this.#listeners.has(id))) {
      const queue = this.#queues.get(profileId);
      if (queue) queue.push(signal);
      else void this.#drain(profileId, [signal]);
    }
  }

  /**
   * Delivers one recipient's signals. Those that come meanwhile share their reads.
   * @param {string} profileId
   * @param {Signal[]} queue
   */
  async #drain(profileId, queue) {
    this.#queues.set(profileId, queue);
    while (queue.length > 0) {
      try {
        await this.#deliver(profileId, queue.splice(0));
      } catch (err) {
        this.#log.error({ err }, 'Live events were lost, so their sockets are told to refetch');
        send(this.#of(profileId), { type: 'ready' });
      }
    }
    this.#queues.delete(profileId);
  }

  /** @param {string} profileId @param {Signal[]} signals */
  async #deliver(profileId, signals) {
    const byType = groupBy(signals, 'type');
    if (byType['sessions.ended']) await this.dropEnded(this.#of(profileId));

    const courier = new CourierReader(this.#db, profileId);
    for (const [type, load] of Object.entries(LOADERS)) {
      for (const [storeId, ofStore] of Object.entries(groupBy(byType[type], 'storeId'))) {
        const shop = new ShopReader(this.#db, storeId);
        const changedIds = ofStore.flatMap(({ ids = [] }) => ids);
        for (const ids of chunk(changedIds, BATCH)) {
          for (const event of await load({ shop, courier }, ids)) send(this.#of(profileId), event);
        }
      }
    }
  }
}
