import type {Timestamp} from '@helpers/timestamp';
import type {EventContent} from '../eventContent';
import type {Mention} from '../types';
import {applyAmount, getAmount, isSameAmount} from './amounts';
import {isCompletion, isStateContent} from './eventPredicates';
import {findLast} from './findLast';

/** A correction replaces the last spoken amount, however many times that was repeated. */
function removeLastSpokenAmount(mentions: Mention[]): Mention[] {
  const lastSpoken = findLast(mentions, ({source}) => source === 'voice');
  const amount = lastSpoken ? getAmount(lastSpoken.content) : null;
  return mentions.filter(
    ({source, content}) =>
      source !== 'voice' || !isSameAmount(getAmount(content), amount),
  );
}

/** The mentions that state an amount which no later mention corrects. */
export function getAmountMentions(mentions: readonly Mention[]): Mention[] {
  return mentions
    .filter(({content}) => getAmount(content) !== null)
    .reduce<Mention[]>(
      (earlier, mention) =>
        mention.correctedMentionId === undefined
          ? [...earlier, mention]
          : [...removeLastSpokenAmount(earlier), mention],
      [],
    );
}

/** A completion outranks an order, and an order outranks its read-back. */
function findChartedAmountMention(mentions: readonly Mention[]) {
  const candidates = getAmountMentions(mentions);
  return (
    candidates.find(isCompletion) ??
    findLast(
      candidates,
      ({kind, correctedMentionId}) =>
        kind === 'order' || correctedMentionId !== undefined,
    ) ??
    candidates.at(-1)
  );
}

/** Fills the optional fields of `content` from a later mention. */
function addStatedFields(content: EventContent, {content: later}: Mention) {
  if (content.type === 'drug' && later.type === 'drug') {
    return {...content, route: later.route ?? content.route};
  }
  if (content.type === 'access' && later.type === 'access') {
    return {...content, site: later.site ?? content.site};
  }
  if (later.type === 'diagnostic' && later.value !== null) {
    return later;
  }
  return later.type === 'compressions' && later.isPulseCheck ? later : content;
}

/** The default of one calcium salt never applies to the other. */
function findDefaultAmount(
  mentions: readonly Mention[],
  content: EventContent,
) {
  if (mentions.some(mention => mention.hasUnconvertedAmount)) {
    return undefined;
  }
  return mentions.find(
    mention =>
      mention.defaultAmount !== null && mention.content.label === content.label,
  )?.defaultAmount;
}

/** What `mentions` say together. `first` is the first of them. */
export function resolveContent(
  first: Mention,
  mentions: readonly Mention[],
): {content: EventContent; isDefaultAmount: boolean} {
  const base = mentions.find(mention => !mention.isSaltUnspecified) ?? first;
  const content = mentions.reduce(addStatedFields, base.content);
  const amountMention = findChartedAmountMention(mentions);
  const amount = amountMention && getAmount(amountMention.content);
  if (amount) {
    return {
      content: applyAmount(content, amount.value, amount.unit) ?? content,
      isDefaultAmount: false,
    };
  }
  const defaultAmount = findDefaultAmount(mentions, content);
  const defaulted = defaultAmount && applyAmount(content, defaultAmount, null);
  return {content: defaulted || content, isDefaultAmount: Boolean(defaulted)};
}

/** The earliest completion's time. A state, or an uncompleted order, has its earliest mention's. */
export function resolveTime(
  first: Mention,
  mentions: readonly Mention[],
): Timestamp {
  const completions = isStateContent(first.content)
    ? []
    : mentions.filter(isCompletion);
  return (completions.length > 0 ? completions : mentions)
    .map(mention => mention.occurredAt)
    .reduce((earliest, time) =>
      time.epochMs < earliest.epochMs ? time : earliest,
    );
}
