import {z} from 'zod';

const MAX_EPOCH_MS = Date.UTC(9999, 0);
const MAX_UTC_OFFSET_MIN = 18 * 60;

/** A UTC instant, with the offset from UTC that was in force on the device. */
export const timestampSchema = z.object({
  epochMs: z.number().min(0).max(MAX_EPOCH_MS),
  utcOffsetMin: z.number().min(-MAX_UTC_OFFSET_MIN).max(MAX_UTC_OFFSET_MIN),
});
export type Timestamp = z.infer<typeof timestampSchema>;

export function createTimestamp(epochMs: number): Timestamp {
  // Subtracting from 0 avoids a negative zero in UTC.
  return {epochMs, utcOffsetMin: 0 - new Date(epochMs).getTimezoneOffset()};
}
