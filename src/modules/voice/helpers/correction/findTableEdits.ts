import corrections from '@assets/voice/corrections.json';
import {createLazyValue, getEntries} from '../lexicon/assetHelpers';
import {
  addPattern,
  matchLongestPhrase,
  type PhraseTrie,
} from '../lexicon/phraseTrie';
import {CONTEXTS, type ContextName} from './contexts';
import type {Edit, Reading} from './types';

type Correction = {replacement: string; context: ContextName};

const getCorrections = createLazyValue(() => {
  const trie: PhraseTrie<Correction> = {};
  for (const [context, group] of getEntries(corrections)) {
    for (const [replacement, patterns] of Object.entries<string[]>(group)) {
      patterns.forEach(pattern =>
        addPattern(trie, pattern, () => ({replacement, context})),
      );
    }
  }
  return trie;
});

/** Finds the mishearings of corrections.json whose context is clinical. */
export function findTableEdits({tokens, terms}: Reading): Edit[] {
  const edits: Edit[] = [];
  let first = 0;
  tokens.forEach(({start}, index) => {
    const match =
      start >= (edits.at(-1)?.end ?? 0) &&
      matchLongestPhrase(getCorrections(), tokens, index);
    const end = match && tokens[index + match.tokenCount - 1]?.end;
    if (!match || !end) {
      return;
    }
    while ((terms[first]?.end ?? Infinity) <= start) {
      first += 1;
    }
    let last = first;
    while ((terms[last + 1]?.start ?? Infinity) < end) {
      last += 1;
    }
    const {replacement, context} = match.value;
    // A known phrase that contains the words outranks a guess: "p a" in "t p a".
    const isInsidePhrase =
      terms[first]?.concept && terms[first]?.start !== start;
    // The range of "happy's" includes the contraction, which has to stay.
    const isContracted = tokens[index + match.tokenCount]?.end === end;
    if (
      !isInsidePhrase &&
      CONTEXTS[context]({terms, first, last: isContracted ? last - 1 : last})
    ) {
      edits.push({
        start,
        end,
        replacement: isContracted ? `${replacement}'s` : replacement,
      });
    }
  });
  return edits;
}
