import {createSpeechHarness} from './support/createSpeechHarness';
import {flushPromises} from './support/flushPromises';
import {ANDROID_12, ANDROID_14, IOS_17, IOS_18} from './support/platforms';

describe('start', () => {
  test.each([IOS_17, ANDROID_14])(
    'listens on the device on %j',
    async platform => {
      const harness = createSpeechHarness(platform);
      await harness.startSession();

      expect(harness.library.start).toHaveBeenCalledWith(
        expect.objectContaining({
          lang: 'en-US',
          requiresOnDeviceRecognition: true,
        }),
      );
      expect(harness.events).toEqual([{type: 'listening'}]);
    },
  );

  test.each([
    [IOS_18, {isOnDevice: false}, 'onDeviceUnavailable'],
    [ANDROID_14, {isOnDevice: false}, 'onDeviceUnavailable'],
    [ANDROID_12, {}, 'onDeviceUnavailable'],
    [IOS_18, {permissionStatus: 'requestable'}, 'permissionDenied'],
    [ANDROID_14, {permissionStatus: 'blocked'}, 'permissionDenied'],
  ])(
    'never opens the microphone on %j with %j',
    async (platform, options, code) => {
      const harness = createSpeechHarness(platform, options);
      await harness.requestStart();

      expect(harness.library.start).not.toHaveBeenCalled();
      expect(harness.events).toEqual([{type: 'error', code}]);
    },
  );

  test.each([
    [IOS_18, 100],
    [ANDROID_14, 150],
  ])(
    'passes the leading bias phrases on %j',
    async (platform, expectedCount) => {
      const harness = createSpeechHarness(platform);
      const phrases = Array.from({length: 150}, (_, index) => `drug ${index}`);
      await harness.requestStart(phrases);

      expect(harness.library.start.mock.calls[0][0].contextualStrings).toEqual(
        phrases.slice(0, expectedCount),
      );
    },
  );

  test('fails when the recognizer does not respond', async () => {
    const harness = createSpeechHarness(IOS_18);
    await harness.requestStart();
    harness.clock.advance(5000);

    expect(harness.events).toEqual([{type: 'error', code: 'recognizerFailed'}]);
  });

  test('ignores the trailing events of the previous session', async () => {
    const harness = createSpeechHarness(IOS_18);
    await harness.startSession();
    harness.recognizer.stop();
    await harness.requestStart();
    harness.emitFinal('epi given');
    harness.emitErrorSequence('aborted');
    harness.emitStartSequence();

    expect(harness.events).toEqual([{type: 'listening'}, {type: 'listening'}]);
  });
});

describe('stop', () => {
  test('emits the pending utterance and nothing afterwards', async () => {
    const harness = createSpeechHarness(IOS_17);
    await harness.startSession();
    harness.emitPartial('epi given');
    harness.recognizer.stop();
    const eventsAtStop = [...harness.events];
    harness.emitFinal('epi given');
    harness.emitErrorSequence('aborted');
    harness.clock.advance(10000);

    expect(eventsAtStop.at(-1)).toMatchObject({
      type: 'final',
      text: 'epi given',
    });
    expect(harness.events).toEqual(eventsAtStop);
  });

  test('cancels a start that is still checking permissions', async () => {
    const harness = createSpeechHarness(IOS_18);
    harness.recognizer.start('en-US', []);
    harness.recognizer.stop();
    await flushPromises();

    expect(harness.library.start).not.toHaveBeenCalled();
  });

  test('closes a microphone that opens after the stop', async () => {
    const harness = createSpeechHarness(IOS_18);
    await harness.requestStart();
    harness.recognizer.stop();
    harness.library.abort.mockClear();
    harness.emitStartSequence();

    expect(harness.library.abort).toHaveBeenCalledTimes(1);
    expect(harness.events).toEqual([]);
  });

  test('suppresses the end event when called from a subscriber', async () => {
    const harness = createSpeechHarness(IOS_18);
    await harness.startSession();
    harness.emitPartial('epi given');
    harness.recognizer.events$.subscribe(() => harness.recognizer.stop());
    harness.emitNative('end');

    expect(harness.events.at(-1).type).toBe('final');
  });
});

