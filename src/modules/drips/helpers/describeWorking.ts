import {formatQuantity} from '@helpers/formatNumber';
import {
  calculateDose,
  type DoseBasis,
} from '@modules/bags/helpers/calculateDose';
import {DOSE_UNIT_PARTS} from '@modules/bags/helpers/doseUnits';
import {formatAmountPerMl} from '@modules/bags/helpers/formatInfusion';
import type {EntryMode} from '../types';

/** The arithmetic behind a result: `0.1 mcg/kg/min × 80 kg × 60 min/h ÷ 16 mcg/mL`. */
export function describeWorking(
  entryMode: EntryMode,
  rateMlH: number,
  basis: DoseBasis,
): string {
  const {amountUnit, isPerKg, isPerMinute} = DOSE_UNIT_PARTS[basis.doseUnit];
  const amountPerMl = formatAmountPerMl(basis, amountUnit);
  const factors = [
    ...(isPerKg && basis.weightKg
      ? [formatQuantity(basis.weightKg, 'kg')]
      : []),
    ...(isPerMinute ? ['60 min/h'] : []),
  ];
  if (entryMode === 'rate') {
    const rate = formatQuantity(rateMlH, 'mL/h');
    return [`${rate} × ${amountPerMl}`, ...factors].join(' ÷ ');
  }
  const {value, unit} = calculateDose(rateMlH, basis);
  const product = [formatQuantity(value, unit), ...factors].join(' × ');
  return `${product} ÷ ${amountPerMl}`;
}
