import type {EventContent, MentionCues} from '@modules/codes/eventContent';
import type {CodeLogStore} from '@modules/codes/observables/createCodeLogStore';
import type {LogEvent} from '@modules/codes/types';
import {getRecentMentions, type PendingContext} from '../helpers/followUps';

/** One final result, and the code that it applies to. */
export type Utterance = {
  store: CodeLogStore;
  rawTranscript: string;
  spokenAtMs: number;
  /** False if other talk came after the last event, so that "it" or a number may be about that. */
  followsEvent: boolean;
  /** Updated in place, and passed on to the next utterance. */
  pending: PendingContext;
};

export function getOrigin({rawTranscript, spokenAtMs}: Utterance) {
  return {source: 'voice', occurredAtMs: spokenAtMs, rawTranscript} as const;
}

export function recordContent(
  utterance: Utterance,
  content: EventContent,
  cues: MentionCues = {kind: 'completion'},
): true {
  utterance.store.recordEvent({...getOrigin(utterance), content, cues});
  return true;
}

export function findLastMention(
  {store, spokenAtMs}: Utterance,
  windowMs: number,
  isEligible: (event: LogEvent) => boolean = () => true,
) {
  const {events} = store.log$.value;
  return getRecentMentions(events, spokenAtMs, windowMs).find(({event}) =>
    isEligible(event),
  );
}
