// The wide layout, for a counter PC or a tablet: a rail, and a list beside its detail.
import { useSyncExternalStore } from 'react';
import { Dimensions } from 'react-native';

const WIDE_FROM = 900;

export const isWide = () => Dimensions.get('window').width >= WIDE_FROM;

/** @param {() => void} onChange */
function onResize(onChange) {
  const subscription = Dimensions.addEventListener('change', onChange);
  return () => subscription.remove();
}

export const useWide = () => useSyncExternalStore(onResize, isWide);
