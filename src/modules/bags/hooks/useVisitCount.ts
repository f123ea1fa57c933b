import {createRequiredContext} from '@hooks/createRequiredContext';

/** How often the screen was entered. Each new value returns its carousels to the most urgent bag. */
export const [VisitCountContext, useVisitCount] =
  createRequiredContext<number>('VisitCountContext');
