import type {BehaviorSubject} from 'rxjs';
import type {Services} from '@services/Services';
import type {FakeClock} from '../fakes/createFakeClock';
import type {createFakeSpeechRecognizer} from '../fakes/createFakeSpeechRecognizer';

export type FixtureServices = Services & {
  appLifecycle: {isForeground$: BehaviorSubject<boolean>};
  clock: FakeClock;
  speechRecognizer: ReturnType<typeof createFakeSpeechRecognizer>;
};
