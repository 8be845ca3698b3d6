import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';

import type { SoundService } from './types';

async function loadPlayer(): Promise<AudioPlayer> {
  // The shop's music keeps playing, and only the app's own setting silences the beep.
  await setAudioModeAsync({ interruptionMode: 'mixWithOthers', playsInSilentMode: true });
  return createAudioPlayer(require('../../../assets/beep.wav'));
}

/** Loads the sound at the first beep, and keeps its player for the life of the app. */
export function createExpoSound(): SoundService {
  let loading: Promise<AudioPlayer> | undefined;

  async function playFromStart(): Promise<void> {
    const player = await (loading ??= loadPlayer());
    // A player stays at the end of its sound.
    await player.seekTo(0);
    player.play();
  }

  return { playBeep: () => void playFromStart().catch(() => undefined) };
}
