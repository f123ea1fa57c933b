import {createBagStore} from '@modules/bags/observables/createBagStore';
import {createBedStore} from '@modules/beds/observables/createBedStore';
import {createCodeStore} from '@modules/codes/observables/createCodeStore';
import {createMetronome} from '@modules/codes/observables/createMetronome';
import {createCrrtStore} from '@modules/crrt/observables/createCrrtStore';
import {createDripPresetStore} from '@modules/drips/observables/createDripPresetStore';
import {createReminderStore} from '@modules/reminders/observables/createReminderStore';
import {createSettingsStore} from '@modules/settings/observables/createSettingsStore';
import {createVoiceSession} from '@modules/voice/observables/createVoiceSession';
import type {Services} from '@services/Services';
import {createRepository} from '@storage/createRepository';
import {createAlertAnnouncer} from './alerts/createAlertAnnouncer';
import {convertSpeechTimes} from './clock/convertTimes';
import {createSteadyClock} from './clock/createSteadyClock';

export type Stores = ReturnType<typeof createStores>;

/** Loads the stored state. Nothing listens or fires until `connectStores`. */
export function createStores(services: Services) {
  const {createId, soundPlayer, speechRecognizer, storage} = services;
  const repository = createRepository(storage, services.clock);
  const clock = createSteadyClock(services.clock, repository);
  const settingsStore = createSettingsStore(repository);
  const bedStore = createBedStore({repository, createId});
  const common = {repository, clock, createId, settingsStore};
  const codeStore = createCodeStore(common);
  const bagStore = createBagStore({...common, bedStore});

  return {
    /** Replaces `services.clock` everywhere above the adapters. */
    steadyClock: clock,
    repository,
    settingsStore,
    codeStore,
    metronome: createMetronome({soundPlayer, codeStore}),
    voiceSession: createVoiceSession({
      ...services,
      clock,
      speechRecognizer: convertSpeechTimes(speechRecognizer, clock),
    }),
    bedStore,
    bagStore,
    dripPresetStore: createDripPresetStore({repository, createId}),
    crrtStore: createCrrtStore({...common, bedStore, bagStore}),
    reminderStore: createReminderStore({...common, bedStore}),
    alertAnnouncer: createAlertAnnouncer({...services, clock}),
  };
}
