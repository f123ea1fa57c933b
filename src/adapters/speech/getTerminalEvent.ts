import type {ExpoSpeechRecognitionErrorEvent} from 'expo-speech-recognition';
import type {SpeechErrorCode, SpeechEvent} from '@services/SpeechRecognizer';
import type {DevicePlatform} from '../DevicePlatform';

/** SpeechRecognizer.ERROR_LANGUAGE_UNAVAILABLE: supported but not downloaded. */
const ANDROID_LANGUAGE_UNAVAILABLE = 13;

function getErrorCode(
  {error, code}: ExpoSpeechRecognitionErrorEvent,
  {os}: DevicePlatform,
): SpeechErrorCode {
  switch (error) {
    case 'not-allowed':
      return 'permissionDenied';
    case 'service-not-allowed':
      // iOS: Dictation is off or its assets are missing. Android: ERROR_INSUFFICIENT_PERMISSIONS.
      return os === 'ios' ? 'onDeviceUnavailable' : 'permissionDenied';
    case 'language-not-supported':
      return code === ANDROID_LANGUAGE_UNAVAILABLE
        ? 'modelMissing'
        : 'onDeviceUnavailable';
    case 'interrupted':
    case 'audio-capture':
      return 'interrupted';
    default:
      return 'recognizerFailed';
  }
}

/** Maps a native error, which always ends the session, to the session's last event. */
export function getTerminalEvent(
  event: ExpoSpeechRecognitionErrorEvent,
  platform: DevicePlatform,
): SpeechEvent {
  return event.error === 'no-speech' || event.error === 'speech-timeout'
    ? {type: 'end'}
    : {type: 'error', code: getErrorCode(event, platform)};
}
