import rhythmLabels from '@assets/catalog/rhythms.json';
import {NON_SHOCKABLE_RHYTHMS, SHOCKABLE_RHYTHMS, type Rhythm} from '../types';

export function getRhythmLabel(rhythm: Rhythm): string {
  return rhythmLabels[rhythm];
}

export function isShockableRhythm(rhythm: Rhythm): boolean {
  return SHOCKABLE_RHYTHMS.some(shockable => shockable === rhythm);
}

export function isNonShockableRhythm(rhythm: Rhythm): boolean {
  return NON_SHOCKABLE_RHYTHMS.some(nonShockable => nonShockable === rhythm);
}
