import {minutesInHour} from 'date-fns/constants';
import type {Bag, Concentration, Dose, DoseUnit} from '../types';
import {areUnitsCompatible, DOSE_UNIT_PARTS, getAmountPerMl} from './doseUnits';

/** Everything that relates a dose to a rate. */
export type DoseBasis = Concentration & {
  doseUnit: DoseUnit;
  /** Required only for a per-kg `doseUnit`. */
  weightKg?: number | null;
};

/** The rate in mL/h that delivers a dose of 1. Throws if `basis` cannot give one. */
export function getRatePerDose(basis: DoseBasis): number {
  const {amountUnit, isPerKg, isPerMinute} = DOSE_UNIT_PARTS[basis.doseUnit];
  const ratePerDose =
    ((isPerKg ? basis.weightKg ?? NaN : 1) *
      (isPerMinute ? minutesInHour : 1)) /
    getAmountPerMl(basis, amountUnit);
  if (!(ratePerDose > 0 && Number.isFinite(ratePerDose))) {
    throw new RangeError(
      `doseUnit ${basis.doseUnit} has no rate for weightKg ${basis.weightKg}, amount ${basis.amount} and volumeMl ${basis.volumeMl}`,
    );
  }
  return ratePerDose;
}

/** The unrounded dose, in `basis.doseUnit`, that `rateMlH` delivers. */
export function calculateDose(rateMlH: number, basis: DoseBasis): Dose {
  return {value: rateMlH / getRatePerDose(basis), unit: basis.doseUnit};
}

/** Null without a drug, without a required weight, or between mass and "units". */
export function findDoseBasis(
  {concentration, doseUnit}: Pick<Bag, 'concentration' | 'doseUnit'>,
  weightKg: number | null,
): DoseBasis | null {
  if (
    concentration === null ||
    doseUnit === null ||
    !areUnitsCompatible(concentration.amountUnit, doseUnit) ||
    (DOSE_UNIT_PARTS[doseUnit].isPerKg && weightKg === null)
  ) {
    return null;
  }
  return {...concentration, doseUnit, weightKg};
}

/** A dose is always derived from the stored rate, which is what the pump delivers. */
export function findBagDose(
  bag: Pick<Bag, 'concentration' | 'doseUnit' | 'rateMlH'>,
  weightKg: number | null,
): Dose | null {
  const basis = findDoseBasis(bag, weightKg);
  return basis && calculateDose(bag.rateMlH, basis);
}
