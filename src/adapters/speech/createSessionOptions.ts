import type {ExpoSpeechRecognitionOptions} from 'expo-speech-recognition';
import type {DevicePlatform} from '../DevicePlatform';

/** Apple's documented limit for `contextualStrings`. */
const MAX_IOS_BIAS_PHRASE_COUNT = 100;
const VOLUME_INTERVAL_MS = 150;

export function createSessionOptions(
  language: string,
  biasPhrases: readonly string[],
  {os}: DevicePlatform,
): ExpoSpeechRecognitionOptions {
  return {
    lang: language,
    requiresOnDeviceRecognition: true,
    continuous: true,
    interimResults: true,
    maxAlternatives: 1,
    contextualStrings: biasPhrases.slice(
      0,
      os === 'ios' ? MAX_IOS_BIAS_PHRASE_COUNT : undefined,
    ),
    volumeChangeEventOptions: {
      enabled: true,
      intervalMillis: VOLUME_INTERVAL_MS,
    },
    iosTaskHint: 'dictation',
    // The library's default mode, `measurement`, attenuates alert tones.
    iosCategory: {
      category: 'playAndRecord',
      categoryOptions: ['defaultToSpeaker', 'mixWithOthers'],
      mode: 'default',
    },
  };
}
