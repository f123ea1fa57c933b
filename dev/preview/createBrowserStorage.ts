import type {KeyValueStorage} from '@services/KeyValueStorage';

const KEY_PREFIX = 'resuscribe:';

/** The app's records in localStorage, so that they survive a reload. */
export function createBrowserStorage() {
  const state = {areWritesFailing: false};

  function getAllKeys(): string[] {
    return Object.keys(localStorage)
      .filter(key => key.startsWith(KEY_PREFIX))
      .map(key => key.slice(KEY_PREFIX.length));
  }

  const storage: KeyValueStorage = {
    getString: key => localStorage.getItem(KEY_PREFIX + key) ?? undefined,
    setString(key, value) {
      if (state.areWritesFailing) {
        throw new Error(`simulated write failure for key "${key}"`);
      }
      localStorage.setItem(KEY_PREFIX + key, value);
    },
    remove: key => localStorage.removeItem(KEY_PREFIX + key),
    getAllKeys,
    clear: () => getAllKeys().forEach(storage.remove),
  };

  return {...storage, state};
}
