import {z} from 'zod';
import {createOptionalNumberSchema} from '@helpers/fieldSchemas';
import {formatNumberInput} from '@helpers/formatNumber';
import {messages} from '@locales/messages';
import {
  bagNameSchema,
  bagVolumeSchema,
  drugAmountSchema,
} from '@modules/bags/helpers/bagFieldSchemas';
import {AMOUNT_UNITS, DOSE_UNITS, type DoseUnit} from '@modules/bags/types';
import type {DripPreset, DripPresetDetails} from '../types';
import {checkUnits, DOSE_RULES} from './infusionForm';
import {findPresetByName} from './presets';

const {validation} = messages.drips;

/** The form that adds a preset, or that edits `preset`, among `presets`. */
export function createPresetSchema(
  presets: readonly DripPreset[],
  preset?: DripPreset,
) {
  const otherPresets = presets.filter(({id}) => id !== preset?.id);
  return z
    .object({
      drug: bagNameSchema.refine(
        drug => !findPresetByName(otherPresets, drug),
        validation.duplicateName,
      ),
      amount: drugAmountSchema,
      amountUnit: z.enum(AMOUNT_UNITS),
      volume: bagVolumeSchema,
      doseUnit: z.enum(DOSE_UNITS),
      min: createOptionalNumberSchema(DOSE_RULES),
      max: createOptionalNumberSchema({max: DOSE_RULES.max}),
    })
    .transform(({volume, min, max, ...fields}, context): DripPresetDetails => {
      const {doseUnit, drug} = fields;
      checkUnits(fields, context);
      if (min !== null && (max === null || max < min)) {
        const message = validation.rangeOrder;
        context.addIssue({code: 'custom', path: ['max'], message});
      }
      // Ranges in other units belong to the drug, so a new name drops them.
      const otherRanges =
        preset && findPresetByName([preset], drug)
          ? preset.usualRanges.filter(range => range.doseUnit !== doseUnit)
          : [];
      const ownRanges = max === null ? [] : [{doseUnit, min: min ?? 0, max}];
      return {
        ...fields,
        volumeMl: volume,
        usualRanges: [...ownRanges, ...otherRanges],
      };
    });
}

export function getRangeValues(doseUnit: DoseUnit, preset?: DripPreset) {
  const range = preset?.usualRanges.find(other => other.doseUnit === doseUnit);
  return {
    min: formatNumberInput(range?.min ?? null),
    max: formatNumberInput(range?.max ?? null),
  };
}

export function getPresetValues(
  preset?: DripPreset,
): z.input<ReturnType<typeof createPresetSchema>> {
  const doseUnit = preset?.doseUnit ?? 'mcg/kg/min';
  return {
    drug: preset?.drug ?? '',
    amount: formatNumberInput(preset?.amount ?? null),
    amountUnit: preset?.amountUnit ?? 'mg',
    volume: formatNumberInput(preset?.volumeMl ?? null),
    doseUnit,
    ...getRangeValues(doseUnit, preset),
  };
}
