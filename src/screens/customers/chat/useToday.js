import { useEffect, useState } from 'react';
import { MINUTE_MS, dayOf } from '../../../../utils/time.js';
import { serverNow, watchClock } from '../../../platform/clock';

/** The date in Morocco. The caller draws again only when that changes. */
export function useToday() {
  const [today, setToday] = useState(() => dayOf(serverNow()));
  useEffect(() => {
    const look = () => setToday(dayOf(serverNow()));
    const timer = setInterval(look, MINUTE_MS / 6);
    const stopWatching = watchClock(look);
    return () => {
      clearInterval(timer);
      stopWatching();
    };
  }, []);
  return today;
}
