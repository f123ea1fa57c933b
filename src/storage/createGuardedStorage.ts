import {BehaviorSubject} from 'rxjs';
import type {KeyValueStorage} from '@services/KeyValueStorage';

/** Stands for a value that exists and cannot be read. It decodes as a corrupt record. */
const UNREADABLE_TEXT = '';

/**
 * Wraps `storage` so that no read throws. If the keys cannot be listed either,
 * an absent key cannot be told from an existing one, so every later write
 * throws rather than overwrite a record.
 */
export function createGuardedStorage(storage: KeyValueStorage) {
  const isReadable$ = new BehaviorSubject(true);

  function getAllKeys(): string[] {
    try {
      return storage.getAllKeys();
    } catch {
      if (isReadable$.value) {
        isReadable$.next(false);
      }
      return [];
    }
  }

  function assertReadable(key: string) {
    if (!isReadable$.value) {
      throw new Error(`key "${key}" is not written, because getAllKeys failed`);
    }
  }

  const guardedStorage: KeyValueStorage = {
    getAllKeys,
    getString(key) {
      try {
        return storage.getString(key);
      } catch {
        return getAllKeys().includes(key) ? UNREADABLE_TEXT : undefined;
      }
    },
    setString(key, value) {
      assertReadable(key);
      storage.setString(key, value);
    },
    remove(key) {
      assertReadable(key);
      storage.remove(key);
    },
    clear: () => storage.clear(),
  };

  return {...guardedStorage, isReadable$};
}