describe('errors', () => {
  test.each([
    [IOS_18, 'not-allowed', undefined, 'permissionDenied'],
    [IOS_18, 'service-not-allowed', undefined, 'onDeviceUnavailable'],
    [IOS_18, 'audio-capture', undefined, 'interrupted'],
    [IOS_18, 'network', undefined, 'recognizerFailed'],
    [ANDROID_14, 'service-not-allowed', 9, 'permissionDenied'],
    [ANDROID_14, 'language-not-supported', 12, 'onDeviceUnavailable'],
    [ANDROID_14, 'language-not-supported', 13, 'modelMissing'],
    [ANDROID_14, 'too-many-requests', 10, 'recognizerFailed'],
  ])(
    'on %j, maps %s (%s) to %s with no end event',
    async (platform, error, nativeCode, code) => {
      const harness = createSpeechHarness(platform);
      await harness.requestStart();
      harness.emitErrorSequence(error, nativeCode);

      expect(harness.events).toEqual([{type: 'error', code}]);
    },
  );

  test.each(['no-speech', 'speech-timeout'])(
    'treats %s as a routine end',
    async error => {
      const harness = createSpeechHarness(ANDROID_14);
      await harness.startSession();
      harness.emitErrorSequence(error);

      expect(harness.events).toEqual([{type: 'listening'}, {type: 'end'}]);
    },
  );

  test('emits the pending utterance before an interruption', async () => {
    const harness = createSpeechHarness(IOS_18);
    await harness.startSession();
    harness.emitPartial('epi given');
    harness.emitErrorSequence('interrupted');

    expect(harness.events.slice(-2)).toMatchObject([
      {type: 'final', text: 'epi given'},
      {type: 'error', code: 'interrupted'},
    ]);
  });
});

test.each([
  [-2, 0],
  [5, 0.5],
  [12, 1],
])('maps native volume %d to level %d', async (value, level) => {
  const harness = createSpeechHarness(IOS_18);
  await harness.startSession();
  harness.emitNative('volumechange', {value});

  expect(harness.events.at(-1)).toEqual({type: 'volume', level});
});

describe('offline models', () => {
  test.each([
    [ANDROID_14, {}, 'en-US', 'installed'],
    [ANDROID_14, {}, 'en-GB', 'downloadable'],
    [ANDROID_14, {}, 'en-IE', 'unavailable'],
    [ANDROID_12, {}, 'en-US', 'unavailable'],
    [IOS_18, {}, 'en-GB', 'installed'],
    [IOS_18, {isOnDevice: false}, 'en-US', 'unavailable'],
  ])('on %j with %j, %s is %s', async (platform, options, language, status) => {
    const {recognizer} = createSpeechHarness(platform, options);

    expect(await recognizer.getModelStatus(language)).toBe(status);
  });

  test('requests the Android download', async () => {
    const {recognizer, library} = createSpeechHarness(ANDROID_14);
    await recognizer.downloadModel('en-GB');

    expect(library.androidTriggerOfflineModelDownload).toHaveBeenCalledWith({
      locale: 'en-GB',
    });
  });
});

describe('a phone call on Android', () => {
  test('ends the session as interrupted, after its pending utterance', async () => {
    const harness = createSpeechHarness(ANDROID_14);
    await harness.startSession();
    harness.emitWords('epi given');
    harness.callState.isInCall.mockReturnValue(true);
    harness.clock.advance(1000);

    expect(harness.events.slice(-2)).toMatchObject([
      {type: 'final', text: 'epi given'},
      {type: 'error', code: 'interrupted'},
    ]);
    expect(harness.library.abort).toHaveBeenCalledTimes(1);
  });

  test('prevents a session from starting', async () => {
    const harness = createSpeechHarness(ANDROID_14);
    harness.callState.isInCall.mockReturnValue(true);
    await harness.requestStart();

    expect(harness.events).toEqual([{type: 'error', code: 'interrupted'}]);
    expect(harness.library.start).not.toHaveBeenCalled();
  });

  test('is not polled after the session stops', async () => {
    const harness = createSpeechHarness(ANDROID_14);
    await harness.startSession();
    harness.recognizer.stop();
    harness.callState.isInCall.mockClear();
    harness.clock.advance(5000);

    expect(harness.callState.isInCall).not.toHaveBeenCalled();
  });
});
