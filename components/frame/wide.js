// The wide layout, for a counter PC or a tablet: a rail, and a list beside its detail.
import { createContext, useContext, useSyncExternalStore } from 'react';
import { Dimensions } from 'react-native';

const WIDE_FROM = 900;

export const isWide = () => Dimensions.get('window').width >= WIDE_FROM;

/** @param {() => void} onChange */
function onResize(onChange) {
  const subscription = Dimensions.addEventListener('change', onChange);
  return () => subscription.remove();
}

export const useWide = () => useSyncExternalStore(onResize, isWide);

const BesideList = createContext(false);

export const BesideListProvider = BesideList.Provider;

/** True in a screen whose list is in view beside it, with a header of its own. */
export const useBesideList = () => useContext(BesideList);
