import type {AmountUnit, Concentration, DoseUnit} from '../types';

const MICROGRAMS_PER_UNIT = {mcg: 1, mg: 1000, g: 1_000_000};

type DoseUnitParts = {
  amountUnit: AmountUnit;
  isPerKg: boolean;
  isPerMinute: boolean;
};

export const DOSE_UNIT_PARTS: Record<DoseUnit, DoseUnitParts> = {
  'mcg/kg/min': {amountUnit: 'mcg', isPerKg: true, isPerMinute: true},
  'mcg/min': {amountUnit: 'mcg', isPerKg: false, isPerMinute: true},
  'mcg/kg/h': {amountUnit: 'mcg', isPerKg: true, isPerMinute: false},
  'mcg/h': {amountUnit: 'mcg', isPerKg: false, isPerMinute: false},
  'mg/min': {amountUnit: 'mg', isPerKg: false, isPerMinute: true},
  'mg/kg/h': {amountUnit: 'mg', isPerKg: true, isPerMinute: false},
  'mg/h': {amountUnit: 'mg', isPerKg: false, isPerMinute: false},
  'units/min': {amountUnit: 'units', isPerKg: false, isPerMinute: true},
  'units/kg/h': {amountUnit: 'units', isPerKg: true, isPerMinute: false},
  'units/h': {amountUnit: 'units', isPerKg: false, isPerMinute: false},
};

/** Mass and "units" do not convert into each other. */
export function areUnitsCompatible(
  amountUnit: AmountUnit,
  doseUnit: DoseUnit,
): boolean {
  return (
    (amountUnit === 'units') ===
    (DOSE_UNIT_PARTS[doseUnit].amountUnit === 'units')
  );
}

/** The amount of drug in 1 mL, in `targetUnit`. Throws between mass and "units". */
export function getAmountPerMl(
  {amount, amountUnit, volumeMl}: Concentration,
  targetUnit: AmountUnit,
): number {
  if (amountUnit === targetUnit) {
    return amount / volumeMl;
  }
  if (amountUnit === 'units' || targetUnit === 'units') {
    throw new RangeError(
      `amountUnit ${amountUnit} cannot be converted to ${targetUnit}`,
    );
  }
  return (
    (amount * MICROGRAMS_PER_UNIT[amountUnit]) /
    (MICROGRAMS_PER_UNIT[targetUnit] * volumeMl)
  );
}
