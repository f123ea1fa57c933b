import {EventEmitter} from 'node:events';
import {createSpeechRecognizer} from '@adapters/speech/createSpeechRecognizer';
import {createFakeClock} from '../../../dev/fakes/createFakeClock';
import {flushPromises} from './flushPromises';

/**
 * The adapter over a stand-in for expo-speech-recognition. Event order follows
 * the library's ExpoSpeechRecognizer.swift and ExpoSpeechService.kt.
 */
export function createSpeechHarness(
  platform,
  {permissionStatus = 'granted', isOnDevice = true} = {},
) {
  const emitter = new EventEmitter();
  const clock = createFakeClock(0);
  const library = {
    addListener: (name, listener) => emitter.on(name, listener),
    start: jest.fn(),
    abort: jest.fn(),
    // On iOS this describes the device's locale, not the requested one.
    supportsOnDeviceRecognition: () => platform.os === 'ios' || isOnDevice,
    getSupportedLocales: jest.fn(async () => ({
      locales: ['en-GB', 'en-US'],
      installedLocales: ['en-US'],
    })),
    androidTriggerOfflineModelDownload: jest.fn(async () => ({})),
  };
  const callState = {isInCall: jest.fn(() => false)};
  const recognizer = createSpeechRecognizer({
    callState: platform.os === 'android' ? callState : null,
    library,
    clock,
    platform,
    permissions: {getStatus: async () => permissionStatus},
    onDeviceSpeech:
      platform.os === 'ios' ? {supportsLocale: async () => isOnDevice} : null,
  });
  const events = [];
  recognizer.events$.subscribe(event => events.push(event));

  const emitNative = (name, payload) => emitter.emit(name, payload);
  const emitResult = (transcript, isFinal, segments = []) =>
    emitNative('result', {
      isFinal,
      results: transcript === '' ? [] : [{transcript, segments}],
    });

  async function requestStart(biasPhrases = []) {
    recognizer.start('en-US', biasPhrases);
    await flushPromises();
  }

  function emitStartSequence() {
    const names =
      platform.os === 'ios' ? ['start', 'audiostart'] : ['audiostart', 'start'];
    names.forEach(name => emitNative(name));
  }

  return {
    callState,
    clock,
    events,
    library,
    recognizer,
    emitNative,
    emitStartSequence,
    requestStart,
    emitPartial: transcript => emitResult(transcript, false),
    emitFinal: transcript => emitResult(transcript, true),
    emitTimedFinal: (transcript, startTimeMillis, endTimeMillis) =>
      emitResult(transcript, true, [{startTimeMillis, endTimeMillis}]),
    emitErrorSequence(error, code) {
      emitNative('error', {error, code, message: ''});
      emitNative('audioend');
      emitNative('end');
    },
    /** Emits one partial result per word, each appended to `prefix`. */
    emitWords(text, prefix = '') {
      let transcript = prefix;
      for (const word of text.split(' ')) {
        clock.advance(300);
        transcript = `${transcript} ${word}`;
        emitResult(transcript, false);
      }
    },
    async startSession() {
      await requestStart();
      emitStartSequence();
    },
    getFinalTexts: () =>
      events.filter(event => event.type === 'final').map(event => event.text),
  };
}
