import {SECOND_MS} from '@helpers/timeUnits';
import {createCodeStore} from '@modules/codes/observables/createCodeStore';
import {createSettingsStore} from '@modules/settings/observables/createSettingsStore';
import {createRepository} from '@storage/createRepository';
import {createFakeClock} from '../../dev/fakes/createFakeClock';
import {createFaultyStorage} from '../fakes/createFaultyStorage';

/** 10:00:00 in New York. */
export const START_MS = Date.UTC(2027, 0, 7, 15);

/** The time `offsetSeconds` after `START_MS`. */
export function getTimeMs(offsetSeconds) {
  return START_MS + offsetSeconds * SECOND_MS;
}

let idCount = 0;

/** The real code store over in-memory storage and a fake clock. */
export function createTestCodeStore({
  storage = createFaultyStorage(),
  clock = createFakeClock(START_MS),
} = {}) {
  const repository = createRepository(storage, clock);
  const settingsStore = createSettingsStore(repository);
  const createId = () => `id-${(idCount += 1)}`;
  return {
    storage,
    clock,
    repository,
    settingsStore,
    codeStore: createCodeStore({repository, clock, createId, settingsStore}),

    /** Ends the process, losing its pending writes, and launches a new one on the same storage. */
    relaunch() {
      clock.clearTimers();
      storage.restoreWrites();
      return createTestCodeStore({storage, clock});
    },
  };
}
