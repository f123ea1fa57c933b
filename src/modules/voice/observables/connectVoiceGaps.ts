import {pairwise, type Subscription} from 'rxjs';
import {z} from 'zod';
import {createTimestamp, timestampSchema} from '@helpers/timestamp';
import {SECOND_MS} from '@helpers/timeUnits';
import {createVoiceGapContent} from '@modules/codes/helpers/createContent';
import type {CodeStore} from '@modules/codes/observables/createCodeStore';
import type {Clock} from '@services/Clock';
import type {Repository} from '@storage/createRepository';
import type {VoiceSession} from './createVoiceSession';

const MAX_UNMARKED_GAP_MS = 10 * SECOND_MS;
const OPEN_GAP_KEY = 'voice/openGap';

const openGapSchema = z.object({
  codeId: z.string(),
  startedAt: timestampSchema,
});

type Dependencies = {
  clock: Clock;
  codeStore: CodeStore;
  repository: Repository;
  voiceSession: VoiceSession;
};

/** Marks in the log each period in which voice was switched on and heard nothing. */
export function connectVoiceGaps({
  clock,
  codeStore,
  repository,
  voiceSession,
}: Dependencies): Subscription {
  const {status$, isMicrophoneOn$} = voiceSession;
  let openGap = repository.readRecord(OPEN_GAP_KEY, openGapSchema);
  let isGapStored = openGap !== undefined;

  function closeGap() {
    if (!openGap) {
      return;
    }
    const {codeId, startedAt} = openGap;
    const durationMs = clock.getNowMs() - startedAt.epochMs;
    openGap = undefined;
    if (durationMs > MAX_UNMARKED_GAP_MS) {
      codeStore.openCode(codeId)?.recordEvent({
        id: `voiceGap:${startedAt.epochMs}`,
        content: createVoiceGapContent(durationMs),
        source: 'voice',
        occurredAtMs: startedAt.epochMs,
      });
    }
    if (isGapStored) {
      repository.removeRecord(OPEN_GAP_KEY);
      isGapStored = false;
    }
  }

  return status$.pipe(pairwise()).subscribe(([previousStatus, status]) => {
    const code = codeStore.activeCode$.value;
    if (status === 'listening' || !isMicrophoneOn$.value) {
      closeGap();
      return;
    }
    if (previousStatus === 'listening' && code) {
      openGap = {codeId: code.id, startedAt: createTimestamp(clock.getNowMs())};
    }
    // Off with the microphone switched on means the background, where the app may be killed.
    if (openGap && status === 'off') {
      repository.writeRecord(OPEN_GAP_KEY, openGap);
      isGapStored = true;
    }
  });
}
