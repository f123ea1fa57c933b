import {createRequiredContext} from '@hooks/createRequiredContext';
import type {CodeStore} from '../observables/createCodeStore';

export const [CodeStoreContext, useCodeStore] =
  createRequiredContext<CodeStore>('CodeStoreContext');
