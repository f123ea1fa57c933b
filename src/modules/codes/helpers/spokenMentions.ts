import type {EventContent} from '../eventContent';
import type {LogEvent, Mention} from '../types';
import {
  applyAmount,
  getAmount,
  isImplausibleDose,
  type Amount,
} from './amounts';
import {getActiveMentions, isClinical, isVoided} from './eventPredicates';
import {getAmountMentions} from './resolveMentions';

type EventMention = {event: LogEvent; mention: Mention};

/** A dose, volume or energy that was spoken without its subject. */
export type SpokenDose = {
  value: number;
  /** Null if no unit was spoken. */
  unit: Amount['unit'] | null;
  /** True for "no, three hundred". False for a bare dose, which only fills in a missing one. */
  isCorrection: boolean;
  spokenAtMs: number;
  rawTranscript?: string;
};

/** The clinical voice mentions within `windowMs` before `spokenAtMs`, newest first. */
export function getSpokenMentions(
  events: readonly LogEvent[],
  spokenAtMs: number,
  windowMs: number,
): EventMention[] {
  return events
    .filter(event => isClinical(event) && !isVoided(event))
    .flatMap(event =>
      getActiveMentions(event)
        // The first mention of an implied event was not spoken.
        .filter(({id}) => event.impliedByMentionId === null || id !== event.id)
        .map(mention => ({event, mention})),
    )
    .filter(({mention}) => {
      const ageMs = spokenAtMs - mention.occurredAt.epochMs;
      return mention.source === 'voice' && ageMs >= 0 && ageMs <= windowMs;
    })
    .sort(
      (first, second) =>
        first.mention.occurredAt.epochMs - second.mention.occurredAt.epochMs,
    )
    .reverse();
}

/** The mention that `spokenDose` belongs to, with its corrected content. `mentions` is newest first. */
export function findDoseTarget(
  mentions: readonly EventMention[],
  {value, unit, isCorrection}: SpokenDose,
): (EventMention & {content: EventContent}) | null {
  for (const {event, mention} of mentions) {
    // A number after a reading ("EtCO2 twenty", "no, thirty") is about that reading.
    const isReading =
      event.type === 'diagnostic' || event.type === 'observation';
    if (isReading && unit === null) {
      return null;
    }
    const content = applyAmount(mention.content, value, unit);
    if (!content) {
      continue;
    }
    // "Epi is in", "no, three hundred" corrects an earlier dose, not the epinephrine.
    const isUnrelated =
      getAmount(mention.content) === null &&
      isImplausibleDose(content) &&
      (isCorrection || unit === null);
    if (!isUnrelated) {
      const isMissing =
        getAmountMentions(getActiveMentions(event)).length === 0;
      return isCorrection || isMissing ? {event, mention, content} : null;
    }
  }
  return null;
}
