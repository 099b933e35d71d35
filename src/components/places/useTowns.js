import { useEffect, useState } from 'react';

/** Each look-up can cost one of GeoNames' calls, so it waits for a pause in the typing. */
const PAUSE_MS = 350;

/**
 * The towns for a name or a postal code. Until it is `settled`, they are those of the query before.
 * @param {import('../../state/views/useMapSetting').MapSetting['findTowns']} findTowns
 * @param {string} query Empty for none.
 */
export function useTowns(findTowns, query) {
  const [answer, setAnswer] = useState(
    /** @type {Partial<Awaited<ReturnType<typeof findTowns>>> & { query?: string }} */ ({}),
  );
  useEffect(() => {
    if (query === '') return undefined;
    let wanted = true;
    const pause = setTimeout(async () => {
      const found = await findTowns(query);
      if (wanted) setAnswer({ ...found, query });
    }, PAUSE_MS);
    return () => {
      wanted = false;
      clearTimeout(pause);
    };
  }, [findTowns, query]);
  const { towns = [], failure } = query === '' ? {} : answer;
  return { towns, failure, settled: query !== '' && answer.query === query };
}
