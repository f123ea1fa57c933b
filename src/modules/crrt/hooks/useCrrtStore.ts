import {createRequiredContext} from '@hooks/createRequiredContext';
import type {CrrtStore} from '../observables/createCrrtStore';

export const [CrrtStoreContext, useCrrtStore] =
  createRequiredContext<CrrtStore>('CrrtStoreContext');
