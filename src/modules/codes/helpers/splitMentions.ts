import type {Mention} from '../types';

/** Divides the mentions other than `mentionId` into its chain of dose corrections, and the rest. */
export function splitMentions(mentions: readonly Mention[], mentionId: string) {
  const chainIds = new Set([mentionId]);
  const corrections: Mention[] = [];
  const others: Mention[] = [];
  for (const mention of mentions.filter(({id}) => id !== mentionId)) {
    const {id, correctedMentionId} = mention;
    if (correctedMentionId !== undefined && chainIds.has(correctedMentionId)) {
      chainIds.add(id);
      corrections.push(mention);
    } else {
      others.push(mention);
    }
  }
  return {corrections, others};
}
