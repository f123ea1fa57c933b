import type {z} from 'zod';
import {
  createNumberSchema,
  createOptionalNumberSchema,
  createOptionalTextSchema,
  createTextSchema,
  type NumberRules,
} from '@helpers/fieldSchemas';
import {formatNumberInput} from '@helpers/formatNumber';
import {messages} from '@locales/messages';
import {getIntervention} from '@modules/catalog/helpers/interventions';
import type {EventContent} from '../../eventContent';
import {
  createAccessContent,
  createAirwayContent,
  createDiagnosticContent,
  createFluidContent,
  createNamedProcedureContent,
  createNoteContent,
  createObservationContent,
  createProcedureContent,
  createRhythmContent,
  createShockContent,
} from '../../helpers/createContent';
import {createDrugSchema} from './createDrugSchema';
import {formValuesSchema, type EventFormValues} from './eventFormValues';

type EventSchema = z.ZodType<EventContent, EventFormValues>;

export const BLOOD_PRESSURE_ID = 'bloodPressure';
export const ENERGY_RULES = {min: 1, max: 360, unit: 'J', isInteger: true};

const MAX_NOTE_LENGTH = 5000;
const MAX_NAME_LENGTH = 80;
const VOLUME_RULES = {max: 10_000, unit: 'mL'};

/** Wide enough for any real reading; they reject typing errors only. */
const READING_RULES: Readonly<Record<string, NumberRules>> = {
  etco2: {min: 0, max: 150},
  glucose: {min: 0, max: 3000},
  potassium: {min: 0.5, max: 15},
  lactate: {min: 0, max: 40},
  bloodPressure: {min: 0, max: 350, isInteger: true},
  heartRate: {min: 0, max: 350, isInteger: true},
  oxygenSaturation: {min: 0, max: 100, isInteger: true},
  temperature: {min: 10, max: 45},
};

/** Null for a catalog entry that has no numeric reading. */
export function getReadingRules(catalogId: string): NumberRules | null {
  const rules = READING_RULES[catalogId];
  return rules ? {...rules, unit: getIntervention(catalogId).unit} : null;
}

function createDiagnosticSchema(catalogId: string): EventSchema {
  const rules = getReadingRules(catalogId);
  return rules
    ? formValuesSchema
        .extend({amount: createOptionalNumberSchema(rules)})
        .transform(({amount}) => createDiagnosticContent(catalogId, amount))
    : formValuesSchema.transform(() => createDiagnosticContent(catalogId));
}

function createVitalSignSchema(
  catalogId: string,
  rules: NumberRules,
): EventSchema {
  return formValuesSchema
    .extend({
      amount: createNumberSchema(rules),
      diastolic: createOptionalNumberSchema(rules),
    })
    .transform(({amount, diastolic}, context) => {
      if (diastolic !== null && diastolic > amount) {
        context.addIssue({
          code: 'custom',
          path: ['diastolic'],
          message: messages.eventForms.diastolicTooHigh,
        });
      }
      const readings = diastolic === null ? [amount] : [amount, diastolic];
      return createObservationContent(
        catalogId,
        readings.map(reading => formatNumberInput(reading)).join('/'),
      );
    });
}

/**
 * Converts the form of an event that started as `initial` to its content.
 * `catalogId` is the form's current entry, which sets the range of a reading.
 */
export function createEventSchema(
  initial: EventContent,
  catalogId: string,
): EventSchema {
  const unchangedSchema = formValuesSchema.transform(() => initial);
  switch (initial.type) {
    case 'drug':
      return createDrugSchema();
    case 'shock':
      return formValuesSchema
        .extend({
          amount:
            initial.energyJ === null
              ? createOptionalNumberSchema(ENERGY_RULES)
              : createNumberSchema(ENERGY_RULES),
        })
        .transform(({amount, isSynchronized}) =>
          createShockContent(amount, {isSynchronized}),
        );
    case 'rhythm':
      return formValuesSchema.transform(({rhythm}) =>
        createRhythmContent(rhythm),
      );
    case 'airway':
      return formValuesSchema.transform(() => createAirwayContent(catalogId));
    case 'access':
      return formValuesSchema
        .extend({text: createOptionalTextSchema(MAX_NAME_LENGTH)})
        .transform(({text}) => createAccessContent(catalogId, text || null));
    case 'fluid':
      return formValuesSchema
        .extend({amount: createOptionalNumberSchema(VOLUME_RULES)})
        .transform(({amount}) => createFluidContent(catalogId, amount));
    case 'diagnostic':
      return createDiagnosticSchema(catalogId);
    case 'observation': {
      const rules = getReadingRules(catalogId);
      return rules ? createVitalSignSchema(catalogId, rules) : unchangedSchema;
    }
    case 'procedure':
      return initial.catalogId === null
        ? formValuesSchema
            .extend({text: createTextSchema(2 * MAX_NAME_LENGTH)})
            .transform(({text}) => createNamedProcedureContent(text))
        : formValuesSchema.transform(() => createProcedureContent(catalogId));
    case 'note':
      return formValuesSchema
        .extend({text: createTextSchema(MAX_NOTE_LENGTH)})
        .transform(({text}) => createNoteContent(text));
    default:
      return unchangedSchema;
  }
}
