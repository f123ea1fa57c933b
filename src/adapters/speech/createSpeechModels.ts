import type {ExpoSpeechRecognitionModule} from 'expo-speech-recognition';
import type {SpeechModelStatus} from '@services/SpeechRecognizer';
import type {DevicePlatform} from '../DevicePlatform';

/** Below API level 33 the library treats on-device recognition as a preference. */
const MIN_ANDROID_API_LEVEL = 33;

/** The app's own iOS module, in modules/on-device-speech. */
export type OnDeviceSpeechModule = {
  supportsLocale(localeIdentifier: string): Promise<boolean>;
};

export type SpeechModelDependencies = {
  library: typeof ExpoSpeechRecognitionModule;
  /** `null` on Android. */
  onDeviceSpeech: OnDeviceSpeechModule | null;
  platform: DevicePlatform;
};

function includesLanguage(locales: string[], language: string): boolean {
  return locales.some(
    locale => locale.replace('_', '-').toLowerCase() === language.toLowerCase(),
  );
}

export function createSpeechModels({
  library,
  onDeviceSpeech,
  platform,
}: SpeechModelDependencies) {
  /** Whether a session in `language` is certain not to use a server. */
  async function isOnDevice(language: string): Promise<boolean> {
    if (platform.os === 'ios') {
      return (await onDeviceSpeech?.supportsLocale(language)) ?? false;
    }
    return (
      platform.version >= MIN_ANDROID_API_LEVEL &&
      library.supportsOnDeviceRecognition()
    );
  }

  async function getModelStatus(language: string): Promise<SpeechModelStatus> {
    if (!(await isOnDevice(language))) {
      return 'unavailable';
    }
    if (platform.os === 'ios') {
      return 'installed';
    }
    try {
      const {locales, installedLocales} = await library.getSupportedLocales({});
      if (includesLanguage(installedLocales, language)) {
        return 'installed';
      }
      return includesLanguage(locales, language)
        ? 'downloadable'
        : 'unavailable';
    } catch {
      // Some recognition services cannot list their languages but still accept a download.
      return 'downloadable';
    }
  }

  async function downloadModel(language: string): Promise<void> {
    if (platform.os === 'ios') {
      throw new Error(`iOS has no API to download the "${language}" model.`);
    }
    await library.androidTriggerOfflineModelDownload({locale: language});
  }

  return {isOnDevice, getModelStatus, downloadModel};
}
