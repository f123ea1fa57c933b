import {z} from 'zod';

export const WEIGHT_RULES = {min: 1, max: 400, unit: 'kg'};

/** A short label and a dosing weight. It never holds a patient's name. */
export const bedSchema = z.object({
  id: z.string(),
  label: z.string().min(1),
  weightKg: z.number().min(WEIGHT_RULES.min).max(WEIGHT_RULES.max).nullable(),
});
export type Bed = z.infer<typeof bedSchema>;
export type BedDetails = Omit<Bed, 'id'>;
