import {z} from 'zod';
import {concentrationSchema, DOSE_UNITS} from '@modules/bags/types';

const doseRangeSchema = z.object({
  doseUnit: z.enum(DOSE_UNITS),
  min: z.number().min(0),
  max: z.number().positive(),
});
export type DoseRange = z.infer<typeof doseRangeSchema>;

export const dripPresetSchema = concentrationSchema.extend({
  id: z.string(),
  drug: z.string().min(1),
  doseUnit: z.enum(DOSE_UNITS),
  /** At most one for each dose unit. A dose outside it only warns. */
  usualRanges: z.array(doseRangeSchema),
});
export type DripPreset = z.infer<typeof dripPresetSchema>;
export type DripPresetDetails = Omit<DripPreset, 'id'>;

/** Which of the two the user types. The other is calculated. */
export type EntryMode = 'dose' | 'rate';
