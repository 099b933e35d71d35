// A list's filters are its route's parameters, so a browser shows them in the address and a reload keeps them.
import { useNavigation, useRoute } from '@react-navigation/native';
import mapValues from 'lodash/mapValues';
import { useCallback, useEffectEvent, useLayoutEffect } from 'react';
import { LIMITS } from '../../utils/limits.js';
import { useSearch } from './useSearch';

/** @typedef {Record<string, string | undefined>} Filters */

/**
 * The filters, and the function that changes some of them. An empty one is dropped. They can come from a typed
 * address, so check each against what the list offers.
 * @returns {[Filters, (changes: Filters) => void]}
 */
export function useFilters() {
  const navigation = /** @type {import('@react-navigation/native').NavigationProp<{ List: Filters }>} */ (
    useNavigation()
  );
  const change = useCallback(
    (/** @type {Filters} */ changes) =>
      navigation.setParams(mapValues(changes, (value) => value || undefined)),
    [navigation],
  );
  const params = /** @type {Record<string, unknown> | undefined} */ (useRoute().params);
  return [mapValues(params, (value) => (typeof value === 'string' ? value : undefined)), change];
}

/** `useSearch`, with its query kept as the filter `q`. */
export function useSearchFilter() {
  const [filters, change] = useFilters();
  const kept = filters.q?.slice(0, LIMITS.name).trim() ?? '';
  const search = useSearch(kept);

  // Each follows the other: the field is typed in, and a link can set the filter.
  const keep = useEffectEvent((/** @type {string} */ q) => q !== kept && change({ q }));
  const show = useEffectEvent((/** @type {string} */ q) => q !== search.query && search.onChange(q));
  useLayoutEffect(() => void keep(search.query), [search.query]);
  useLayoutEffect(() => void show(kept), [kept]);
  return search;
}
