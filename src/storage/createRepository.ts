import {BehaviorSubject} from 'rxjs';
import type {z} from 'zod';
import type {Clock} from '@services/Clock';
import type {KeyValueStorage} from '@services/KeyValueStorage';
import {createGuardedStorage} from './createGuardedStorage';
import {createWriteQueue} from './createWriteQueue';
import {decodeRecord, encodeRecord, type UnreadableReason} from './recordCodec';

/**
 * An unreadable record is never overwritten or removed. Writes to its key go to
 * the key with this suffix appended, and reads use the last key of that chain.
 */
const REPLACEMENT_SUFFIX = '~';

export type Repository = ReturnType<typeof createRepository>;

/** Validated, versioned records over `storage`, with failed writes retried. */
export function createRepository(deviceStorage: KeyValueStorage, clock: Clock) {
  const storage = createGuardedStorage(deviceStorage);
  const {unsavedKeys$, enqueueWrite, discardWrites} = createWriteQueue(clock);
  const unreadableRecords$ = new BehaviorSubject<
    ReadonlyMap<string, UnreadableReason>
  >(new Map());
  const replacementKeys = new Map<string, string>();
  /** The latest write that has not reached `storage`, by key. Undefined text is a removal. */
  const unsavedWrites = new Map<string, {text: string | undefined}>();

  function findLatestText(key: string) {
    const unsavedWrite = unsavedWrites.get(key);
    if (unsavedWrite) {
      return {storageKey: replacementKeys.get(key) ?? key, ...unsavedWrite};
    }
    let storageKey = key;
    while (storage.getString(storageKey + REPLACEMENT_SUFFIX) !== undefined) {
      storageKey += REPLACEMENT_SUFFIX;
      replacementKeys.set(key, storageKey);
    }
    return {storageKey, text: storage.getString(storageKey)};
  }

  function commitText(key: string, text: string | undefined) {
    const storageKey = replacementKeys.get(key) ?? key;
    const write = {text};
    unsavedWrites.set(key, write);
    enqueueWrite({
      key,
      execute() {
        if (text === undefined) {
          storage.remove(storageKey);
        } else {
          storage.setString(storageKey, text);
        }
        if (unsavedWrites.get(key) === write) {
          unsavedWrites.delete(key);
        }
      },
    });
  }

  return {
    /** Keys whose latest write has not reached storage. */
    unsavedKeys$,
    /** Records that failed to load since launch, by key. */
    unreadableRecords$,
    /** False once storage has failed to list its keys. Nothing is written after that. */
    isStorageReadable$: storage.isReadable$,

    /** True if a record exists at `key`, whether or not it is readable. */
    hasRecord(key: string): boolean {
      return findLatestText(key).text !== undefined;
    },

    /** Returns undefined if the record is absent or unreadable, and reports the latter. */
    readRecord<Value>(
      key: string,
      schema: z.ZodType<Value>,
    ): Value | undefined {
      const {storageKey, text} = findLatestText(key);
      if (text === undefined) {
        return undefined;
      }
      const result = decodeRecord(text, schema);
      if ('value' in result) {
        return result.value;
      }
      replacementKeys.set(key, storageKey + REPLACEMENT_SUFFIX);
      if (!unreadableRecords$.value.has(key)) {
        unreadableRecords$.next(
          new Map(unreadableRecords$.value).set(key, result.reason),
        );
      }
      return undefined;
    },

    /** Never throws. A key that may already exist must be read before it is written. */
    writeRecord(key: string, value: unknown) {
      commitText(key, encodeRecord(value));
    },

    removeRecord(key: string) {
      commitText(key, undefined);
    },

    /** Scans storage. Use it only to rebuild an unreadable index. */
    findKeys(prefix: string): string[] {
      return storage
        .getAllKeys()
        .filter(
          key => key.startsWith(prefix) && !key.endsWith(REPLACEMENT_SUFFIX),
        );
    },

    /** Deletes every record, unreadable ones included. Throws if storage fails. */
    clearRecords() {
      storage.clear();
      discardWrites();
      unsavedWrites.clear();
      replacementKeys.clear();
      unreadableRecords$.next(new Map());
    },
  };
}
