import {createRequiredContext} from '@hooks/createRequiredContext';
import type {BedStore} from '../observables/createBedStore';

export const [BedStoreContext, useBedStore] =
  createRequiredContext<BedStore>('BedStoreContext');
