import type {Timestamp} from '@helpers/timestamp';
import {eventContentSchema, type EventContent} from '../eventContent';
import {
  eventFieldsSchema,
  type EventFields,
  type Mention,
  type ReviewReason,
  type StoredEvent,
} from '../types';
import {getAmount, isDifferentAmount, isSameAmount} from './amounts';
import {getActiveMentions, hasContent} from './eventPredicates';
import {getReviewReasons} from './getReviewReasons';
import {resolveContent, resolveTime} from './resolveMentions';

export type EventPosition = Pick<
  StoredEvent,
  'codeId' | 'sequence' | 'clockSegment'
>;

/** The content fields of `event` alone, for example to prefill an edit form. */
export function getEventContent(event: EventContent): EventContent {
  return eventContentSchema.parse(event);
}

/** Derives content, time and review reasons from the mentions. Edited values stay. */
function resolveEvent(event: StoredEvent): StoredEvent {
  const mentions = getActiveMentions(event);
  const [first] = mentions;
  if (!first) {
    throw new Error(`event "${event.id}" has no active mention`);
  }
  const {content, isDefaultAmount} = event.revisions.some(
    revision => revision.hasChangedContent,
  )
    ? {content: event, isDefaultAmount: false}
    : resolveContent(first, mentions);
  return {
    ...event,
    ...content,
    occurredAt: event.revisions.some(revision => revision.hasChangedTime)
      ? event.occurredAt
      : resolveTime(first, mentions),
    source: first.source,
    rawTranscript: first.rawTranscript,
    isDefaultDose: content.type === 'drug' && isDefaultAmount,
    reviewReasons: getReviewReasons(content, mentions, isDefaultAmount).filter(
      reason => !event.confirmedReasons.includes(reason),
    ),
  };
}

export function createEvent(
  mention: Mention,
  fields: EventPosition & Partial<EventFields>,
): StoredEvent {
  return resolveEvent({
    ...mention.content,
    id: mention.id,
    occurredAt: mention.occurredAt,
    source: mention.source,
    rawTranscript: mention.rawTranscript,
    mentions: [mention],
    isDefaultDose: false,
    reviewReasons: [],
    confirmedReasons: [],
    editedAt: null,
    revisions: [],
    voidedAt: null,
    isKept: false,
    detail: null,
    impliedByMentionId: null,
    convertedNote: null,
    ...fields,
  });
}

export function replaceMentions(
  event: StoredEvent,
  mentions: Mention[],
): StoredEvent {
  return resolveEvent({...event, mentions});
}

/** A mention with a different dose reopens an earlier review of the dose. */
export function addMention(event: StoredEvent, mention: Mention): StoredEvent {
  const reopenedReasons: ReviewReason[] = isDifferentAmount(
    getAmount(mention.content),
    getAmount(event),
  )
    ? ['conflictingDoses', 'implausibleDose']
    : [];
  return resolveEvent({
    ...event,
    mentions: [...event.mentions, mention],
    confirmedReasons: event.confirmedReasons.filter(
      reason => !reopenedReasons.includes(reason),
    ),
  });
}

export function applyConfirmation(event: StoredEvent): StoredEvent {
  return {
    ...event,
    reviewReasons: [],
    confirmedReasons: [...event.confirmedReasons, ...event.reviewReasons],
  };
}

/**
 * Keeps the replaced values as a revision. An edit confirms the event, except
 * that a changed dose is checked for plausibility again.
 */
export function applyEdit(
  event: StoredEvent,
  changes: {content?: EventContent; occurredAt?: Timestamp},
  editedAt: Timestamp,
): StoredEvent {
  const previousContent = getEventContent(event);
  const content = getEventContent(changes.content ?? event);
  const {occurredAt = event.occurredAt} = changes;
  const hasChangedContent = !hasContent(event, content);
  const hasChangedTime = occurredAt.epochMs !== event.occurredAt.epochMs;
  if (!hasChangedContent && !hasChangedTime) {
    return applyConfirmation(event);
  }
  const confirmedReasons = new Set(applyConfirmation(event).confirmedReasons);
  confirmedReasons.add('conflictingDoses');
  if (
    content.label !== event.label ||
    !isSameAmount(getAmount(content), getAmount(event))
  ) {
    confirmedReasons.delete('implausibleDose');
  }
  const revision = {
    editedAt,
    content: previousContent,
    occurredAt: event.occurredAt,
    hasChangedContent,
    hasChangedTime,
  };
  return resolveEvent({
    ...eventFieldsSchema.parse(event),
    ...content,
    convertedNote: event.convertedNote,
    occurredAt,
    editedAt,
    revisions: [...event.revisions, revision],
    confirmedReasons: [...confirmedReasons],
  });
}
