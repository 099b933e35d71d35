// Judges the link by one small request, so that a slow or failed query does not turn the whole app offline.
import throttle from 'lodash/throttle';
import { api } from './requests/api';
import { answered, linkDoubted, unanswered } from './connection';
import { send } from './requests/http';
import { listen } from './listen';

/** @import { AppStore } from './store' */

const PATIENCE_MS = 5_000;
const PROBE_PACE_MS = 1_000;
const RETRY_MS = 3_000;

/** Gives the function that stops it. @param {AppStore} store */
export function watchLink({ dispatch, getState }) {
  let watching = true;

  const probe = throttle(async () => {
    const { answers } = getState().connection;
    const giveUp = () => watching && getState().connection.answers === answers && dispatch(unanswered());
    // An answer that comes after this still counts.
    const impatience = setTimeout(giveUp, PATIENCE_MS);
    const { error } = await send({ url: '/health' });
    clearTimeout(impatience);
    if (error?.code === 'offline') giveUp();
    else if (watching) dispatch(answered({ failing: error !== undefined }));
  }, PROBE_PACE_MS);

  const stopListening = dispatch(listen({ actionCreator: linkDoubted, effect: () => void probe() }));
  const retries = setInterval(() => {
    const { online, failing } = getState().connection;
    if (!online || failing) probe();
    if (online) dispatch(api.util.invalidateTags(['Unanswered']));
  }, RETRY_MS);

  return () => {
    watching = false;
    probe.cancel();
    clearInterval(retries);
    stopListening();
  };
}
