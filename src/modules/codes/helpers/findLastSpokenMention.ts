import type {LogEvent} from '../types';
import {getSpokenMentions, type EventMention} from './spokenMentions';

/** The latest of `getSpokenMentions` among the events that `isEligible` accepts. */
export function findLastSpokenMention(
  events: readonly LogEvent[],
  spokenAtMs: number,
  windowMs: number,
  isEligible: (event: LogEvent) => boolean = () => true,
): EventMention | undefined {
  return getSpokenMentions(events.filter(isEligible), spokenAtMs, windowMs)[0];
}
