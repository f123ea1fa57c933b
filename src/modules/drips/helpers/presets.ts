import {formatMessage} from '@helpers/formatMessage';
import {formatNumber} from '@helpers/formatNumber';
import {messages} from '@locales/messages';
import {
  calculateDose,
  findDoseBasis,
  type DoseBasis,
} from '@modules/bags/helpers/calculateDose';
import {getFractionDigits} from '@modules/bags/helpers/formatInfusion';
import type {DoseRange, DripPreset} from '../types';

function normalizeName(name: string): string {
  return name.trim().toLowerCase();
}

export function findPresetByName(
  presets: readonly DripPreset[],
  name: string,
): DripPreset | undefined {
  return presets.find(({drug}) => normalizeName(drug) === normalizeName(name));
}

/** The preset with the longest name that `bagName` starts with, as in `Heparin, left arm`. */
export function findPresetForBag(
  presets: readonly DripPreset[],
  bagName: string,
): DripPreset | undefined {
  return presets
    .filter(({drug}) => normalizeName(bagName).startsWith(normalizeName(drug)))
    .sort((first, second) => second.drug.length - first.drug.length)[0];
}

export function searchPresets(
  presets: readonly DripPreset[],
  query: string,
): DripPreset[] {
  return presets.filter(({drug}) =>
    normalizeName(drug).includes(normalizeName(query)),
  );
}

/** `0.01–1 mcg/kg/min` */
export function formatDoseRange({min, max, doseUnit}: DoseRange): string {
  return `${formatNumber(min)}–${formatNumber(max)} ${doseUnit}`;
}

/**
 * The warning for a nonzero rate outside the preset's usual range, or null. With
 * no range in the unit of `basis`, the dose is converted to another range's
 * unit, which also catches a wrongly chosen unit.
 */
export function findRangeWarning(
  {usualRanges}: DripPreset,
  rateMlH: number,
  basis: DoseBasis,
): string | null {
  const ownRanges = usualRanges.filter(
    range => range.doseUnit === basis.doseUnit,
  );
  for (const range of [...ownRanges, ...usualRanges]) {
    const rangeBasis = findDoseBasis(
      {concentration: basis, doseUnit: range.doseUnit},
      basis.weightKg ?? null,
    );
    if (rangeBasis === null || rateMlH === 0) {
      continue;
    }
    const {value} = calculateDose(rateMlH, rangeBasis);
    // A dose that displays as the limit is inside the range.
    const tolerance = 0.5 / 10 ** getFractionDigits(value);
    const {aboveRange, belowRange} = messages.drips;
    const values = {range: formatDoseRange(range)};
    if (value > range.max + tolerance) {
      return formatMessage(aboveRange, values);
    }
    return value < range.min - tolerance
      ? formatMessage(belowRange, values)
      : null;
  }
  return null;
}
