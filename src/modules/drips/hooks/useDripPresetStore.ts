import {createRequiredContext} from '@hooks/createRequiredContext';
import type {DripPresetStore} from '../observables/createDripPresetStore';

export const [DripPresetStoreContext, useDripPresetStore] =
  createRequiredContext<DripPresetStore>('DripPresetStoreContext');
