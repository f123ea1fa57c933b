import {BehaviorSubject, Subject, type Subscription} from 'rxjs';
import type {CancelTimer} from '@services/Clock';
import type {Services} from '@services/Services';
import type {SpeechErrorCode, SpeechEvent} from '@services/SpeechRecognizer';
import {getBiasPhrases} from '../helpers/getBiasPhrases';
import {parseTranscript} from '../helpers/parseTranscript';

/** By the count of consecutive sessions that ended early. The last delay repeats. */
const RESTART_DELAYS_MS = [0, 250, 1000, 2000, 4000];
/** A session that lasts this long resets the backoff. */
const STABLE_SESSION_MS = 3000;
const PERMANENT_ERROR_CODES: readonly SpeechErrorCode[] = [
  'permissionDenied',
  'onDeviceUnavailable',
  'modelMissing',
];

/** An error code means that voice was requested and is not working. */
type VoiceStatus = 'off' | 'starting' | 'listening' | SpeechErrorCode;
export type Transcript = {text: string; isLogged: boolean};
type FinalResult = {text: string; endedAtMs: number};

export type VoiceSession = ReturnType<typeof createVoiceSession>;

/** Keeps the recognizer running from `startListening` to `stopListening`. */
export function createVoiceSession({
  speechRecognizer,
  clock,
}: Pick<Services, 'speechRecognizer' | 'clock'>) {
  const status$ = new BehaviorSubject<VoiceStatus>('off');
  const transcript$ = new BehaviorSubject<Transcript | null>(null);
  const finalResults$ = new Subject<FinalResult>();
  const volumeLevels$ = new Subject<number>();
  /** The microphone toggle of Live Code and Try voice. */
  const isMicrophoneOn$ = new BehaviorSubject(false);

  let language = '';
  let subscription: Subscription | undefined;
  let cancelRestart: CancelTimer | undefined;
  let startedAtMs = 0;
  let earlyEndCount = 0;

  function startRecognizer() {
    cancelRestart?.();
    startedAtMs = clock.getNowMs();
    speechRecognizer.start(language, getBiasPhrases());
  }

  function restartRecognizer(errorCode: SpeechErrorCode | null) {
    if (clock.getNowMs() - startedAtMs >= STABLE_SESSION_MS) {
      earlyEndCount = 0;
    }
    const delayMs =
      RESTART_DELAYS_MS[
        Math.min(earlyEndCount, RESTART_DELAYS_MS.length - 1)
      ] ?? 0;
    earlyEndCount += 1;
    // One immediate retry hides a routine end or a single failure from the recorder.
    if (delayMs === 0) {
      status$.next('starting');
      startRecognizer();
    } else {
      status$.next(errorCode ?? 'starting');
      cancelRestart = clock.startTimer(delayMs, startRecognizer);
    }
  }

  function handleSpeechEvent(event: SpeechEvent) {
    switch (event.type) {
      case 'listening':
        return status$.next('listening');
      case 'volume':
        return volumeLevels$.next(event.level);
      case 'partial':
        return transcript$.next({text: event.text, isLogged: false});
      case 'final':
        earlyEndCount = 0;
        return finalResults$.next(event);
      case 'end':
        return restartRecognizer(null);
      case 'error':
        return PERMANENT_ERROR_CODES.includes(event.code)
          ? status$.next(event.code)
          : restartRecognizer(event.code);
    }
  }

  function stopListening() {
    if (!subscription) {
      return;
    }
    cancelRestart?.();
    // Stopping first lets a pending utterance arrive as a final result.
    speechRecognizer.stop();
    subscription.unsubscribe();
    subscription = undefined;
    transcript$.next(null);
    status$.next('off');
  }

  function startListening(speechLanguage: string) {
    stopListening();
    // The first parse builds the lexicon; it must not delay the first event.
    parseTranscript('', {isTyped: false});
    language = speechLanguage;
    earlyEndCount = 0;
    subscription = speechRecognizer.events$.subscribe(handleSpeechEvent);
    status$.next('starting');
    startRecognizer();
  }

  return {
    status$,
    transcript$,
    finalResults$,
    volumeLevels$,
    isMicrophoneOn$,
    startListening,
    stopListening,
    /** Starts again after the cause of an error was removed. Does nothing while off. */
    retryListening() {
      if (subscription && status$.value !== 'listening') {
        startListening(language);
      }
    },
  };
}
