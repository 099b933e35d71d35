/**
 * What one server tells all servers, itself included, once a transaction has committed.
 * It holds ids alone: a server on which a recipient is listening reads the rows.
 * @typedef {object} Signal
 * @property {import('../../utils/types.js').ChangeEvent['type'] | 'ready' | 'sessions.ended'} type
 * @property {string[]} to The profiles whose sockets hear of it.
 * @property {string} [storeId] The store that the rows belong to.
 * @property {string[]} [ids] The rows that changed.
 */

/**
 * `gap` says that signals may have been missed.
 * @typedef {import('node:events').EventEmitter<{ signal: [Signal], gap: [] }>} Signals
 */

/** Gathers a transaction's signals. Those that differ only in their ids become one. */
export function gatherSignals() {
  /** @type {Map<string, Signal & { ids: string[] }>} */
  const gathered = new Map();
  return {
    /** @param {Signal} signal */
    announce({ ids = [], ...address }) {
      const key = JSON.stringify(address);
      const signal = gathered.get(key) ?? { ...address, ids: [] };
      gathered.set(key, signal);
      for (const id of ids) signal.ids.push(id);
    },
    announced: () => [...gathered.values()],
  };
}
