import type {EventContent} from '../eventContent';
import type {Mention, ReviewReason} from '../types';
import {getAmount, isImplausibleDose, isSameAmount} from './amounts';
import {isCompletion} from './eventPredicates';
import {getAmountMentions} from './resolveMentions';

/** True if something was asked for and no mention says that it was done. */
export function isUncompletedOrder(
  {type}: EventContent,
  mentions: readonly Mention[],
): boolean {
  if (mentions.some(isCompletion)) {
    return false;
  }
  switch (type) {
    case 'drug':
    case 'shock':
    case 'fluid':
      return true;
    case 'airway':
    case 'access':
    case 'diagnostic':
    case 'procedure':
      return mentions.some(mention => mention.kind === 'order');
    default:
      return false;
  }
}

/** Every reason to review an event, whether or not a person has confirmed it. */
export function getReviewReasons(
  content: EventContent,
  mentions: readonly Mention[],
  isDefaultAmount: boolean,
): ReviewReason[] {
  const amount = getAmount(content);
  const reasons = new Set<ReviewReason>();
  if (isUncompletedOrder(content, mentions)) {
    reasons.add('unconfirmedOrder');
  }
  if (
    getAmountMentions(mentions).some(
      mention => !isSameAmount(getAmount(mention.content), amount),
    )
  ) {
    reasons.add('conflictingDoses');
  }
  if (isImplausibleDose(content)) {
    reasons.add('implausibleDose');
  }
  if (content.type === 'shock' && isDefaultAmount) {
    reasons.add('assumedEnergy');
  }
  for (const mention of mentions) {
    mention.contextReasons.forEach(reason => reasons.add(reason));
  }
  if (amount) {
    reasons.delete('missingDose');
  }
  return [...reasons];
}
