import type {ExpoSpeechRecognitionResult} from 'expo-speech-recognition';
import type {CancelTimer, Clock} from '@services/Clock';
import type {SpeechEvent} from '@services/SpeechRecognizer';
import type {DevicePlatform} from '../DevicePlatform';
import {alignWords} from './alignWords';

const FIRST_SEGMENTING_IOS_VERSION = 18;
/** Ends an utterance where the platform sends no final result per segment. */
const SILENCE_TIMEOUT_MS = 1200;
/** The recognizer repeats, revises or finalizes a segment within this time. */
const SETTLE_TIMEOUT_MS = 3000;
/** A hypothesis that differs more from the previous one is a new segment. */
const MAX_REVISION_EDIT_RATIO = 0.4;
/** The first partial result of a segment holds at most this many words. */
const MAX_FIRST_PARTIAL_WORD_COUNT = 2;

type Dependencies = {
  clock: Clock;
  platform: DevicePlatform;
  emit: (event: SpeechEvent) => void;
};

/**
 * Turns the results of one native session into exactly one `final` per utterance.
 *
 * After a pause, iOS either keeps appending to its hypothesis or starts a new
 * one, depending on version and device, and does not say which. Each hypothesis
 * is therefore compared with the previous one.
 */
export function createUtteranceSegmenter({
  clock,
  platform,
  emit,
}: Dependencies) {
  const silenceTimeoutMs =
    platform.os === 'ios' && platform.version < FIRST_SEGMENTING_IOS_VERSION
      ? SILENCE_TIMEOUT_MS
      : SETTLE_TIMEOUT_MS;

  let hypothesisWords: string[] = [];
  let emittedWords: string[] = [];
  let pendingText = '';
  let changedAtMs = 0;
  let wasLastResultFinal = false;
  /** The end of the last final result in the audio stream, or 0 if words were emitted since. */
  let lastFinalEndMs = 0;
  let cancelSilenceTimer: CancelTimer | undefined;

  function isNewSegment(words: string[], isFinal: boolean): boolean {
    const silenceMs = clock.getNowMs() - changedAtMs;
    const concludesPartials = isFinal && !wasLastResultFinal;
    const revisesPendingText =
      pendingText !== '' &&
      (platform.os === 'android' || silenceMs < SILENCE_TIMEOUT_MS);
    if (concludesPartials || revisesPendingText) {
      return false;
    }
    const isSettled = wasLastResultFinal || silenceMs > SETTLE_TIMEOUT_MS;
    const isShortRepetition =
      !isFinal &&
      isSettled &&
      words.length <=
        Math.min(hypothesisWords.length, MAX_FIRST_PARTIAL_WORD_COUNT);
    return (
      isShortRepetition ||
      words.length <= hypothesisWords.length / 2 ||
      alignWords(hypothesisWords, words).editRatio > MAX_REVISION_EDIT_RATIO
    );
  }

  /** Records the hypothesis and returns its part that was not emitted yet. */
  function updateHypothesis(words: string[], isFinal: boolean): string {
    if (isNewSegment(words, isFinal)) {
      flushUtterance();
      emittedWords = [];
    }
    hypothesisWords = words;
    wasLastResultFinal = isFinal;
    return words.slice(alignWords(emittedWords, words).wordCount).join(' ');
  }

  function flushUtterance() {
    cancelSilenceTimer?.();
    const text = pendingText;
    pendingText = '';
    if (text !== '') {
      emittedWords = hypothesisWords;
      lastFinalEndMs = 0;
      emit({type: 'final', text, endedAtMs: changedAtMs});
    }
  }

  function handlePartialResult(words: string[]) {
    const text = updateHypothesis(words, false);
    if (text !== pendingText) {
      pendingText = text;
      changedAtMs = clock.getNowMs();
      cancelSilenceTimer?.();
      cancelSilenceTimer = clock.startTimer(silenceTimeoutMs, flushUtterance);
      emit({type: 'partial', text});
    }
  }

  function handleFinalResult(
    words: string[],
    wordTimes: ExpoSpeechRecognitionResult['segments'],
  ) {
    // Word times, which only final results have, identify a repetition that the text cannot.
    const startMs = wordTimes[0]?.startTimeMillis ?? 0;
    if (lastFinalEndMs > 0 && startMs >= lastFinalEndMs) {
      emittedWords = [];
    }
    // A final result lags the speech, so the time of the last partial result stands.
    if (pendingText === '') {
      changedAtMs = clock.getNowMs();
    }
    // An empty final result concludes the partial text.
    if (words.length > 0) {
      pendingText = updateHypothesis(words, true);
    }
    flushUtterance();
    lastFinalEndMs = wordTimes.at(-1)?.endTimeMillis ?? 0;
    if (platform.os === 'android') {
      emittedWords = [];
    }
  }

  return {
    flushUtterance,
    getEmittedWordCount: () => emittedWords.length,
    handleResult(
      result: ExpoSpeechRecognitionResult | undefined,
      isFinal: boolean,
    ) {
      const words = result?.transcript.split(/\s+/).filter(Boolean) ?? [];
      if (isFinal) {
        handleFinalResult(words, result?.segments ?? []);
      } else if (words.length > 0) {
        handlePartialResult(words);
      }
    },
  };
}
