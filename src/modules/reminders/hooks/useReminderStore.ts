import {createRequiredContext} from '@hooks/createRequiredContext';
import type {ReminderStore} from '../observables/createReminderStore';

export const [ReminderStoreContext, useReminderStore] =
  createRequiredContext<ReminderStore>('ReminderStoreContext');
