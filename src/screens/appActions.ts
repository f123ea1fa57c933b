import {createRequiredContext} from '@hooks/createRequiredContext';

/** Actions that span several modules. The app layer implements them. */
export type AppActions = {
  /** Removes the bed with its bags, CRRT plan and reminders. */
  removeBed: (bedId: string) => void;
  /** Throws if storage cannot be cleared. */
  deleteAllData: () => void;
};

export const [AppActionsContext, useAppActions] =
  createRequiredContext<AppActions>('AppActionsContext');
