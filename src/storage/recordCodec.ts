import {z} from 'zod';

/** Raise this with a migration in `decodeRecord` and a new fixture from dev/storage/writeFixture.ts. */
export const STORAGE_FORMAT_VERSION = 1;

export type UnreadableReason = 'corrupt' | 'newerVersion';

/** A newer format is recognized by `version` alone. */
const envelopeSchema = z.object({
  version: z.int().min(1),
  value: z.unknown().optional(),
});

export function encodeRecord(value: unknown): string {
  return JSON.stringify({version: STORAGE_FORMAT_VERSION, value});
}

export function decodeRecord<Value>(
  text: string,
  schema: z.ZodType<Value>,
): {value: Value} | {reason: UnreadableReason} {
  try {
    const {version, value} = envelopeSchema.parse(JSON.parse(text));
    return version > STORAGE_FORMAT_VERSION
      ? {reason: 'newerVersion'}
      : {value: schema.parse(value)};
  } catch {
    return {reason: 'corrupt'};
  }
}
