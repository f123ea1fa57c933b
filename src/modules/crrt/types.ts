import {z} from 'zod';
import {timestampSchema} from '@helpers/timestamp';

export const ioItemSchema = z.object({
  category: z.enum([
    'tubeFeed',
    'drip',
    'maintenanceIv',
    'urine',
    'drain',
    'other',
  ]),
  direction: z.enum(['in', 'out']),
  /** Null for the standard line of a category. */
  name: z.string().nullable(),
  rateMlH: z.number().min(0),
});
export type IoItem = z.infer<typeof ioItemSchema>;
export type IoDirection = IoItem['direction'];

export const scheduledVolumeSchema = z.object({
  id: z.string(),
  kind: z.enum(['prbc', 'antibiotic', 'bolus', 'other']),
  /** Blank if `kind` says enough. */
  name: z.string(),
  volumeMl: z.number().positive(),
  dueAt: timestampSchema,
  /** A given volume counts until an entered balance includes it. */
  status: z.enum(['pending', 'given', 'inBalance']),
});
export type ScheduledVolume = z.infer<typeof scheduledVolumeSchema>;

/** Volumes are signed: negative is fluid removed from the patient. */
const crrtWindowSchema = z.object({
  goalNetMl: z.number(),
  startedAt: timestampSchema,
  endsAt: timestampSchema,
  /** Includes CRRT removal. */
  balanceToDateMl: z.number(),
  balanceRecordedAt: timestampSchema,
  /** Planned between `balanceRecordedAt` and `endsAt`. */
  downtimeMin: z.number().min(0),
});
export type CrrtWindow = z.infer<typeof crrtWindowSchema>;

/** One record per bed, so that a balance and what it includes are one write. */
export const crrtPlanSchema = z.object({
  /** The id of the bed. */
  id: z.string(),
  /** Null until a goal has been saved. */
  window: crrtWindowSchema.nullable(),
  ioItems: z.array(ioItemSchema),
  scheduledVolumes: z.array(scheduledVolumeSchema),
  /** Drips that the user switched off as intake. */
  excludedBagIds: z.array(z.string()),
  /** The drip intake at the last save under a fresh balance. */
  savedDripRateMlH: z.number().min(0),
});
export type CrrtPlan = z.infer<typeof crrtPlanSchema>;
export type ActivePlan = CrrtPlan & {window: CrrtWindow};

export type BalanceUpdate = {
  balanceToDateMl: number;
  /** The scheduled volumes that the balance includes. */
  includedVolumeIds: readonly string[];
  /** The downtime that is still to come. */
  downtimeMin: number;
};

export type NextWindow = BalanceUpdate & {
  goalNetMl: number;
  windowHours: number;
};
