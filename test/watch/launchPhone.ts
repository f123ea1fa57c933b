import {createCodeStore} from '@modules/codes/observables/createCodeStore';
import {createSettingsStore} from '@modules/settings/observables/createSettingsStore';
import {connectWatch} from '@modules/watch/observables/connectWatch';
import {createRepository} from '@storage/createRepository';

/** The real stores over `services.storage`, connected to `services.watchBridge`. */
export function launchPhone(services) {
  const repository = createRepository(services.storage, services.clock);
  const settingsStore = createSettingsStore(repository);
  const dependencies = {...services, repository, settingsStore};
  const codeStore = createCodeStore(dependencies);
  const subscription = connectWatch({...dependencies, codeStore});

  return {
    repository,
    settingsStore,
    codeStore,
    /** Ends the process, losing every write that has not reached storage. */
    killPhone() {
      subscription.unsubscribe();
      services.clock.clearTimers();
    },
  };
}
