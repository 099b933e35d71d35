import { useEffect, useReducer } from 'react';
import { nextPriceChange } from '../../../utils/pricing.js';
import { serverNow, watchClock } from '../../platform/clock';

/** Timers overflow after some weeks, and sleep with the phone. */
const LONGEST_WAIT_MS = 60_000;

/**
 * The server's time. The caller draws again when one of these discounts starts or ends.
 * @param {import('../../../utils/types.js').DiscountTerms[]} discounts
 */
export function usePriceClock(discounts) {
  const [ticks, tick] = useReducer((count) => count + 1, 0);
  const now = serverNow();
  const next = nextPriceChange(discounts, now);

  // The offline copy is drawn before any reply has corrected the clock.
  useEffect(() => watchClock(tick), []);

  useEffect(() => {
    if (next === Infinity) return undefined;
    const timer = setTimeout(tick, Math.min(next - serverNow(), LONGEST_WAIT_MS));
    return () => clearTimeout(timer);
  }, [next, ticks]);

  return now;
}
