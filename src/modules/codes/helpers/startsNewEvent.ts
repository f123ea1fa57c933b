import {SECOND_MS} from '@helpers/timeUnits';
import type {LogEvent, Mention} from '../types';
import {getAmount, isDifferentAmount} from './amounts';
import {
  getActiveMentions,
  hasContent,
  isCompletion,
  isStateContent,
  isVoided,
} from './eventPredicates';
import {getAmountMentions} from './resolveMentions';

const NEW_ORDER_DELAY_MS = 30 * SECOND_MS;
const DOUBLE_TAP_WINDOW_MS = 1.5 * SECOND_MS;

/** The team's count is higher than the log's if a dose came before the recording. */
export function getHighestOrdinal(event: LogEvent): number {
  const spoken = getActiveMentions(event).map(({ordinal = 0}) => ordinal);
  return Math.max(event.ordinal ?? 1, ...spoken);
}

function isNewOrder(
  mention: Mention,
  completedAtMs: number,
  currentCount: number,
): boolean {
  const {kind, isRepeat = false, ordinal = 0} = mention;
  const elapsedMs = mention.occurredAt.epochMs - completedAtMs;
  if (kind === 'order' && isRepeat) {
    return elapsedMs >= 0;
  }
  return (
    elapsedMs >= NEW_ORDER_DELAY_MS &&
    (kind === 'order' ||
      (kind === 'readBack' && isRepeat) ||
      ordinal > currentCount)
  );
}

function differsFromSpokenAmount(event: LogEvent, mention: Mention): boolean {
  const amount = getAmount(mention.content);
  return (
    isDifferentAmount(amount, getAmount(event)) &&
    getAmountMentions(getActiveMentions(event)).some(
      ({source, content}) =>
        source === 'voice' && isDifferentAmount(amount, getAmount(content)),
    )
  );
}

/** A further dose, well after an "epi going in" that was never confirmed. */
function followsBegunAction(event: LogEvent, mention: Mention): boolean {
  const begun = getActiveMentions(event).find(({isInProgress}) => isInProgress);
  const {isRepeat = false, ordinal = 0} = mention;
  const asksForMore =
    !isCompletion(mention) &&
    (isRepeat || differsFromSpokenAmount(event, mention));
  return (
    begun !== undefined &&
    mention.occurredAt.epochMs - begun.occurredAt.epochMs >=
      NEW_ORDER_DELAY_MS &&
    (asksForMore || ordinal > getHighestOrdinal(event))
  );
}

/** True if `mention` is a further dose or action, although `event` is within its merge window. */
export function startsNewEvent(event: LogEvent, mention: Mention): boolean {
  if (isStateContent(event)) {
    return false;
  }
  const mentions = getActiveMentions(event);
  // A completion that arrives late is judged as if it had arrived before the event's order.
  const [first] = mentions;
  if (
    first &&
    isCompletion(mention) &&
    first.occurredAt.epochMs > mention.occurredAt.epochMs &&
    isNewOrder(first, mention.occurredAt.epochMs, Infinity)
  ) {
    return true;
  }
  if (!mentions.some(isCompletion)) {
    return followsBegunAction(event, mention);
  }
  const isSecondConfirmation =
    mention.source === 'tap' &&
    !mention.usesDefaultDose &&
    mentions.some(({source}) => source === 'tap' || source === 'backchart');
  return (
    isSecondConfirmation ||
    isNewOrder(mention, event.occurredAt.epochMs, getHighestOrdinal(event)) ||
    differsFromSpokenAmount(event, mention)
  );
}

/** The earlier tap on `event` that `mention` accidentally repeats. */
export function findDoubleTap(
  event: LogEvent,
  mention: Mention,
): Mention | undefined {
  if (mention.source !== 'tap' || isVoided(event)) {
    return undefined;
  }
  return getActiveMentions(event).find(
    ({source, occurredAt, content}) =>
      source === 'tap' &&
      Math.abs(mention.occurredAt.epochMs - occurredAt.epochMs) <=
        DOUBLE_TAP_WINDOW_MS &&
      hasContent(content, mention.content),
  );
}
