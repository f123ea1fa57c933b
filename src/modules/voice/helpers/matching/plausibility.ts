import {getDrug} from '@modules/catalog/helpers/drugs';
import {convertAmount} from '@modules/codes/helpers/amounts';
import type {Quantity, Term} from '../lexicon/types';
import {getDoseUnit, isAmount} from '../termQueries';

/** How far outside its range the number of "ten of epi" is still read as a dose. */
export const STATED_DOSE_TOLERANCE = 10;
const MAX_ENERGY_J = 360;
/** A smaller bare number beside "shock" is a count or a countdown. */
const MIN_BARE_ENERGY_J = 50;
/** A smaller volume is a flush. */
export const MIN_FLUID_ML = 50;
const MAX_FLUID_ML = 5000;
const ML_PER_LITER = 1000;

/** True if the dose is within the drug's range, widened by the factor `tolerance`. */
export function isPlausibleDose(
  drugId: string,
  {value, unit}: Pick<Quantity, 'value' | 'unit'>,
  tolerance = 1,
): boolean {
  const {plausibleDoses, unit: usualUnit} = getDrug(drugId);
  const doseUnit = getDoseUnit(unit ?? usualUnit);
  const dose = doseUnit && convertAmount({value, unit: doseUnit}, usualUnit);
  return (
    typeof dose === 'number' &&
    dose >= plausibleDoses.min / tolerance &&
    dose <= plausibleDoses.max * tolerance
  );
}

export function isEnergy({value, unit}: Quantity): boolean {
  const minimum = unit === 'J' ? 1 : MIN_BARE_ENERGY_J;
  return (
    (!unit || unit === 'J') &&
    Number.isInteger(value) &&
    value >= minimum &&
    value <= MAX_ENERGY_J
  );
}

export function getVolumeMl({value, unit}: Quantity): number {
  return unit === 'L' ? Math.round(value * ML_PER_LITER) : value;
}

export function isVolume({value, unit, per}: Quantity): boolean {
  const volumeMl = getVolumeMl({value, unit});
  const hasVolumeUnit = unit === 'mL' || unit === 'L';
  return (
    !per &&
    volumeMl > 0 &&
    volumeMl <= MAX_FLUID_ML &&
    (hasVolumeUnit || (!unit && value >= MIN_FLUID_ML))
  );
}

/** True if `quantity` could be the dose, energy or value of the concept `head`. */
export function isPlausibleQuantity(head: Term, quantity: Quantity): boolean {
  switch (head.concept?.type) {
    case 'drug':
      return (
        quantity.unit === 'container' ||
        quantity.per !== undefined ||
        isPlausibleDose(head.concept.id, quantity)
      );
    case 'otherDrug':
      return isAmount({...head, quantity});
    case 'shock':
    case 'charge':
      return isEnergy(quantity);
    case 'fluid':
      return isVolume(quantity);
    case 'diagnostic':
    case 'observation':
      return !quantity.unit || quantity.unit === 'percent';
    default:
      return false;
  }
}
