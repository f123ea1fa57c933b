import {z} from 'zod';
import {
  doseUnitSchema,
  rhythmSchema,
  routeSchema,
} from '@modules/catalog/types';

/** `label` is the charted name without quantities; for a note it is the text. */
const labelled = z.object({label: z.string()});
const catalogued = labelled.extend({catalogId: z.string()});

/** What happened, independent of when and how it was recorded. */
export const eventContentSchema = z.discriminatedUnion('type', [
  catalogued.extend({
    type: z.literal('drug'),
    dose: z.number().positive().nullable(),
    unit: doseUnitSchema.nullable(),
    route: routeSchema.nullable(),
    isInfusion: z.boolean(),
  }),
  labelled.extend({
    type: z.literal('shock'),
    energyJ: z.int().positive().nullable(),
    /** True for cardioversion. */
    isSynchronized: z.boolean(),
  }),
  labelled.extend({type: z.literal('rhythm'), rhythm: rhythmSchema}),
  catalogued.extend({type: z.literal('airway')}),
  catalogued.extend({type: z.literal('access'), site: z.string().nullable()}),
  catalogued.extend({
    type: z.literal('diagnostic'),
    value: z.number().nullable(),
    unit: z.string().nullable(),
  }),
  catalogued.extend({
    type: z.literal('fluid'),
    dose: z.number().positive().nullable(),
    unit: z.literal('mL').nullable(),
  }),
  labelled.extend({
    type: z.literal('compressions'),
    action: z.enum(['start', 'pause']),
    /** True if the pause is for a pulse or rhythm check. */
    isPulseCheck: z.boolean(),
  }),
  labelled.extend({type: z.literal('rosc')}),
  labelled.extend({type: z.literal('note')}),
  labelled.extend({
    type: z.literal('procedure'),
    /** Null for a procedure that the user named. */
    catalogId: z.string().nullable(),
  }),
  catalogued.extend({
    type: z.literal('observation'),
    /** A formatted reading such as `92/54`, or the status of a reversible cause. */
    value: z.string(),
    unit: z.string().nullable(),
  }),
  labelled.extend({type: z.literal('voiceGap'), durationMs: z.number().min(0)}),
]);
export type EventContent = z.infer<typeof eventContentSchema>;
export type EventType = EventContent['type'];
export type ContentOfType<Type extends EventType> = Extract<
  EventContent,
  {type: Type}
>;

/** How an event was spoken of. A tap is a completion. */
export const mentionKindSchema = z.enum(['order', 'readBack', 'completion']);
export type MentionKind = z.infer<typeof mentionKindSchema>;

/** What the wording of one mention says beyond its content. */
export type MentionCues = {
  kind: MentionKind;
  /** A read-back that says the action has begun: "pushing", "going in", "shocking". */
  isInProgress?: boolean;
  /** "another", "again", "repeat". */
  isRepeat?: boolean;
  /** 3 for "third epi". */
  ordinal?: number;
  /** An amount that is not a dose ("two amps"), so no default dose applies. */
  hasUnconvertedAmount?: boolean;
  /** The word names a merge group, not one salt ("calcium"). */
  isSaltUnspecified?: boolean;
};
