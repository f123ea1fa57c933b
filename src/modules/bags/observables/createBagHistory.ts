import type {Repository} from '@storage/createRepository';
import {bagChangeSchema, type Bag, type BagChange} from '../types';

/**
 * One record per change, read only on request. An entry counts once its bag's
 * `changeCount` includes it, so write the entry before the bag.
 */
export function createBagHistory(repository: Repository) {
  const getKey = (bag: Bag, index: number) => `bags/change/${bag.id}/${index}`;

  function readChange(bag: Bag, index: number): BagChange | undefined {
    return repository.readRecord(getKey(bag, index), bagChangeSchema);
  }

  function removeChange(bag: Bag, index: number) {
    if (readChange(bag, index)) {
      repository.removeRecord(getKey(bag, index));
    }
  }

  return {
    appendChange(bag: Bag, change: BagChange) {
      // An undone or interrupted change can have left a record at this index.
      removeChange(bag, bag.changeCount);
      repository.writeRecord(getKey(bag, bag.changeCount), change);
    },

    /** At most `maxCount` changes, the latest first. */
    readChanges(bag: Bag, maxCount: number): BagChange[] {
      return Array.from(
        {length: Math.min(maxCount, bag.changeCount)},
        (_, offset) => readChange(bag, bag.changeCount - 1 - offset) ?? [],
      ).flat();
    },

    removeChanges(bag: Bag) {
      for (let index = 0; index <= bag.changeCount; index += 1) {
        removeChange(bag, index);
      }
    },
  };
}
