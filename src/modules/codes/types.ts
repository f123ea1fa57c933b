import {z} from 'zod';
import {timestampSchema, type Timestamp} from '@helpers/timestamp';
import {
  eventContentSchema,
  mentionKindSchema,
  type EventContent,
  type EventType,
  type MentionCues,
} from './eventContent';

export const OUTCOMES = ['rosc', 'death', 'transferred'] as const;
export type Outcome = (typeof OUTCOMES)[number];

/** Optional code-sheet fields. None identifies the patient. */
const codeDetailsSchema = z.object({
  location: z.string().nullable(),
  isWitnessed: z.boolean().nullable(),
  isMonitored: z.boolean().nullable(),
  recorder: z.string().nullable(),
  timeOfDeath: timestampSchema.nullable(),
});
export type CodeDetails = z.infer<typeof codeDetailsSchema>;

const codeBaseSchema = z.object({
  id: z.string(),
  /** The code's index in creation order. */
  sequence: z.int().min(0),
  startedAt: timestampSchema,
  details: codeDetailsSchema,
});
export const codeSchema = z.discriminatedUnion('status', [
  codeBaseSchema.extend({
    status: z.literal('active'),
    endedAt: z.null(),
    outcome: z.null(),
  }),
  codeBaseSchema.extend({
    status: z.literal('ended'),
    endedAt: timestampSchema,
    outcome: z.enum(OUTCOMES),
  }),
]);
export type Code = z.infer<typeof codeSchema>;

/** What a row of the Codes list shows. Voided events are not counted. */
export const codeCountsSchema = z.object({
  eventCount: z.int(),
  shockCount: z.int(),
  epinephrineCount: z.int(),
  reviewCount: z.int(),
});
export type CodeCounts = z.infer<typeof codeCountsSchema>;

const eventSourceSchema = z.enum([
  'voice',
  'tap',
  'watch',
  'backchart',
  'noteConversion',
]);
export type EventSource = z.infer<typeof eventSourceSchema>;

const reviewReasonSchema = z.enum([
  'unconfirmedOrder',
  'conflictingDoses',
  'implausibleDose',
  'missingDose',
  'assumedEnergy',
  'duringRosc',
  'outsideCode',
  'afterEnd',
  'clockChanged',
]);
export type ReviewReason = z.infer<typeof reviewReasonSchema>;

/** One utterance or tap about an event. */
const mentionSchema = z.object({
  id: z.string(),
  source: eventSourceSchema,
  occurredAt: timestampSchema,
  recordedAt: timestampSchema,
  /** As stated, with no default filled in. */
  content: eventContentSchema,
  rawTranscript: z.string().nullable(),
  kind: mentionKindSchema,
  isInProgress: z.boolean().optional(),
  isRepeat: z.boolean().optional(),
  ordinal: z.number().optional(),
  hasUnconvertedAmount: z.boolean().optional(),
  isSaltUnspecified: z.boolean().optional(),
  /** True for a long press: a tap that is not a sheet confirmation. */
  usesDefaultDose: z.boolean().optional(),
  /** The dose in the drug's unit, or the energy, that applies if none is stated. */
  defaultAmount: z.number().positive().nullable(),
  /** The review reasons that follow from the circumstances of recording. */
  contextReasons: z.array(reviewReasonSchema),
  /** The mention whose dose this one replaces ("no, three hundred"). */
  correctedMentionId: z.string().optional(),
  /** True after "scratch that". The mention stays stored and has no effect. */
  isRetracted: z.boolean().optional(),
});
export type Mention = z.infer<typeof mentionSchema>;

/** The values that an edit replaced. */
const revisionSchema = z.object({
  editedAt: timestampSchema,
  content: eventContentSchema,
  occurredAt: timestampSchema,
  hasChangedContent: z.boolean(),
  hasChangedTime: z.boolean(),
});
export type Revision = z.infer<typeof revisionSchema>;

