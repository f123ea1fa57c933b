import type {createMMKV} from 'react-native-mmkv';
import type {CancelTimer, Clock} from '@services/Clock';
import type {KeyValueStorage} from '@services/KeyValueStorage';

/** Batches the removals of one deletion into one compaction. */
const COMPACTION_DELAY_MS = 5000;

export function createMmkvStorage(
  createInstance: typeof createMMKV,
  clock: Clock,
): KeyValueStorage {
  // By default MMKV discards the whole file after a checksum mismatch.
  const mmkv = createInstance({
    id: 'resuscribe',
    recoveryStrategy: 'recover-on-error',
  });
  let cancelCompaction: CancelTimer | undefined;

  /** The file is append-only: a removed value stays in it until it is compacted. */
  function scheduleCompaction() {
    cancelCompaction?.();
    cancelCompaction = clock.startTimer(COMPACTION_DELAY_MS, () => mmkv.trim());
  }

  // `set` throws on failure; `remove` and `clearAll` do not.
  return {
    getString: key => mmkv.getString(key),
    setString: (key, value) => mmkv.set(key, value),
    remove(key) {
      if (mmkv.remove(key)) {
        scheduleCompaction();
      } else if (mmkv.contains(key)) {
        throw new Error(`MMKV failed to remove key "${key}".`);
      }
    },
    getAllKeys: () => mmkv.getAllKeys(),
    clear() {
      mmkv.clearAll();
      if (mmkv.length > 0) {
        throw new Error(`MMKV holds ${mmkv.length} keys after clearAll.`);
      }
    },
  };
}
