import type {Observable} from 'rxjs';

export type SpeechErrorCode =
  /** Permanent until the user grants the microphone or speech permission. */
  | 'permissionDenied'
  /** Permanent: the device cannot recognize the language without a server. */
  | 'onDeviceUnavailable'
  /** Permanent until the offline model of the language is downloaded. */
  | 'modelMissing'
  /** Transient: a call or another app holds the microphone. */
  | 'interrupted'
  /** Transient: any other recognizer failure. */
  | 'recognizerFailed';

export type SpeechEvent =
  /** Audio capture has begun. */
  | {type: 'listening'}
  | {type: 'partial'; text: string}
  /** Emitted exactly once per utterance. */
  | {type: 'final'; text: string; endedAtMs: number}
  /** Input level from 0 to 1. */
  | {type: 'volume'; level: number}
  /** The session ended routinely, for example after silence. */
  | {type: 'end'}
  /** The session ended with an error. No `end` event follows. */
  | {type: 'error'; code: SpeechErrorCode};

export type SpeechModelStatus = 'installed' | 'downloadable' | 'unavailable';

/** On-device recognition. One `start` call is one session; the caller restarts it. */
export interface SpeechRecognizer {
  readonly events$: Observable<SpeechEvent>;
  /** Never prompts for a permission. `biasPhrases` favors the app's vocabulary. */
  start(language: string, biasPhrases: readonly string[]): void;
  /** Emits a pending utterance as `final` before returning, and nothing afterwards. */
  stop(): void;
  getModelStatus(language: string): Promise<SpeechModelStatus>;
  /** Asks the operating system to download the offline model of `language`. */
  downloadModel(language: string): Promise<void>;
}
