import {Subscription} from 'rxjs';

export function connectWatch(_dependencies: object): Subscription {
  return new Subscription();
}
