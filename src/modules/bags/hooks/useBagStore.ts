import {createRequiredContext} from '@hooks/createRequiredContext';
import type {BagStore} from '../observables/createBagStore';

export const [BagStoreContext, useBagStore] =
  createRequiredContext<BagStore>('BagStoreContext');
