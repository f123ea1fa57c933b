import {z} from 'zod';

export const doseUnitSchema = z.enum(['mg', 'mcg', 'g', 'mEq', 'units', 'mL']);
export type DoseUnit = z.infer<typeof doseUnitSchema>;

export const routeSchema = z.enum(['IV', 'IO', 'ET', 'IM', 'IN', 'PO', 'PR']);
export type Route = z.infer<typeof routeSchema>;

export const SHOCKABLE_RHYTHMS = ['vf', 'vt'] as const;
export const NON_SHOCKABLE_RHYTHMS = ['pea', 'asystole'] as const;
export const POST_ROSC_RHYTHMS = [
  'sinus',
  'sinusTachycardia',
  'sinusBradycardia',
  'atrialFibrillation',
  'heartBlock',
  'paced',
  'other',
] as const;
export const rhythmSchema = z.enum([
  ...SHOCKABLE_RHYTHMS,
  ...NON_SHOCKABLE_RHYTHMS,
  ...POST_ROSC_RHYTHMS,
]);
export type Rhythm = z.infer<typeof rhythmSchema>;

export const drugSchema = z.object({
  id: z.string(),
  label: z.string(),
  /** The unit of `defaultDoses`, `plausibleDoses` and a dose spoken without a unit. */
  unit: doseUnitSchema,
  /** By dose number; the last value repeats. Empty if the drug has no default. */
  defaultDoses: z.array(z.number()),
  /** An adult bolus outside these inclusive bounds is flagged for review. */
  plausibleDoses: z.object({min: z.number(), max: z.number()}),
  /** Shared by salts that one bare word can name. */
  mergeGroup: z.string().optional(),
});
export type Drug = z.infer<typeof drugSchema>;

export type Intervention = {id: string; label: string; unit?: string};
