import type {BehaviorSubject} from 'rxjs';

export interface AppLifecycle {
  readonly isForeground$: BehaviorSubject<boolean>;
}
