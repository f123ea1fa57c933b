import {isNonShockableRhythm} from '@modules/catalog/helpers/rhythms';
import type {EventContent} from '../eventContent';
import type {Mention, StoredEvent} from '../types';

export function isVoided(event: StoredEvent): boolean {
  return event.voidedAt !== null;
}

/** False for notes and voice gaps. */
export function isClinical(content: EventContent): boolean {
  return content.type !== 'note' && content.type !== 'voiceGap';
}

/** True for the types that describe the patient's state and cannot be ordered. */
export function isStateContent({type}: EventContent): boolean {
  return type === 'rhythm' || type === 'rosc' || type === 'compressions';
}

export function isDefibrillation(content: EventContent): boolean {
  return content.type === 'shock' && !content.isSynchronized;
}

/** True for a defibrillation, or a rhythm that never has a pulse. */
export function isArrestSign(content: EventContent): boolean {
  return content.type === 'rhythm'
    ? content.rhythm === 'vf' || isNonShockableRhythm(content.rhythm)
    : isDefibrillation(content);
}

/** Room talk that nobody has edited or kept. Exports omit it by default. */
export function isUnreviewedVoiceNote(event: StoredEvent): boolean {
  return (
    event.type === 'note' &&
    event.source === 'voice' &&
    !event.isKept &&
    event.editedAt === null
  );
}

export function isUnconfirmedOrder(event: StoredEvent): boolean {
  return event.reviewReasons.includes('unconfirmedOrder');
}

/** True for an order that nobody has begun to carry out, as far as the mentions say. */
export function isCancellableOrder(event: StoredEvent): boolean {
  return (
    isUnconfirmedOrder(event) &&
    !getActiveMentions(event).some(mention => mention.isInProgress)
  );
}

export function isLateEntry({source}: Pick<StoredEvent, 'source'>): boolean {
  return source === 'backchart' || source === 'noteConversion';
}

export function needsReview(event: StoredEvent): boolean {
  return !isVoided(event) && event.reviewReasons.length > 0;
}

/** True for a flagged event or an unreviewed voice note. */
export function isEntryToReview(event: StoredEvent): boolean {
  return (
    needsReview(event) || (!isVoided(event) && isUnreviewedVoiceNote(event))
  );
}

export function getEntriesToReview<Event extends StoredEvent>(
  events: readonly Event[],
): Event[] {
  return events.filter(isEntryToReview);
}

/** The mentions that "scratch that" has not retracted. */
export function getActiveMentions(
  event: Pick<StoredEvent, 'mentions'>,
): Mention[] {
  return event.mentions.filter(mention => !mention.isRetracted);
}

export function isCompletion(mention: Mention): boolean {
  return mention.kind === 'completion';
}

/** True if "Separate dose" applies to `mention`. */
export function isSeparable(event: StoredEvent, mention: Mention): boolean {
  return (
    !isVoided(event) &&
    !isStateContent(event) &&
    mention.correctedMentionId === undefined &&
    getActiveMentions(event).findIndex(({id}) => id === mention.id) > 0
  );
}

/** Content is flat, so comparing the fields of `expected` compares it whole. */
export function hasContent(
  actual: Readonly<Record<string, unknown>>,
  expected: EventContent,
): boolean {
  return Object.entries(expected).every(
    ([name, value]) => actual[name] === value,
  );
}
