import {BehaviorSubject, combineLatest, map} from 'rxjs';
import {createTimestamp} from '@helpers/timestamp';
import type {BedStore} from '@modules/beds/observables/createBedStore';
import type {SettingsStore} from '@modules/settings/observables/createSettingsStore';
import type {Alert} from '@services/AlertScheduler';
import type {Clock} from '@services/Clock';
import {createCollection} from '@storage/createCollection';
import type {Repository} from '@storage/createRepository';
import {getRemainingMl} from '../helpers/bagStatus';
import {
  applyDetails,
  applyMeasuredVolume,
  applyNextBag,
  applyRate,
  createBag,
} from '../helpers/bagTransitions';
import {findBagDose} from '../helpers/calculateDose';
import {deriveBagAlerts} from '../helpers/deriveBagAlerts';
import {
  bagSchema,
  type Bag,
  type BagChange,
  type BagDetails,
  type NewBag,
  type NextBag,
} from '../types';
import {createBagHistory} from './createBagHistory';

type Dependencies = {
  repository: Repository;
  clock: Clock;
  createId: () => string;
  settingsStore: SettingsStore;
  bedStore: BedStore;
};

export type BagStore = ReturnType<typeof createBagStore>;

/** Methods that take a `bagId` ignore an unknown one. */
export function createBagStore({
  repository,
  clock,
  createId,
  settingsStore,
  bedStore,
}: Dependencies) {
  const collection = createCollection(repository, 'bags', bagSchema);
  const history = createBagHistory(repository);
  const bags$ = collection.items$;
  const alerts$ = new BehaviorSubject<readonly Alert[]>([]);

  bags$.value.forEach(bag => bedStore.recoverBed(bag.bedId));
  combineLatest([bags$, bedStore.beds$, settingsStore.settings$])
    .pipe(
      map(([bags, beds, settings]) =>
        deriveBagAlerts(bags, beds, settings.bagWarningMin),
      ),
    )
    .subscribe(alerts$);

  function commitChange(bag: Bag, type: BagChange['type']): Bag {
    const isHang = type === 'hung' || type === 'nextBag';
    const at = isHang ? bag.hungAt : createTimestamp(clock.getNowMs());
    history.appendChange(bag, {
      type,
      at,
      rateMlH: bag.rateMlH,
      remainingMl: getRemainingMl(bag, at.epochMs),
      dose: findBagDose(bag, bedStore.findBed(bag.bedId)?.weightKg ?? null),
    });
    const savedBag = {...bag, changeCount: bag.changeCount + 1};
    collection.saveItem(savedBag);
    return savedBag;
  }

  function changeBag(
    bagId: string,
    type: BagChange['type'],
    applyChange: (bag: Bag) => Bag,
  ) {
    const bag = collection.findItem(bagId);
    if (bag) {
      commitChange(applyChange(bag), type);
    }
  }

  function removeBag(bagId: string) {
    const bag = collection.findItem(bagId);
    if (bag) {
      history.removeChanges(bag);
      collection.removeItem(bagId);
    }
  }

  return {
    /** The bags of every bed, in the order added. */
    bags$,
    alerts$,
    findBag: collection.findItem,
    readChanges: history.readChanges,
    removeBag,

    addBag(newBag: NewBag): Bag {
      return commitChange(createBag(createId(), newBag), 'hung');
    },

    editBag(bagId: string, details: BagDetails) {
      changeBag(bagId, 'edited', bag => applyDetails(bag, details));
    },

    /** Applies from now. A `rateMlH` of 0 pauses the bag. */
    changeRate(bagId: string, rateMlH: number) {
      const wasPaused = collection.findItem(bagId)?.rateMlH === 0;
      const runningType = wasPaused ? 'resumed' : 'rateChanged';
      changeBag(bagId, rateMlH === 0 ? 'paused' : runningType, bag =>
        applyRate(bag, rateMlH, clock.getNowMs()),
      );
    },

    hangNextBag(bagId: string, nextBag: NextBag) {
      changeBag(bagId, 'nextBag', bag => applyNextBag(bag, nextBag));
    },

    correctVolume(bagId: string, remainingMl: number) {
      changeBag(bagId, 'volumeCorrected', bag =>
        applyMeasuredVolume(bag, remainingMl, clock.getNowMs()),
      );
    },

    /** Restores `previousBag` if exactly one change has been made to it since. */
    undoChange(previousBag: Bag) {
      const bag = collection.findItem(previousBag.id);
      if (bag?.changeCount === previousBag.changeCount + 1) {
        collection.saveItem(previousBag);
      }
    },

    removeBedRecords(bedId: string) {
      bags$.value
        .filter(bag => bag.bedId === bedId)
        .forEach(bag => removeBag(bag.id));
    },
  };
}
