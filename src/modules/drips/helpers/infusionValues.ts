import {formatNumberInput} from '@helpers/formatNumber';
import {isUnchangedSinceHung} from '@modules/bags/helpers/bagTransitions';
import {getRateFractionDigits} from '@modules/bags/helpers/formatInfusion';
import type {Bag} from '@modules/bags/types';
import type {Bed} from '@modules/beds/types';
import type {DripPreset} from '../types';
import type {InfusionValues} from './infusionForm';

export function getBlankValues(bed: Bed): InfusionValues {
  return {
    name: '',
    entryMode: 'dose',
    dose: '',
    rate: '',
    doseUnit: 'mcg/kg/min',
    weight: formatNumberInput(bed.weightKg),
    amount: '',
    amountUnit: 'mg',
    volume: '',
  };
}

/** Fills in `preset`. A dose typed for another drug or in another unit is cleared. */
export function applyPreset(
  values: InfusionValues,
  preset: DripPreset,
): InfusionValues {
  const isEntryKept =
    ['', preset.drug].includes(values.name) &&
    values.doseUnit === preset.doseUnit;
  return {
    ...values,
    ...(isEntryKept ? {} : {dose: '', rate: ''}),
    name: preset.drug,
    doseUnit: preset.doseUnit,
    amount: formatNumberInput(preset.amount),
    amountUnit: preset.amountUnit,
    volume: formatNumberInput(preset.volumeMl),
  };
}

export function getBagValues(bag: Bag, bed: Bed): InfusionValues {
  const blankValues = getBlankValues(bed);
  // Where the rate is not editable, a paused bag previews the dose that it resumes at.
  const rateMlH = isUnchangedSinceHung(bag) ? bag.rateMlH : bag.resumeRateMlH;
  return {
    ...blankValues,
    name: bag.name,
    entryMode: 'rate',
    rate: formatNumberInput(rateMlH, getRateFractionDigits(rateMlH)),
    doseUnit: bag.doseUnit ?? blankValues.doseUnit,
    amount: formatNumberInput(bag.concentration?.amount ?? null),
    amountUnit: bag.concentration?.amountUnit ?? blankValues.amountUnit,
    volume: formatNumberInput(bag.volumeMl),
  };
}
