import {BehaviorSubject} from 'rxjs';
import type {Clock} from '@services/Clock';
import type {Services} from '@services/Services';
import {createFakeAlertScheduler} from './createFakeAlertScheduler';
import {createFakeOutputs} from './createFakeOutputs';
import {createFakePermissions} from './createFakePermissions';
import {createFakeSpeechRecognizer} from './createFakeSpeechRecognizer';
import {FakeDateTimePicker} from './FakeDateTimePicker';

/** The services in which the tests and the preview differ. */
type BaseServices = Pick<Services, 'createId' | 'storage' | 'watchBridge'> & {
  clock: Clock;
};

export function createFakeServices<Base extends BaseServices>(base: Base) {
  const permissions = createFakePermissions();
  return {
    ...base,
    ...createFakeOutputs(),
    alertScheduler: createFakeAlertScheduler(base.clock),
    appLifecycle: {isForeground$: new BehaviorSubject(true)},
    DateTimePicker: FakeDateTimePicker,
    permissions,
    speechRecognizer: createFakeSpeechRecognizer(base.clock, permissions),
  };
}
