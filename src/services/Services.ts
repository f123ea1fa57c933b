import type {ComponentType} from 'react';
import type {AlertScheduler} from './AlertScheduler';
import type {AppLifecycle} from './AppLifecycle';
import type {Clock} from './Clock';
import type {DateTimePickerProps} from './DateTimePicker';
import type {Haptics} from './Haptics';
import type {KeepAwake} from './KeepAwake';
import type {KeyValueStorage} from './KeyValueStorage';
import type {Permissions} from './Permissions';
import type {Sharing} from './Sharing';
import type {SoundPlayer} from './SoundPlayer';
import type {SpeechRecognizer} from './SpeechRecognizer';
import type {WatchBridge} from './WatchBridge';

/** Every device capability that the app uses. The entry point supplies them. */
export interface Services {
  alertScheduler: AlertScheduler;
  appLifecycle: AppLifecycle;
  clock: Clock;
  createId: () => string;
  /** An inline control that shows its value and opens the platform's picker. */
  DateTimePicker: ComponentType<DateTimePickerProps>;
  haptics: Haptics;
  keepAwake: KeepAwake;
  permissions: Permissions;
  sharing: Sharing;
  soundPlayer: SoundPlayer;
  speechRecognizer: SpeechRecognizer;
  storage: KeyValueStorage;
  watchBridge: WatchBridge;
}
