import type {Drug} from '@modules/catalog/types';
import type {Settings} from '../types';

/** The default doses of `drug` in `drug.unit`, by dose number. The last value repeats. */
export function getDefaultDoses(
  settings: Settings,
  drug: Drug,
): readonly number[] {
  return settings.defaultDoses[drug.id] ?? drug.defaultDoses;
}
