import {z} from 'zod';
import {timestampSchema} from '@helpers/timestamp';

export const AMOUNT_UNITS = ['mcg', 'mg', 'g', 'units'] as const;
export type AmountUnit = (typeof AMOUNT_UNITS)[number];

export const DOSE_UNITS = [
  'mcg/kg/min',
  'mcg/min',
  'mcg/kg/h',
  'mcg/h',
  'mg/min',
  'mg/kg/h',
  'mg/h',
  'units/min',
  'units/kg/h',
  'units/h',
] as const;
export type DoseUnit = (typeof DOSE_UNITS)[number];

export const concentrationSchema = z.object({
  amount: z.number().positive(),
  amountUnit: z.enum(AMOUNT_UNITS),
  volumeMl: z.number().positive(),
});
export type Concentration = z.infer<typeof concentrationSchema>;

const doseSchema = z.object({
  value: z.number().min(0),
  unit: z.enum(DOSE_UNITS),
});
export type Dose = z.infer<typeof doseSchema>;

/** One infusion or CRRT line. Its id stays the same from one bag to the next. */
export const bagSchema = z.object({
  id: z.string(),
  bedId: z.string(),
  kind: z.enum(['drip', 'crrt']),
  /** An effluent bag fills, so its `remainingMl` is unused capacity. */
  isEffluent: z.boolean(),
  name: z.string().min(1),
  volumeMl: z.number().positive(),
  /** Null, like `doseUnit`, for a bag without a drug. */
  concentration: concentrationSchema.nullable(),
  doseUnit: z.enum(DOSE_UNITS).nullable(),
  hungAt: timestampSchema,
  /** 0 while paused. */
  rateMlH: z.number().min(0),
  /** The latest nonzero rate, or 0 if the bag has never run. */
  resumeRateMlH: z.number().min(0),
  /** The integral of every change so far, so that no reading needs the history. */
  checkpoint: z.object({
    at: timestampSchema,
    remainingMl: z.number().min(0),
    /** True once this bag's volume was read off the bag or the pump. */
    isMeasured: z.boolean(),
  }),
  /** The length of the history, which is stored apart. */
  changeCount: z.int().min(0),
});
export type Bag = z.infer<typeof bagSchema>;
export type BagKind = Bag['kind'];

/** What a bag form enters. */
export type BagDetails = Pick<
  Bag,
  | 'isEffluent'
  | 'name'
  | 'volumeMl'
  | 'concentration'
  | 'doseUnit'
  | 'hungAt'
  | 'rateMlH'
>;
export type NewBag = BagDetails & Pick<Bag, 'bedId' | 'kind'>;
export type NextBag = Pick<Bag, 'volumeMl' | 'concentration' | 'hungAt'>;

/** One history entry: a change, and the state of the bag directly after it. */
export const bagChangeSchema = z.object({
  type: z.enum([
    'hung',
    'nextBag',
    'rateChanged',
    'paused',
    'resumed',
    'volumeCorrected',
    'edited',
  ]),
  at: timestampSchema,
  rateMlH: z.number().min(0),
  remainingMl: z.number().min(0),
  /** At the weight and concentration of that time. */
  dose: doseSchema.nullable(),
});
export type BagChange = z.infer<typeof bagChangeSchema>;
