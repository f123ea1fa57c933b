import {createMemoryStorage} from '../../dev/fakes/createMemoryStorage';

/** In-memory storage whose writes can be made to fail. */
export function createFaultyStorage(initialRecords = {}) {
  const records = new Map(Object.entries(initialRecords));
  const storage = createMemoryStorage(records);
  let remainingWriteCount = Infinity;

  const guardWrite =
    write =>
    (...parameters) => {
      if (remainingWriteCount <= 0) {
        throw new Error('simulated storage write failure');
      }
      remainingWriteCount -= 1;
      write(...parameters);
    };

  return {
    ...storage,
    records,
    setString: guardWrite(storage.setString),
    remove: guardWrite(storage.remove),
    clear: guardWrite(storage.clear),
    /** Makes every write fail once `writeCount` more writes have succeeded. */
    failWrites(writeCount = 0) {
      remainingWriteCount = writeCount;
    },
    restoreWrites() {
      remainingWriteCount = Infinity;
    },
  };
}
