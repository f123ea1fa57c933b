import {Subject} from 'rxjs';
import type {Clock} from '@services/Clock';
import type {
  SpeechErrorCode,
  SpeechEvent,
  SpeechModelStatus,
  SpeechRecognizer,
} from '@services/SpeechRecognizer';
import type {FakePermissions} from './createFakePermissions';

/** Hears only while started, like a microphone. */
export function createFakeSpeechRecognizer(
  clock: Clock,
  {statuses}: FakePermissions,
) {
  const events$ = new Subject<SpeechEvent>();
  const state = {
    isListening: false,
    startCount: 0,
    language: '',
    modelStatus: 'installed' as SpeechModelStatus,
    /** Makes every `start` fail with this code. */
    startError: null as SpeechErrorCode | null,
  };

  function findStartError(): SpeechErrorCode | null {
    const isDenied = [statuses.microphone, statuses.speechRecognition].some(
      status => status === 'blocked' || status === 'requestable',
    );
    if (isDenied) {
      return 'permissionDenied';
    }
    const modelErrors = {
      installed: null,
      downloadable: 'modelMissing',
      unavailable: 'onDeviceUnavailable',
    } as const;
    return modelErrors[state.modelStatus] ?? state.startError;
  }

  function emitEvent(event: SpeechEvent) {
    if (state.isListening) {
      state.isListening = event.type !== 'end' && event.type !== 'error';
      events$.next(event);
    }
  }

  const recognizer: SpeechRecognizer = {
    events$,
    start(language) {
      state.isListening = true;
      state.startCount += 1;
      state.language = language;
      const code = findStartError();
      emitEvent(code ? {type: 'error', code} : {type: 'listening'});
    },
    stop() {
      state.isListening = false;
    },
    getModelStatus: async () => state.modelStatus,
    async downloadModel() {
      state.modelStatus = 'installed';
    },
  };

  return {
    ...recognizer,
    state,
    emitEvent,
    emitTranscript(text: string) {
      emitEvent({type: 'final', text, endedAtMs: clock.getNowMs()});
    },
  };
}
