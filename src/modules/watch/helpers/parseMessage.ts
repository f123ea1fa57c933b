import type {z} from 'zod';

const MAX_MESSAGE_LENGTH = 32_768;

/** Returns null if `text` is oversized, is not JSON or does not match `schema`. */
export function parseMessage<Message>(
  text: string,
  schema: z.ZodType<Message>,
): Message | null {
  if (text.length > MAX_MESSAGE_LENGTH) {
    return null;
  }
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}
