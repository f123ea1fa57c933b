import {z} from 'zod';
import {timestampSchema} from '@helpers/timestamp';

// The protocol is specified in docs/watch.md, and mirrored in Swift and Kotlin.

export const PROTOCOL_VERSION = 1;
export const MAX_EVENTS_PER_REQUEST = 50;

const idSchema = z.string().regex(/^[\w-]{1,64}$/);
/** Milliseconds since the Unix epoch, on the phone's clock unless noted. */
const timeSchema = timestampSchema.shape.epochMs.int();
const revisionSchema = z.int().min(0);

const watchEventSchema = z.object({
  id: idSchema,
  codeId: idSchema,
  action: z.enum(['epinephrine', 'shock', 'pulseCheck']),
  occurredAt: timeSchema,
});
export type WatchEvent = z.infer<typeof watchEventSchema>;
export type WatchAction = WatchEvent['action'];

/** Watch to phone. The phone answers each one with a `StateMessage`. */
export const syncRequestSchema = z.object({
  version: z.literal(PROTOCOL_VERSION),
  type: z.literal('sync'),
  /** On the watch's clock. */
  sentAt: timeSchema,
  /** The highest revision that the watch has received. */
  revision: revisionSchema,
  /** The oldest unacknowledged taps. */
  events: z.array(watchEventSchema).max(MAX_EVENTS_PER_REQUEST),
});
export type SyncRequest = z.infer<typeof syncRequestSchema>;

/** The anchor times from which the watch runs its timers. */
const codeSnapshotSchema = z.object({
  id: idSchema,
  startedAt: timeSchema,
  /** The end of the cycle, while compressions run. */
  compressionsDueAt: timeSchema.nullable(),
  compressionsPausedAt: timeSchema.nullable(),
  roscAt: timeSchema.nullable(),
  lastEpinephrineAt: timeSchema.nullable(),
  epinephrineIntervalMs: z.int().positive(),
});
export type CodeSnapshot = z.infer<typeof codeSnapshotSchema>;

/** Phone to watch. */
export const stateMessageSchema = z.object({
  version: z.literal(PROTOCOL_VERSION),
  type: z.literal('state'),
  sentAt: timeSchema,
  revision: revisionSchema,
  /** The `sentAt` of the request that this message answers, if any. */
  requestSentAt: timeSchema.nullable(),
  acknowledgedIds: z.array(idSchema),
  /** Null if no code is active. */
  code: codeSnapshotSchema.nullable(),
});
export type StateMessage = z.infer<typeof stateMessageSchema>;
