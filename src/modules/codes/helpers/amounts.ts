import {findDrug} from '@modules/catalog/helpers/drugs';
import type {DoseUnit} from '@modules/catalog/types';
import type {EventContent} from '../eventContent';

/** A dose, a volume or an energy. */
export type Amount = {value: number; unit: DoseUnit | 'J'};

const MICROGRAMS_BY_UNIT: Partial<Record<Amount['unit'], number>> = {
  mcg: 1,
  mg: 1e3,
  g: 1e6,
};
const SIGNIFICANT_DIGITS = 12;

/** Removes the binary floating-point error of a sum or a conversion. */
export function roundAmount(value: number): number {
  return Number(value.toPrecision(SIGNIFICANT_DIGITS));
}

export function getAmount(content: EventContent): Amount | null {
  if (content.type === 'shock') {
    return content.energyJ === null
      ? null
      : {value: content.energyJ, unit: 'J'};
  }
  if (content.type === 'drug' || content.type === 'fluid') {
    return content.dose === null || content.unit === null
      ? null
      : {value: content.dose, unit: content.unit};
  }
  return null;
}

/** Returns null if `content` cannot have an amount in `unit`. A null `unit` is the usual one. */
export function applyAmount(
  content: EventContent,
  value: number,
  unit: Amount['unit'] | null,
): EventContent | null {
  if (!Number.isFinite(value) || value <= 0) {
    return null;
  }
  if (content.type === 'shock' && (unit ?? 'J') === 'J') {
    return Number.isInteger(value) ? {...content, energyJ: value} : null;
  }
  if (content.type === 'fluid' && (unit ?? 'mL') === 'mL') {
    return {...content, dose: value, unit: 'mL'};
  }
  if (content.type === 'drug' && unit !== 'J') {
    const doseUnit = unit ?? content.unit ?? findDrug(content.catalogId)?.unit;
    return doseUnit ? {...content, dose: value, unit: doseUnit} : null;
  }
  return null;
}

export function removeAmount(content: EventContent): EventContent {
  if (content.type === 'drug' || content.type === 'fluid') {
    return {...content, dose: null, unit: null};
  }
  return content.type === 'shock' ? {...content, energyJ: null} : content;
}

/** Returns null if the units measure different things, as mL and mg do. */
export function convertAmount(
  amount: Amount,
  unit: Amount['unit'],
): number | null {
  if (amount.unit === unit) {
    return amount.value;
  }
  const sourceFactor = MICROGRAMS_BY_UNIT[amount.unit];
  const targetFactor = MICROGRAMS_BY_UNIT[unit];
  return sourceFactor && targetFactor
    ? roundAmount((amount.value * sourceFactor) / targetFactor)
    : null;
}

export function isSameAmount(
  first: Amount | null,
  second: Amount | null,
): boolean {
  return first && second
    ? convertAmount(first, second.unit) === second.value
    : first === second;
}

/** True only if both amounts are stated, comparable and unequal. */
export function isDifferentAmount(
  first: Amount | null,
  second: Amount | null,
): boolean {
  const converted = first && second && convertAmount(first, second.unit);
  return converted !== null && converted !== second?.value;
}

/** A volume of a drug is not checked, because its concentration is unknown. */
export function isImplausibleDose(content: EventContent): boolean {
  if (content.type !== 'drug' || content.isInfusion) {
    return false;
  }
  const drug = findDrug(content.catalogId);
  const amount = getAmount(content);
  if (!drug || !amount || amount.unit === 'mL') {
    return false;
  }
  const dose = convertAmount(amount, drug.unit);
  const {min, max} = drug.plausibleDoses;
  return dose === null || dose < min || dose > max;
}
