import type {KeyValueStorage} from '@services/KeyValueStorage';

export function createMemoryStorage(
  records = new Map<string, string>(),
): KeyValueStorage {
  return {
    getString: key => records.get(key),
    setString: (key, value) => records.set(key, value),
    remove: key => records.delete(key),
    getAllKeys: () => [...records.keys()],
    clear: () => records.clear(),
  };
}
