import {z} from 'zod';
import {
  createOptionalNumberSchema,
  createTextSchema,
} from '@helpers/fieldSchemas';
import {messages} from '@locales/messages';
import {WEIGHT_RULES, type Bed, type BedDetails} from '../types';
import {formatBedLabel} from './bedLabels';

const MAX_LABEL_LENGTH = 12;

export const bedWeightSchema = createOptionalNumberSchema(WEIGHT_RULES);

/** A label that starts with a digit, such as `4` or `12B`, becomes `Bed 4` or `Bed 12B`. */
function normalizeLabel(label: string): string {
  return /^\d+[a-z]?$/i.test(label) ? formatBedLabel(label) : label;
}

/** The bed form. Its label must differ from those of `otherBeds`. */
export function createBedSchema(otherBeds: readonly Bed[]) {
  const isUnused = (label: string) =>
    otherBeds.every(bed => bed.label.toLowerCase() !== label.toLowerCase());
  return z
    .object({
      label: createTextSchema(MAX_LABEL_LENGTH)
        .transform(normalizeLabel)
        .refine(isUnused, messages.beds.duplicateLabel),
      weight: bedWeightSchema,
    })
    .transform(({label, weight}): BedDetails => ({label, weightKg: weight}));
}
