import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import once from 'lodash/once';
import sound from '../../assets/new-order.wav';

const player = once(async () => {
  // The shop's radio plays on.
  await setAudioModeAsync({ interruptionMode: 'mixWithOthers' });
  return createAudioPlayer(sound);
});

export async function chime() {
  const bell = await player();
  await bell.seekTo(0);
  bell.play();
}
