import type * as ExpoAudio from 'expo-audio';
import {noop} from 'rxjs';
import alertAsset from '@assets/sounds/alert.wav';
import cueAsset from '@assets/sounds/cue.wav';
import metronomeAsset from '@assets/sounds/metronome.wav';
import type {SoundName, SoundPlayer} from '@services/SoundPlayer';

const SOUND_ASSETS: Record<SoundName, number> = {
  alert: alertAsset,
  cue: cueAsset,
};

export function createSoundPlayer(library: typeof ExpoAudio): SoundPlayer {
  const tonePlayers: Partial<Record<SoundName, ExpoAudio.AudioPlayer>> = {};
  let metronomePlayer: ExpoAudio.AudioPlayer | undefined;

  // `allowsRecording` selects the iOS category that the recognizer also uses,
  // and `mixWithOthers` leaves Android's audio focus untouched.
  library
    .setAudioModeAsync({
      playsInSilentMode: true,
      allowsRecording: true,
      interruptionMode: 'mixWithOthers',
    })
    .catch(noop);

  function createPlayer(asset: number) {
    // Deactivating the audio session after playback would stop recognition.
    return library.createAudioPlayer(asset, {keepAudioSessionActive: true});
  }

  async function playTone(sound: SoundName) {
    const player = (tonePlayers[sound] ??= createPlayer(SOUND_ASSETS[sound]));
    if (player.currentTime > 0) {
      await player.seekTo(0);
    }
    player.play();
  }

  function stopMetronome() {
    // expo-audio resumes paused players on return to the foreground, so a
    // stopped player is released.
    metronomePlayer?.pause();
    metronomePlayer?.remove();
    metronomePlayer?.release();
    metronomePlayer = undefined;
  }

  // On iOS `play` throws during a phone call. A sound is never the only signal,
  // so the failure is not propagated.
  return {
    play(sound) {
      playTone(sound).catch(noop);
    },
    startMetronome() {
      if (metronomePlayer) {
        return;
      }
      try {
        metronomePlayer = createPlayer(metronomeAsset);
        metronomePlayer.loop = true;
        metronomePlayer.play();
      } catch {
        stopMetronome();
      }
    },
    stopMetronome,
  };
}
