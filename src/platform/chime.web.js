import { Asset } from 'expo-asset';
import sound from '../../assets/new-order.wav';

/** Rejects where the browser allows no sound before the first click. */
export const chime = () => new Audio(Asset.fromModule(sound).uri).play();
