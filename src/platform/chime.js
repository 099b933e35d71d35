import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import once from 'lodash/once';
import { Vibration } from 'react-native';
import sound from '../../assets/new-order.wav';

/** Wait, buzz, wait, buzz, in milliseconds. */
const BUZZ = [0, 400, 200, 400];

const player = once(async () => {
  // The shop's radio plays on, and the silent switch does not hide an order.
  await setAudioModeAsync({ interruptionMode: 'mixWithOthers', playsInSilentMode: true });
  return createAudioPlayer(sound);
});

export async function chime() {
  // The sound follows the media volume, which may be at zero.
  Vibration.vibrate(BUZZ);
  const bell = await player();
  await bell.seekTo(0);
  bell.play();
}
