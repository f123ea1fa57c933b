import {formatMessage} from '@helpers/formatMessage';
import {formatNumber, formatQuantity} from '@helpers/formatNumber';
import {messages} from '@locales/messages';
import type {AmountUnit, Concentration, Dose, DoseUnit} from '../types';
import {DOSE_UNIT_PARTS, getAmountPerMl} from './doseUnits';

/** Labels read `1,600 mcg/mL` for dopamine, but `10 mg/mL` for propofol. */
const MG_LABEL_THRESHOLD_MG_ML = 5;

/** The precision of an infusion pump: 0.01 mL/h below 10 mL/h, then 0.1 mL/h. */
export function getRateFractionDigits(rateMlH: number): number {
  return rateMlH < 10 ? 2 : 1;
}

/** The fraction digits that show `significantDigits` of `value`, or all of its integer part. */
export function getFractionDigits(value: number, significantDigits = 3) {
  return value === 0
    ? 0
    : Math.max(0, significantDigits - 1 - Math.floor(Math.log10(value)));
}

/** `13.1` */
export function formatRateValue(rateMlH: number): string {
  return formatNumber(rateMlH, getRateFractionDigits(rateMlH));
}

/** `13.1 mL/h` */
export function formatRate(rateMlH: number): string {
  return `${formatRateValue(rateMlH)} mL/h`;
}

/** `0.375` */
export function formatDoseValue(value: number): string {
  return formatNumber(value, getFractionDigits(value));
}

/** `0.375 mcg/kg/min` */
export function formatDose({value, unit}: Dose): string {
  return `${formatDoseValue(value)} ${unit}`;
}

/** `30 mL/h · 0.1 mcg/kg/min`, or the rate alone. */
export function formatRateAndDose(rateMlH: number, dose: Dose | null): string {
  return dose === null
    ? formatRate(rateMlH)
    : `${formatRate(rateMlH)} · ${formatDose(dose)}`;
}

/** `120 mL`, or `2.5 mL` below 10 mL. */
export function formatVolume(volumeMl: number): string {
  return formatQuantity(volumeMl, 'mL', volumeMl < 10 ? 1 : 0);
}

/** `16 mcg/mL` */
export function formatAmountPerMl(
  concentration: Concentration,
  amountUnit: AmountUnit,
): string {
  const amountPerMl = getAmountPerMl(concentration, amountUnit);
  return formatQuantity(
    amountPerMl,
    `${amountUnit}/mL`,
    getFractionDigits(amountPerMl, 4),
  );
}

/** `4 mg in 250 mL · 16 mcg/mL` */
export function formatConcentration(
  concentration: Concentration,
  doseUnit: DoseUnit,
): string {
  const {amountUnit} = DOSE_UNIT_PARTS[doseUnit];
  const isLabelledInMg =
    amountUnit === 'mcg' &&
    getAmountPerMl(concentration, 'mg') >= MG_LABEL_THRESHOLD_MG_ML;
  return formatMessage(messages.bags.concentration, {
    amount: formatQuantity(concentration.amount, concentration.amountUnit),
    volume: formatQuantity(concentration.volumeMl, 'mL'),
    amountPerMl: formatAmountPerMl(
      concentration,
      isLabelledInMg ? 'mg' : amountUnit,
    ),
  });
}
