import type {EventContent} from '@modules/codes/eventContent';
import {applyAmount, removeAmount} from '@modules/codes/helpers/amounts';
import {
  getActiveMentions,
  isCancellableOrder,
  isUnconfirmedOrder,
  isVoided,
} from '@modules/codes/helpers/eventPredicates';
import {findLast} from '@modules/codes/helpers/findLast';
import {ORDER_WINDOW_MS} from '@modules/codes/helpers/mergeWindows';
import type {LogEvent} from '@modules/codes/types';
import {
  canTakeDose,
  FOLLOW_UP_WINDOW_MS,
  isRecent,
  REFERENCE_WINDOW_MS,
} from '../helpers/followUps';
import type {CommandOfKind, SpokenDose} from '../types';
import {findLastMention, recordContent, type Utterance} from './utterance';

function completeOrder(
  utterance: Utterance,
  event: LogEvent | undefined,
  dose?: SpokenDose,
): boolean {
  const mention = event && getActiveMentions(event).at(-1);
  if (!mention || !isUnconfirmedOrder(event)) {
    return false;
  }
  const {content, isSaltUnspecified} = mention;
  if (dose && !canTakeDose(content, dose)) {
    return false;
  }
  // Without a dose, the completion must not turn a read-back's dose into the charted one.
  const completed = dose
    ? applyAmount(content, dose.value, dose.unit)
    : removeAmount(content);
  const cues = {kind: 'completion', isSaltUnspecified} as const;
  return completed !== null && recordContent(utterance, completed, cues);
}

/** "It's in" and "one milligram is in" complete the order that was spoken last. */
export function completeLastOrder(
  utterance: Utterance,
  dose?: SpokenDose,
): boolean {
  const event = findLastMention(utterance, REFERENCE_WINDOW_MS)?.event;
  return completeOrder(utterance, event, dose);
}

function cancelShockOrder(utterance: Utterance): LogEvent | null {
  const shock = findLastMention(
    utterance,
    REFERENCE_WINDOW_MS,
    event => event.type === 'shock',
  )?.event;
  if (!shock || !isCancellableOrder(shock)) {
    return null;
  }
  utterance.store.undoEvent(shock.id);
  return shock;
}

export function cancelOrder(
  utterance: Utterance,
  {content, cues}: CommandOfKind<'cancelOrder'>,
): boolean {
  const {store, pending, spokenAtMs} = utterance;
  // "Stop the epi drip" ends an infusion that did run.
  if (content.type === 'drug' && content.isInfusion) {
    return false;
  }
  const order =
    content.type === 'drug'
      ? store.cancelOrder(content.catalogId, spokenAtMs, cues)
      : cancelShockOrder(utterance);
  if (order) {
    pending.cancellation = {eventId: order.id, spokenAtMs};
  }
  return order !== null;
}

function findCancelledOrder({store, pending, spokenAtMs}: Utterance) {
  const {cancellation} = pending;
  // In "hold the epi, it's already in", one speaker means an earlier dose.
  return cancellation &&
    cancellation.spokenAtMs < spokenAtMs &&
    isRecent(cancellation.spokenAtMs, spokenAtMs, FOLLOW_UP_WINDOW_MS)
    ? findLast(
        store.log$.value.events,
        event => event.id === cancellation.eventId && isVoided(event),
      )
    : undefined;
}

/** "It's already in" completes an order, also one that "hold the epi" has just cancelled. */
export function confirmOrder(
  utterance: Utterance,
  content?: EventContent,
): boolean {
  const isNamed = (event: LogEvent) => event.label === content?.label;
  const cancelled = findCancelledOrder(utterance);
  if (cancelled && (!content || isNamed(cancelled))) {
    utterance.store.restoreEvent(cancelled.id);
    return completeOrder(utterance, cancelled);
  }
  if (!content) {
    return utterance.followsEvent && completeLastOrder(utterance);
  }
  const order = findLastMention(utterance, ORDER_WINDOW_MS, isNamed)?.event;
  // "We already gave calcium" objects to an order that repeats an earlier dose.
  return order?.ordinal === 1 && completeOrder(utterance, order);
}
