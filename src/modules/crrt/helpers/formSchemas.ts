import {minutesInHour} from 'date-fns/constants';
import {z} from 'zod';
import {
  createNumberSchema,
  createOptionalNumberSchema,
  createOptionalTextSchema,
  createTextSchema,
} from '@helpers/fieldSchemas';
import {formatNumberInput} from '@helpers/formatNumber';
import {createTimestamp} from '@helpers/timestamp';
import {messages} from '@locales/messages';
import {ioItemSchema, scheduledVolumeSchema} from '../types';

const MAX_WINDOW_HOURS = 72;
const MAX_NAME_LENGTH = 40;
const RATE_RULES = {min: 0, max: 2000, unit: 'mL/h'};

const goalAmountSchema = createNumberSchema({max: 20_000, unit: 'mL'});

/** Converts a direction and an amount to a signed volume. */
export const goalSchema = z
  .discriminatedUnion('direction', [
    z.object({direction: z.literal('even'), amount: z.string()}),
    z.object({direction: z.literal('gain'), amount: goalAmountSchema}),
    z.object({
      direction: z.literal('remove'),
      // An order reads "goal −1000". That minus sign agrees with the direction.
      amount: z
        .string()
        .transform(text => text.replace(/^\s*[-−]/, ''))
        .pipe(goalAmountSchema),
    }),
  ])
  .transform(goal => {
    if (goal.direction === 'even') {
      return 0;
    }
    return goal.direction === 'remove' ? -goal.amount : goal.amount;
  });
type GoalValues = z.input<typeof goalSchema>;

export function createGoalValues(goalNetMl: number): GoalValues {
  return goalNetMl === 0
    ? {direction: 'even', amount: ''}
    : {
        direction: goalNetMl < 0 ? 'remove' : 'gain',
        amount: formatNumberInput(Math.abs(goalNetMl)),
      };
}

/** The sign has no default, because a wrong one is off by twice the balance. */
export const balanceSchema = z
  .object({
    sign: z.enum(['positive', 'negative']).nullable(),
    amount: createNumberSchema({min: 0, max: 50_000, unit: 'mL'}),
  })
  .transform(({sign, amount}, context) => {
    if (sign === null && amount > 0) {
      context.addIssue({
        code: 'custom',
        path: ['sign'],
        message: messages.crrt.signRequired,
      });
    }
    // Subtracting from 0 avoids a negative zero.
    return sign === 'negative' ? 0 - amount : amount;
  });
/** The fields that the plan form and the next-window form share. */
export type WindowValues = {
  goal: GoalValues;
  balance: z.input<typeof balanceSchema>;
  hoursLeft: string;
  downtimeMin: string;
};

export const hoursLeftSchema = createNumberSchema({
  min: 0,
  max: MAX_WINDOW_HOURS,
  unit: 'h',
});

export const downtimeSchema = createNumberSchema({
  min: 0,
  max: MAX_WINDOW_HOURS * minutesInHour,
  unit: 'min',
});

/** A blank rate is a line that the patient does not have. */
export const ioLinesSchema = z.array(
  ioItemSchema.extend({
    rateMlH: createOptionalNumberSchema(RATE_RULES).transform(
      rateMlH => rateMlH ?? 0,
    ),
  }),
);
export type IoLineValues = z.input<typeof ioLinesSchema>[number];

export const namedLineFormSchema = z.object({
  direction: z
    .string()
    .nullable()
    .pipe(z.enum(['in', 'out'], messages.crrt.io.directionRequired)),
  name: createTextSchema(MAX_NAME_LENGTH),
  rateMlH: createNumberSchema(RATE_RULES),
});

export const balanceFormSchema = z
  .object({
    balance: balanceSchema,
    includedVolumeIds: z.array(z.string()),
    downtimeMin: downtimeSchema,
  })
  .transform(({balance, ...update}) => ({...update, balanceToDateMl: balance}));

export const nextWindowFormSchema = z
  .object({
    goal: goalSchema,
    balance: balanceSchema,
    hoursLeft: createNumberSchema({max: MAX_WINDOW_HOURS, unit: 'h'}),
    downtimeMin: downtimeSchema,
    includedVolumeIds: z.array(z.string()),
  })
  .transform(({goal, balance, hoursLeft, ...nextWindow}) => ({
    ...nextWindow,
    windowHours: hoursLeft,
    goalNetMl: goal,
    balanceToDateMl: balance,
  }));

export const volumeFormSchema = scheduledVolumeSchema.omit({id: true}).extend({
  name: createOptionalTextSchema(MAX_NAME_LENGTH),
  volumeMl: createNumberSchema({max: 10_000, unit: 'mL'}),
  dueAt: z.date().transform(date => createTimestamp(date.getTime())),
});
