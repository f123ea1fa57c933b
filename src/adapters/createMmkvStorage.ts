import type {createMMKV} from 'react-native-mmkv';
import type {KeyValueStorage} from '@services/KeyValueStorage';

export function createMmkvStorage(
  createInstance: typeof createMMKV,
): KeyValueStorage {
  // By default MMKV discards the whole file after a checksum mismatch.
  const mmkv = createInstance({
    id: 'resuscribe',
    recoveryStrategy: 'recover-on-error',
  });

  // `set` throws on failure; `remove` and `clearAll` do not.
  return {
    getString: key => mmkv.getString(key),
    setString: (key, value) => mmkv.set(key, value),
    remove(key) {
      if (!mmkv.remove(key) && mmkv.contains(key)) {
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
