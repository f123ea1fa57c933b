import * as Notifee from '@notifee/react-native';
import * as NativePicker from '@react-native-community/datetimepicker';
import {requireOptionalNativeModule} from 'expo';
import * as ExpoAudio from 'expo-audio';
import {randomUUID} from 'expo-crypto';
import * as ExpoFileSystem from 'expo-file-system';
import * as ExpoKeepAwake from 'expo-keep-awake';
import * as ExpoPrint from 'expo-print';
import {ExpoSpeechRecognitionModule} from 'expo-speech-recognition';
import {AppState, Platform} from 'react-native';
import HapticFeedback from 'react-native-haptic-feedback';
import {createMMKV} from 'react-native-mmkv';
import * as NativePermissions from 'react-native-permissions';
import Share from 'react-native-share';
import type {Services} from '@services/Services';
import {createAlertScheduler} from './alerts/createAlertScheduler';
import {createAppLifecycle} from './createAppLifecycle';
import {createDateTimePicker} from './createDateTimePicker';
import {createHaptics} from './createHaptics';
import {createKeepAwake} from './createKeepAwake';
import {createMmkvStorage} from './createMmkvStorage';
import {createPermissions} from './createPermissions';
import {createSharing} from './createSharing';
import {createSoundPlayer} from './createSoundPlayer';
import type {DevicePlatform} from './DevicePlatform';
import type {OnDeviceSpeechModule} from './speech/createSpeechModels';
import {
  createSpeechRecognizer,
  type CallStateModule,
} from './speech/createSpeechRecognizer';
import {systemClock as clock} from './systemClock';
import {createDeviceWatchBridge} from './watch/createDeviceWatchBridge';

export function createDeviceServices(): Services {
  const platform: DevicePlatform = {
    os: Platform.OS === 'ios' ? 'ios' : 'android',
    version: parseInt(String(Platform.Version), 10),
  };
  const appLifecycle = createAppLifecycle(AppState);
  const permissions = createPermissions(NativePermissions, platform);

  return {
    alertScheduler: createAlertScheduler({
      library: Notifee,
      appLifecycle,
      clock,
      platform,
    }),
    appLifecycle,
    clock,
    createId: randomUUID,
    DateTimePicker: createDateTimePicker(NativePicker, platform),
    haptics: createHaptics(HapticFeedback),
    keepAwake: createKeepAwake(ExpoKeepAwake, appLifecycle),
    permissions,
    sharing: createSharing({
      share: Share,
      print: ExpoPrint,
      fileSystem: ExpoFileSystem,
      clock,
      createId: randomUUID,
      platform,
    }),
    soundPlayer: createSoundPlayer(ExpoAudio),
    speechRecognizer: createSpeechRecognizer({
      library: ExpoSpeechRecognitionModule,
      onDeviceSpeech:
        requireOptionalNativeModule<OnDeviceSpeechModule>('OnDeviceSpeech'),
      callState: requireOptionalNativeModule<CallStateModule>('CallState'),
      clock,
      permissions,
      platform,
    }),
    storage: createMmkvStorage(createMMKV, clock),
    watchBridge: createDeviceWatchBridge(),
  };
}
