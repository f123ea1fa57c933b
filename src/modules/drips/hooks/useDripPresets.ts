import {useSubjectValue} from '@hooks/useSubjectValue';
import type {DripPreset} from '../types';
import {useDripPresetStore} from './useDripPresetStore';

export function useDripPresets(): readonly DripPreset[] {
  return useSubjectValue(useDripPresetStore().presets$);
}
