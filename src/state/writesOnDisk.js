// The app may be closed while a write is on its way. The next start finds out how it ended.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { findOut } from './findOut';
import { changes, listen } from './listen';
import { writeChanged, writeNoted } from './writes';

const WRITES = 'account.writes';
/** The server forgets a key after a week, and could then no longer say. */
const KEPT_MS = 6 * 24 * 3_600_000;

/** Gives the function that stops it. @param {import('./store').AppStore} store */
export const keepWrites = ({ dispatch }) =>
  dispatch(
    listen({
      predicate: changes((state) => state.writes),
      effect: (_action, { getState }) =>
        AsyncStorage.setItem(WRITES, JSON.stringify(Object.values(getState().writes))).catch(console.warn),
    }),
  );

/** @param {import('./store').AppDispatch} dispatch */
export async function restoreWrites(dispatch) {
  /** @type {import('./writes').Write[]} */
  const stored = JSON.parse((await AsyncStorage.getItem(WRITES)) ?? '[]');
  const recent = stored.filter(({ sentAt }) => Date.now() - sentAt < KEPT_MS);
  await Promise.all(
    recent.map(async (write) => {
      dispatch(writeNoted({ ...write, left: true }));
      if (write.outcome === 'saved' || write.outcome === 'late' || write.refusal) return;
      const found = await dispatch(findOut(write));
      dispatch(writeChanged({ key: write.key, outcome: found ? 'saved' : 'unsaved' }));
    }),
  );
}
