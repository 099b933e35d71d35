import { Asset } from 'expo-asset';
import sound from '../../assets/new-order.wav';

/** Buzz, wait, buzz, in milliseconds. */
const BUZZ = [400, 200, 400];

/** Rejects where the browser allows no sound before the first click. */
export function chime() {
  navigator.vibrate?.(BUZZ);
  return new Audio(Asset.fromModule(sound).uri).play();
}
