import {combineLatest, map, type Observable} from 'rxjs';
import type {Alert} from '@services/AlertScheduler';

type Alerts$ = Observable<readonly Alert[]>;

/** All alerts by priority: those of the code first, then the others, soonest first. */
export function combineAlerts(
  codeAlerts$: Alerts$,
  otherSources: Alerts$[],
): Alerts$ {
  const otherAlerts$ = combineLatest(otherSources).pipe(
    map(lists =>
      lists.flat().sort((left, right) => left.fireAtMs - right.fireAtMs),
    ),
  );
  return combineLatest([codeAlerts$, otherAlerts$]).pipe(
    map(lists => lists.flat()),
  );
}
