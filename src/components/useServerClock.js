import { useEffect, useState } from 'react';
import { serverNow, watchClock } from '../platform/clock';

const TICK_MS = 10_000;

/** The server's time. The caller draws again as it passes, and when it is corrected. */
export function useServerClock() {
  const [now, setNow] = useState(serverNow);
  useEffect(() => {
    const tick = () => setNow(serverNow());
    const timer = setInterval(tick, TICK_MS);
    const stopWatching = watchClock(tick);
    return () => {
      clearInterval(timer);
      stopWatching();
    };
  }, []);
  return now;
}
