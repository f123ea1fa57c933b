import {z} from 'zod';
import {SECOND_MS} from '@helpers/timeUnits';
import {isVoided} from '@modules/codes/helpers/eventPredicates';
import {createCodeStore} from '@modules/codes/observables/createCodeStore';
import type {LogEvent} from '@modules/codes/types';
import {createSettingsStore} from '@modules/settings/observables/createSettingsStore';
import {createTranscriptHandler} from '@modules/voice/observables/createTranscriptHandler';
import {createRepository} from '@storage/createRepository';
import {createFakeClock} from '../fakes/createFakeClock';
import {createMemoryStorage} from '../fakes/createMemoryStorage';

const START_MS = Date.UTC(2027, 0, 10, 10);

export const scriptSchema = z.array(
  z.object({offsetSeconds: z.number().min(0), text: z.string()}),
);

/** Feeds `script` to a new code as final results, and returns its non-voided log. */
export function replayUtterances(
  script: z.infer<typeof scriptSchema>,
): LogEvent[] {
  const clock = createFakeClock(START_MS);
  const repository = createRepository(createMemoryStorage(), clock);
  let idCount = 0;
  const codeStore = createCodeStore({
    repository,
    clock,
    createId: () => `id-${++idCount}`,
    settingsStore: createSettingsStore(repository),
  });
  const store = codeStore.startCode();
  const handleTranscript = createTranscriptHandler({codeStore});
  const sortedScript = [...script].sort(
    (first, second) => first.offsetSeconds - second.offsetSeconds,
  );
  for (const {offsetSeconds, text} of sortedScript) {
    const endedAtMs = START_MS + Math.round(offsetSeconds * SECOND_MS);
    clock.advance(endedAtMs - clock.getNowMs());
    handleTranscript(text, endedAtMs);
  }
  return store.log$.value.events.filter(event => !isVoided(event));
}
