import type {Stores} from './createStores';

export function removeBed(stores: Stores, bedId: string) {
  // The bed goes last, so that a kill in between leaves no record without a bed.
  stores.bagStore.removeBedRecords(bedId);
  stores.crrtStore.removeBedRecords(bedId);
  stores.reminderStore.removeBedRecords(bedId);
  stores.bedStore.removeBed(bedId);
}
