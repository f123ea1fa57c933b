import {connectStores} from '@app/connectStores';
import {createStores} from '@app/createStores';
import {createTestServices} from '../support/createTestServices';

function launchStores(services) {
  const stores = createStores(services);
  const subscription = connectStores(services, stores);
  const {speechRecognizer, appLifecycle} = services;
  return {
    ...services,
    ...stores,
    services,
    subscription,
    recognizer: speechRecognizer.state,
    emitEvent: speechRecognizer.emitEvent,
    setForeground: value => appLifecycle.isForeground$.next(value),
    getGaps: () =>
      stores.codeStore.activeLog$.value.events.filter(
        event => event.type === 'voiceGap',
      ),
  };
}

function startCode(settings = {}) {
  const app = launchStores(createTestServices({settings}));
  return {...app, store: app.codeStore.startCode()};
}

describe('listening', () => {
  test('starts with the code, in the chosen language', () => {
    const {recognizer} = startCode({speechLanguage: 'en-GB'});

    expect(recognizer).toMatchObject({isListening: true, language: 'en-GB'});
  });

  test('does not start when voice is off in Settings', () => {
    expect(startCode({isVoiceEnabled: false}).recognizer.startCount).toBe(0);
  });

  test('stops when the code ends', () => {
    const {store, recognizer} = startCode();
    store.endCode('rosc');

    expect(recognizer.isListening).toBe(false);
  });

  test('starts again for the next code after a mute', () => {
    const app = startCode();
    app.voiceSession.isMicrophoneOn$.next(false);
    app.store.endCode('rosc');
    app.codeStore.startCode();

    expect(app.recognizer.isListening).toBe(true);
  });

  test('a partial result logs nothing', () => {
    const app = startCode();
    app.emitEvent({type: 'partial', text: 'give epi'});

    expect(app.store.log$.value.events).toHaveLength(1);
  });

  test('an utterance that is pending at a mute is logged', () => {
    const app = startCode();
    app.speechRecognizer.stop = () =>
      app.speechRecognizer.emitTranscript('epi is in');
    app.voiceSession.isMicrophoneOn$.next(false);

    expect(app.store.log$.value.events.at(-1).label).toBe('Epinephrine');
  });

  test('a logged event gives a haptic, and room talk does not', () => {
    const app = startCode();
    app.outputs.haptics.length = 0;
    app.speechRecognizer.emitTranscript('who has the cart');
    app.speechRecognizer.emitTranscript('epi is in');

    expect(app.outputs.haptics).toEqual(['confirmation']);
  });
});

describe('restarts', () => {
  test('a routine end restarts at once', () => {
    const app = startCode();
    app.emitEvent({type: 'end'});

    expect(app.voiceSession.status$.value).toBe('listening');
  });

  test('repeated failures back off', () => {
    const app = startCode();
    app.recognizer.startError = 'recognizerFailed';
    app.emitEvent({type: 'error', code: 'recognizerFailed'});
    app.clock.advance(7250);

    // At 0, 0.25, 1.25, 3.25 and 7.25 s, after the first start.
    expect(app.recognizer.startCount).toBe(6);
    expect(app.voiceSession.status$.value).toBe('recognizerFailed');
  });

  test('a permanent error is not retried', () => {
    const app = startCode();
    app.emitEvent({type: 'error', code: 'onDeviceUnavailable'});
    app.clock.advance(60_000);

    expect(app.recognizer.startCount).toBe(1);
  });

  test('a permission granted in the system settings takes effect on return', () => {
    const app = startCode();
    app.emitEvent({type: 'error', code: 'permissionDenied'});
    app.setForeground(false);
    app.setForeground(true);

    expect(app.voiceSession.status$.value).toBe('listening');
  });
});

describe('gaps', () => {
  function lockScreen(app, durationMs) {
    app.setForeground(false);
    app.clock.advance(durationMs);
    app.setForeground(true);
  }

  test.each([
    [10_000, []],
    [10_001, [10_001]],
  ])('a lock of %d ms marks gaps of %j ms', (durationMs, expected) => {
    const app = startCode();
    lockScreen(app, durationMs);

    expect(app.getGaps().map(gap => gap.durationMs)).toEqual(expected);
  });

  test('a call is marked once, at its start', () => {
    const app = startCode();
    const callStartMs = app.clock.getNowMs();
    app.recognizer.startError = 'interrupted';
    app.emitEvent({type: 'error', code: 'interrupted'});
    app.clock.advance(45_000);
    app.recognizer.startError = null;
    app.clock.advance(4000);

    expect(app.getGaps().map(gap => gap.occurredAt.epochMs)).toEqual([
      callStartMs,
    ]);
  });

  test('a kill in the background is marked after the relaunch', () => {
    const app = startCode();
    app.setForeground(false);
    app.subscription.unsubscribe();
    app.clock.advance(60_000);
    app.setForeground(true);

    expect(
      launchStores(app.services)
        .getGaps()
        .map(gap => gap.durationMs),
    ).toEqual([60_000]);
  });

  test('a mute is not a gap', () => {
    const app = startCode();
    app.voiceSession.isMicrophoneOn$.next(false);
    app.clock.advance(60_000);
    app.voiceSession.isMicrophoneOn$.next(true);

    expect(app.getGaps()).toEqual([]);
  });
});
