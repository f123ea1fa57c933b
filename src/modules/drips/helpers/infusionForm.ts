import {z} from 'zod';
import {
  createNumberSchema,
  createOptionalNumberSchema,
} from '@helpers/fieldSchemas';
import {formatMessage} from '@helpers/formatMessage';
import {messages} from '@locales/messages';
import {
  bagVolumeSchema,
  createRateSchema,
  drugAmountSchema,
  findRateError,
} from '@modules/bags/helpers/bagFieldSchemas';
import {
  findDoseBasis,
  type DoseBasis,
} from '@modules/bags/helpers/calculateDose';
import {
  areUnitsCompatible,
  DOSE_UNIT_PARTS,
} from '@modules/bags/helpers/doseUnits';
import {
  AMOUNT_UNITS,
  DOSE_UNITS,
  type AmountUnit,
  type Concentration,
  type DoseUnit,
} from '@modules/bags/types';
import {WEIGHT_RULES} from '@modules/beds/types';
import {calculateDripRate} from './calculateDripRate';

export const DOSE_RULES = {min: 0, max: 1_000_000};

const doseSchema = createNumberSchema(DOSE_RULES);
const rateSchema = createRateSchema('drip');
const weightSchema = createNumberSchema(WEIGHT_RULES);
const optionalWeightSchema = createOptionalNumberSchema(WEIGHT_RULES);

const entryValuesSchema = z.object({
  entryMode: z.enum(['dose', 'rate']),
  dose: z.string(),
  rate: z.string(),
});

/** The typed text of the fields that the calculator and the bag form share. */
export const infusionValuesSchema = entryValuesSchema.extend({
  name: z.string(),
  doseUnit: z.enum(DOSE_UNITS),
  weight: z.string(),
  amount: z.string(),
  amountUnit: z.enum(AMOUNT_UNITS),
  volume: z.string(),
});
export type InfusionValues = z.infer<typeof infusionValuesSchema>;

type Infusion = {
  rateMlH: number;
  volumeMl: number;
  concentration: Concentration | null;
  /** Null unless the dose unit is per kg. */
  weightKg: number | null;
  basis: DoseBasis | null;
};

/** Parses one field whose rules depend on other fields. Undefined follows an issue at `name`. */
export function parseField<Values, Output>(
  values: Values,
  name: keyof Values,
  schema: z.ZodType<Output>,
  context: z.RefinementCtx,
): Output | undefined {
  const {data, error} = schema.safeParse(values[name]);
  error?.issues.forEach(({message}) =>
    context.addIssue({code: 'custom', path: [name], message}),
  );
  return data;
}

/** Reports an issue at `amount` if only one of the units is a mass. */
export function checkUnits(
  {amountUnit, doseUnit}: {amountUnit: AmountUnit; doseUnit: DoseUnit},
  context: z.RefinementCtx,
) {
  if (!areUnitsCompatible(amountUnit, doseUnit)) {
    const {unitMismatch} = messages.drips.validation;
    const message = formatMessage(unitMismatch, {amountUnit, doseUnit});
    context.addIssue({code: 'custom', path: ['amount'], message});
  }
}

function parseRateEntry(
  values: z.infer<typeof entryValuesSchema>,
  basis: DoseBasis | null,
  context: z.RefinementCtx,
): number | undefined {
  if (values.entryMode === 'rate') {
    return parseField(values, 'rate', rateSchema, context);
  }
  const dose = parseField(values, 'dose', doseSchema, context);
  if (dose === undefined || basis === null) {
    return undefined;
  }
  const rateMlH = calculateDripRate({...basis, dose});
  const message = findRateError(rateMlH, 'drip');
  if (message !== null) {
    context.addIssue({code: 'custom', path: ['dose'], message});
  }
  return rateMlH;
}

/** Unless `isDoseRequired`, a typed rate needs no drug and no weight. */
export function parseInfusion(
  values: InfusionValues,
  context: z.RefinementCtx,
  isDoseRequired: boolean,
): Infusion {
  const {amountUnit, doseUnit} = values;
  const hasDrug = isDoseRequired || values.amount.trim() !== '';
  const volumeMl = parseField(values, 'volume', bagVolumeSchema, context);
  const amount = hasDrug
    ? parseField(values, 'amount', drugAmountSchema, context)
    : null;
  const weightKg =
    hasDrug && DOSE_UNIT_PARTS[doseUnit].isPerKg
      ? parseField(
          values,
          'weight',
          isDoseRequired ? weightSchema : optionalWeightSchema,
          context,
        ) ?? null
      : null;
  if (hasDrug) {
    checkUnits(values, context);
  }
  const concentration =
    amount && volumeMl ? {amount, amountUnit, volumeMl} : null;
  const basis = findDoseBasis({concentration, doseUnit}, weightKg);
  const rateMlH = parseRateEntry(values, basis, context);
  return rateMlH === undefined || volumeMl === undefined
    ? z.NEVER
    : {rateMlH, volumeMl, concentration, weightKg, basis};
}

export const calculatorSchema = infusionValuesSchema.transform(
  (values, context) => parseInfusion(values, context, true),
);

/** Converts a typed dose or rate to a rate in mL/h. */
export function createTitrationSchema(basis: DoseBasis) {
  return entryValuesSchema.transform((values, context) => ({
    rateMlH: parseRateEntry(values, basis, context) ?? z.NEVER,
  }));
}
