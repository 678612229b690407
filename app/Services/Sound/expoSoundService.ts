import { once } from 'es-toolkit';
import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import type { SoundService } from './SoundService';

const getPlayer = once(() => createAudioPlayer(require('@Assets/Sounds/rest-end.wav')));

export const expoSoundService: SoundService = {
  async playRestEndSound() {
    // expo-video changes the shared iOS audio session, so the mode is set before every play.
    await setAudioModeAsync({
      interruptionMode: 'mixWithOthers',
      playsInSilentMode: true,
      shouldPlayInBackground: false,
    });
    const player = getPlayer();
    await player.seekTo(0);
    player.play();
  },
};
