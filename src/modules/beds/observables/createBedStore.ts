import {BehaviorSubject, map} from 'rxjs';
import {z} from 'zod';
import {messages} from '@locales/messages';
import {createCollection} from '@storage/createCollection';
import type {Repository} from '@storage/createRepository';
import {formatBedLabel} from '../helpers/bedLabels';
import {bedSchema, type Bed, type BedDetails} from '../types';

const SELECTED_BED_KEY = 'beds/selectedId';

/** Listed while no bed is stored, so that a launch writes nothing. */
const INITIAL_BED: Bed = {
  id: 'initial',
  label: formatBedLabel(1),
  weightKg: null,
};

type Dependencies = {repository: Repository; createId: () => string};

export type BedStore = ReturnType<typeof createBedStore>;

export function createBedStore({repository, createId}: Dependencies) {
  const collection = createCollection(repository, 'beds', bedSchema);
  const beds$ = new BehaviorSubject<readonly Bed[]>([INITIAL_BED]);
  const selectedBed$ = new BehaviorSubject(INITIAL_BED);
  let selectedId = repository.readRecord(SELECTED_BED_KEY, z.string());

  function findBed(bedId: string | undefined): Bed | undefined {
    return beds$.value.find(bed => bed.id === bedId);
  }

  function publishSelectedBed() {
    selectedBed$.next(findBed(selectedId) ?? beds$.value[0] ?? INITIAL_BED);
  }

  function insertBed(bed: Bed): Bed {
    if (beds$.value.includes(INITIAL_BED)) {
      collection.saveItem(INITIAL_BED);
    }
    collection.saveItem(bed);
    return bed;
  }

  collection.items$
    .pipe(map(beds => (beds.length > 0 ? beds : [INITIAL_BED])))
    .subscribe(beds$);
  beds$.subscribe(publishSelectedBed);

  return {
    /** In the order added. Never empty. */
    beds$,
    selectedBed$,
    findBed,

    /** Ignores an unknown `bedId`. */
    selectBed(bedId: string) {
      if (findBed(bedId)) {
        selectedId = bedId;
        repository.writeRecord(SELECTED_BED_KEY, bedId);
        publishSelectedBed();
      }
    },

    addBed(details: BedDetails): Bed {
      return insertBed({...details, id: createId()});
    },

    updateBed(bedId: string, changes: Partial<BedDetails>) {
      const bed = findBed(bedId);
      if (bed) {
        collection.saveItem({...bed, ...changes});
      }
    },

    /** Lists a bed whose record is unreadable, so that its other records stay reachable. */
    recoverBed(bedId: string) {
      if (!findBed(bedId)) {
        insertBed({
          id: bedId,
          label: messages.beds.recoveredLabel,
          weightKg: null,
        });
      }
    },

    /** The last bed is replaced by a blank one with a new id, which resets every input keyed by it. */
    removeBed(bedId: string) {
      if (!findBed(bedId)) {
        return;
      }
      if (beds$.value.length === 1) {
        collection.saveItem({...INITIAL_BED, id: createId()});
      }
      collection.removeItem(bedId);
    },
  };
}
