import { useStoreQuery } from '../requests/accountApi';
import { AS_KEPT } from '../requests/api';
import { useCouriersQuery } from '../requests/couriersApi';
import { useAreasQuery, usePromotionsQuery } from '../requests/termsApi';
import { waitingFor } from './list';

/** @import { Area, Promotion, Store } from '../../../utils/types.js' */

export function useStore() {
  const query = useStoreQuery(undefined, AS_KEPT);
  return { ...waitingFor(query), store: query.data };
}

export function useAreas() {
  const query = useAreasQuery(undefined, AS_KEPT);
  return { ...waitingFor(query), areas: query.data?.items };
}

export function usePromotions() {
  const query = usePromotionsQuery(undefined, AS_KEPT);
  return { ...waitingFor(query), promotions: query.data?.items };
}

export function useCouriers() {
  const query = useCouriersQuery(undefined, AS_KEPT);
  return { ...waitingFor(query), couriers: query.data?.items };
}

/** @typedef {{ store: Store, areas: Area[], promotions: Promotion[] }} Terms */

/** All that a delivery is priced and scheduled by, once all of it is at hand. */
export function useTerms() {
  const parts = /** @type {const} */ ([useStore(), useAreas(), usePromotions()]);
  const [{ store }, { areas }, { promotions }] = parts;
  return {
    terms: store && areas && promotions && { store, areas, promotions },
    failure: parts.find(({ failure }) => failure)?.failure,
    refetch: () => Promise.all(parts.map(({ refetch }) => refetch())),
  };
}
