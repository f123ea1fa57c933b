export type HapticPattern = 'confirmation' | 'shock' | 'alert';

export interface Haptics {
  play(pattern: HapticPattern): void;
}
