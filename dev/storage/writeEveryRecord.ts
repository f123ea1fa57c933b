import {connectStores} from '@app/connectStores';
import {createStores, type Stores} from '@app/createStores';
import {MINUTE_MS} from '@helpers/timeUnits';
import type {FixtureServices} from './FixtureServices';
import {writeCriticalCare} from './writeCriticalCare';
import {writeEndedCode} from './writeEndedCode';

/** Leaves the app in the background, with the device clock set back by a minute. */
function writeActiveCode({codeStore}: Stores, services: FixtureServices) {
  const {appLifecycle, clock, speechRecognizer} = services;
  const store = codeStore.startCode();
  clock.advance(20_000);
  store.recordDefaultDose('epinephrine');
  store.startProcedureTimer('Ultrasound');
  clock.advance(20_000);
  speechRecognizer.emitTranscript('give amio three hundred');
  clock.setTime(clock.getNowMs() - MINUTE_MS);
  appLifecycle.isForeground$.next(false);
}

/** Writes every kind of record and every type of event through the app's own stores. */
export function writeEveryRecord(services: FixtureServices) {
  const stores = createStores(services);
  const subscription = connectStores(services, stores);
  stores.settingsStore.updateSettings({
    hasCompletedOnboarding: true,
    defaultDoses: {lidocaine: [75, 50]},
    epinephrineIntervalMin: 3,
    speechLanguage: 'en-GB',
    bagWarningMin: 20,
  });
  writeEndedCode(stores, services);
  writeCriticalCare(stores, services.clock);
  writeActiveCode(stores, services);
  subscription.unsubscribe();
}
