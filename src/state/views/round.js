// What a courier's screens read.
import sumBy from 'lodash/sumBy';
import { deliveryCache } from '../cache/deliveryCache';
import { useAppSelector } from '../hooks';
import { AS_KEPT, failureIn } from '../requests/api';
import {
  useCourierStoresQuery,
  useDeliveriesInfiniteQuery,
  useDeliveryQuery,
} from '../requests/deliveriesApi';
import { useList } from './list';

/** @param {import('../requests/deliveriesApi').DeliveryFilter} filter One that is kept. */
export const useDeliveries = (filter) => useList(useDeliveriesInfiniteQuery(filter, AS_KEPT));

/** Nothing once it has been taken away. The caller draws again only when this delivery changes. @param {string} id */
export const useKnownDelivery = (id) => useAppSelector((state) => deliveryCache.newest(state).get(id));

/** @param {string} id */
export function useDelivery(id) {
  const query = useDeliveryQuery(id);
  const failure = failureIn(query);
  return {
    delivery: useKnownDelivery(id),
    takenAway: query.currentData === null || failure?.code === 'not_found',
    failure,
    refetch: query.refetch,
  };
}

export function useCourierStores() {
  const query = useCourierStoresQuery(undefined, AS_KEPT);
  const stores = query.data?.items;
  return {
    stores,
    cashHeld: stores && sumBy(stores, 'cashHeld'),
    failure: failureIn(query),
    refetch: query.refetch,
  };
}
