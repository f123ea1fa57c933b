import {Subject} from 'rxjs';
import type {CancelTimer, Clock} from '@services/Clock';
import type {Permissions} from '@services/Permissions';
import type {
  SpeechErrorCode,
  SpeechEvent,
  SpeechRecognizer,
} from '@services/SpeechRecognizer';
import {createSessionOptions} from './createSessionOptions';
import {
  createSpeechModels,
  type SpeechModelDependencies,
} from './createSpeechModels';
import {createUtteranceSegmenter} from './createUtteranceSegmenter';
import {getTerminalEvent} from './getTerminalEvent';

const START_TIMEOUT_MS = 5000;
const CALL_POLL_INTERVAL_MS = 1000;
/** A cumulative iOS hypothesis costs more per result as it grows; a new session resets it. */
const MAX_HYPOTHESIS_WORD_COUNT = 300;
/** The library reports volume from -2 to 10, and values below 0 are inaudible. */
const MAX_NATIVE_VOLUME = 10;

/** The app's own Android module, in modules/call-state. */
export type CallStateModule = {isInCall(): boolean};

type Dependencies = SpeechModelDependencies & {
  /** `null` on iOS, which reports a call as an error. */
  callState: CallStateModule | null;
  clock: Clock;
  permissions: Permissions;
};

type Session = {
  phase: 'checking' | 'starting' | 'capturing';
  isClosing: boolean;
  segmenter: ReturnType<typeof createUtteranceSegmenter>;
  /** Cancels the start timeout or, while capturing, the next poll of `callState`. */
  cancelTimer: CancelTimer;
};

export function createSpeechRecognizer(
  dependencies: Dependencies,
): SpeechRecognizer {
  const {library, platform, callState, clock, permissions} = dependencies;
  const {isOnDevice, getModelStatus, downloadModel} =
    createSpeechModels(dependencies);
  const events$ = new Subject<SpeechEvent>();
  let session: Session | undefined;

  function closeSession(
    {shouldAbort}: {shouldAbort: boolean},
    terminalEvent?: SpeechEvent,
  ) {
    const closingSession = session;
    if (!closingSession) {
      return;
    }
    closingSession.isClosing = true;
    closingSession.segmenter.flushUtterance();
    // A subscriber may have called `stop` or `start` in response to the final result.
    if (closingSession !== session) {
      return;
    }
    session = undefined;
    closingSession.cancelTimer();
    if (shouldAbort && closingSession.phase !== 'checking') {
      library.abort();
    }
    if (terminalEvent) {
      events$.next(terminalEvent);
    }
  }

  function failSession(code: SpeechErrorCode) {
    closeSession({shouldAbort: true}, {type: 'error', code});
  }

  function emitTranscriptEvent(source: Session, event: SpeechEvent) {
    if (source !== session) {
      return;
    }
    events$.next(event);
    const isOversized =
      source.segmenter.getEmittedWordCount() > MAX_HYPOTHESIS_WORD_COUNT;
    if (isOversized && !source.isClosing) {
      closeSession({shouldAbort: true}, {type: 'end'});
    }
  }

  /** On iOS the library's `start` would prompt for a permission or fall back to a server. */
  async function checkPreconditions(
    language: string,
  ): Promise<SpeechErrorCode | undefined> {
    const statuses = await Promise.all([
      permissions.getStatus('microphone'),
      permissions.getStatus('speechRecognition'),
    ]);
    if (statuses.includes('requestable') || statuses.includes('blocked')) {
      return 'permissionDenied';
    }
    if (!(await isOnDevice(language))) {
      return 'onDeviceUnavailable';
    }
    return callState?.isInCall() ? 'interrupted' : undefined;
  }

  function pollCallState(capturingSession: Session) {
    if (callState?.isInCall()) {
      failSession('interrupted');
    } else if (callState) {
      capturingSession.cancelTimer = clock.startTimer(
        CALL_POLL_INTERVAL_MS,
        () => pollCallState(capturingSession),
      );
    }
  }

  async function openSession(language: string, biasPhrases: readonly string[]) {
    const newSession: Session = {
      phase: 'checking',
      isClosing: false,
      segmenter: createUtteranceSegmenter({
        clock,
        platform,
        emit: event => emitTranscriptEvent(newSession, event),
      }),
      cancelTimer: clock.startTimer(START_TIMEOUT_MS, () =>
        failSession('recognizerFailed'),
      ),
    };
    session = newSession;
    const errorCode = await checkPreconditions(language).catch(
      () => 'recognizerFailed' as const,
    );
    if (session !== newSession) {
      return;
    }
    if (errorCode) {
      failSession(errorCode);
      return;
    }
    newSession.phase = 'starting';
    library.start(createSessionOptions(language, biasPhrases, platform));
  }

  // Native events carry no session identifier. Those that precede `audiostart`
  // belong to the previous session, except for an error in starting this one.
  function getCapturingSession() {
    return session?.phase === 'capturing' ? session : undefined;
  }

  library.addListener('audiostart', () => {
    if (session?.phase === 'starting') {
      session.phase = 'capturing';
      session.cancelTimer();
      pollCallState(session);
    } else if (session?.phase !== 'capturing') {
      // An earlier `abort` overtook the native start, which left the microphone on.
      library.abort();
    }
  });
  // Android emits `audiostart` even if the recognizer then fails, and `start` once it is ready.
  library.addListener('start', () => {
    if (session && session.phase !== 'checking') {
      events$.next({type: 'listening'});
    }
  });
  library.addListener('result', ({results, isFinal}) =>
    getCapturingSession()?.segmenter.handleResult(results[0], isFinal),
  );
  library.addListener('nomatch', () =>
    getCapturingSession()?.segmenter.handleResult(undefined, true),
  );
  library.addListener('volumechange', ({value}) => {
    if (getCapturingSession()) {
      events$.next({
        type: 'volume',
        level: Math.min(1, Math.max(0, value / MAX_NATIVE_VOLUME)),
      });
    }
  });
  library.addListener('error', event => {
    if (event.error !== 'aborted' && session?.phase !== 'checking') {
      closeSession({shouldAbort: false}, getTerminalEvent(event, platform));
    }
  });
  library.addListener('end', () => {
    if (getCapturingSession()) {
      closeSession({shouldAbort: false}, {type: 'end'});
    }
  });

  return {
    events$,
    start(language, biasPhrases) {
      closeSession({shouldAbort: true});
      openSession(language, biasPhrases).catch(() =>
        failSession('recognizerFailed'),
      );
    },
    stop: () => closeSession({shouldAbort: true}),
    getModelStatus,
    downloadModel,
  };
}
