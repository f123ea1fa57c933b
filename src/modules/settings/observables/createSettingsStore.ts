import {BehaviorSubject} from 'rxjs';
import type {Repository} from '@storage/createRepository';
import {DEFAULT_SETTINGS, settingsSchema, type Settings} from '../types';

const SETTINGS_KEY = 'settings';

export type SettingsStore = ReturnType<typeof createSettingsStore>;

export function createSettingsStore(repository: Repository) {
  const settings$ = new BehaviorSubject(
    repository.readRecord(SETTINGS_KEY, settingsSchema) ?? {
      ...DEFAULT_SETTINGS,
      // An unreadable record must not put onboarding in front of an active code.
      hasCompletedOnboarding: repository.hasRecord(SETTINGS_KEY),
    },
  );

  return {
    settings$,
    updateSettings(changes: Partial<Settings>) {
      const settings = {...settings$.value, ...changes};
      repository.writeRecord(SETTINGS_KEY, settings);
      settings$.next(settings);
    },
  };
}
