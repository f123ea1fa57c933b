export type SoundName = 'alert' | 'cue';

/** Playback that leaves speech recognition running. */
export interface SoundPlayer {
  play(sound: SoundName): void;
  /** Loops a 110/min beat. Idempotent, like `stopMetronome`. */
  startMetronome(): void;
  stopMetronome(): void;
}