export const eventFieldsSchema = z.object({
  /** Also the id of the first mention. */
  id: z.string(),
  codeId: z.string(),
  /** The insertion index, which orders equal times and names the storage key. */
  sequence: z.int().min(0),
  /** How many times the device clock had moved back during the code. Sorts before `occurredAt`. */
  clockSegment: z.int().min(0),
  occurredAt: timestampSchema,
  source: eventSourceSchema,
  rawTranscript: z.string().nullable(),
  /** In recording order. Content, time and review reasons derive from them. */
  mentions: z.array(mentionSchema).min(1),
  isDefaultDose: z.boolean(),
  /** The reasons that no person has confirmed yet. */
  reviewReasons: z.array(reviewReasonSchema),
  confirmedReasons: z.array(reviewReasonSchema),
  editedAt: timestampSchema.nullable(),
  /** Oldest first. */
  revisions: z.array(revisionSchema),
  /** Set while the event is "Entered in error". */
  voidedAt: timestampSchema.nullable(),
  /** True for a voice note that was marked "Keep". */
  isKept: z.boolean(),
  /** The text of the note that this event was converted from. */
  detail: z.string().nullable(),
  /** For an automatic compression restart, the mention that caused it. */
  impliedByMentionId: z.string().nullable(),
});

export const storedEventSchema = z.intersection(
  eventContentSchema,
  eventFieldsSchema.extend({
    /** The note that undoing the conversion restores. */
    convertedNote: z
      .intersection(eventContentSchema, eventFieldsSchema)
      .nullable(),
  }),
);
export type StoredEvent = z.infer<typeof storedEventSchema>;
export type EventFields = Omit<StoredEvent, keyof EventContent>;

/** A stored event with the values that depend on the events before it. */
export type LogEvent = StoredEvent & {
  /** 3 for the third defibrillation, or the third bolus of a drug. Otherwise null. */
  ordinal: number | null;
  /** True for a compression start that ends ROSC. */
  isRearrest: boolean;
};
export type EventOfType<Type extends EventType> = Extract<
  LogEvent,
  {type: Type}
>;

/** A named timer. `id` is the id of the event that logged its start. */
export const procedureTimerSchema = z.object({
  id: z.string(),
  codeId: z.string(),
  kind: z.literal('procedure'),
  label: z.string(),
  startedAt: timestampSchema,
  /** Set once the timer is stopped. */
  pausedAt: timestampSchema.nullable(),
  stopEventId: z.string().nullable(),
});
export type ProcedureTimer = z.infer<typeof procedureTimerSchema>;

export type CompressionState =
  | {status: 'notStarted'}
  | {status: 'running' | 'paused'; cycleNumber: number; sinceMs: number};

/** Derived from the non-voided events. A field keeps its identity until it changes. */
export type CodeState = {
  compressions: CompressionState;
  /** The event that a repeated "start" or "pause" merges into. */
  compressionsEvent: EventOfType<'compressions'> | null;
  /** True from a pulse check until compressions restart or a pulse is found. */
  isPulseCheckPending: boolean;
  /** Non-null during ROSC. Its `occurredAt` is the start of this ROSC period. */
  roscEvent: EventOfType<'rosc'> | null;
  /** True if an arrest rhythm or a defibrillation was logged in this ROSC period. */
  hasArrestSignInRosc: boolean;
  /** The latest rhythm, until a pulse check, a shock or ROSC outdates it. */
  rhythmEvent: EventOfType<'rhythm'> | null;
  /** Defibrillations only. */
  shockCount: number;
  lastEnergyJ: number | null;
  /** The latest bolus by drug id. Its `ordinal` is the number of doses. */
  lastDoses: Readonly<Record<string, EventOfType<'drug'>>>;
  eventCount: number;
  /** The length of `getEntriesToReview(events)`. */
  reviewCount: number;
  /** The target of Undo: the latest recorded event that is not automatic or a voice note. */
  latestEntry: LogEvent | null;
};

export type CodeLog = {
  code: Code;
  /** Chronological, voided events included. An unchanged event keeps its identity. */
  events: readonly LogEvent[];
  state: CodeState;
  procedureTimers: readonly ProcedureTimer[];
};

export type EventInput = {
  content: EventContent;
  source: EventSource;
  /** Defaults to the current time. */
  occurredAtMs?: number;
  /** Defaults to a completion. */
  cues?: MentionCues;
  rawTranscript?: string;
  /** The mention's id. Recording the same id again changes nothing, also after a relaunch. */
  id?: string;
  /** Set by `recordDefaultDose`. Without it, a tap's content is charted as given. */
  usesDefaultDose?: boolean;
};

export type RecordedEvent = {
  event: LogEvent;
  mentionId: string;
  source: EventSource;
  /** `duplicate` is a double tap or a repeated `id`: nothing was written. */
  status: 'created' | 'merged' | 'duplicate';
};

/** Inclusive, and compared to the second. */
export type TimeBounds = {earliest: Timestamp; latest: Timestamp};

/** `error` is a message for the user. */
export type Result<Value> = {value: Value} | {error: string};
