import {
  getRatePerDose,
  type DoseBasis,
} from '@modules/bags/helpers/calculateDose';

/**
 * The unrounded rate in mL/h. Throws a RangeError if a per-kg `doseUnit` has no
 * `weightKg`, or if only one of `doseUnit` and `amountUnit` is a mass.
 */
export function calculateDripRate({
  dose,
  ...basis
}: DoseBasis & {dose: number}): number {
  return dose * getRatePerDose(basis);
}
