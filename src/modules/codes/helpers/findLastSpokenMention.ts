import type {LogEvent, Mention} from '../types';
import {getActiveMentions, isClinical, isVoided} from './eventPredicates';

export type EventMention = {event: LogEvent; mention: Mention};

/** The latest clinical voice mention within `windowMs` before `spokenAtMs`, among the events that `isEligible` accepts. */
export function findLastSpokenMention(
  events: readonly LogEvent[],
  spokenAtMs: number,
  windowMs: number,
  isEligible: (event: LogEvent) => boolean = () => true,
): EventMention | undefined {
  return events
    .filter(event => isClinical(event) && !isVoided(event) && isEligible(event))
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
    .at(-1);
}
