import {createRequiredContext} from '@hooks/createRequiredContext';
import {useSubjectValue} from '@hooks/useSubjectValue';
import type {SettingsStore} from '../observables/createSettingsStore';
import type {Settings} from '../types';

export const [SettingsStoreContext, useSettingsStore] =
  createRequiredContext<SettingsStore>('SettingsStoreContext');

export function useSettings(): Settings {
  return useSubjectValue(useSettingsStore().settings$);
}
