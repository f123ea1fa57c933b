import corrections from '@assets/voice/corrections.json';
import type {TextRange} from '../../types';
import {CONTEXTS, type ContextName, type Span} from '../correction/contexts';
import {findSimilarDrug} from '../correction/findSimilarDrug';
import {createLazyValue, getEntries} from '../lexicon/assetHelpers';
import {
  addPattern,
  matchLongestPhrase,
  type PhraseTrie,
} from '../lexicon/phraseTrie';
import type {Term, Token} from '../lexicon/types';

type Correction = {replacement: string; context: ContextName};
type Edit = TextRange & {replacement: string};

/** Recognizers break an unfamiliar drug name into this many words at most. */
const MAX_FRAGMENT_COUNT = 4;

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

function findTableEdits(
  tokens: readonly Token[],
  terms: readonly Term[],
): Edit[] {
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

/** Only unknown words and the short words between them can be a broken drug name. */
function isFragment(term: Term | undefined): boolean {
  return (
    term !== undefined &&
    !term.concept &&
    !term.quantity &&
    (term.tags.unknown === true ||
      (term.end - term.start <= 3 &&
        !term.tags.negation &&
        !term.tags.period &&
        !term.tags.comma &&
        !term.tags.questionMark))
  );
}

function findSimilarEdit(text: string, span: Span): Edit | undefined {
  const parts = span.terms.slice(span.first, span.last + 1);
  const start = parts[0]?.start;
  const end = parts.at(-1)?.end;
  if (
    start === undefined ||
    end === undefined ||
    !parts.every(isFragment) ||
    !parts.some(part => part.tags.unknown) ||
    !CONTEXTS.drug(span)
  ) {
    return undefined;
  }
  const letters = text
    .slice(start, end)
    .toLowerCase()
    .replace(/[^a-z]/g, '');
  const replacement = findSimilarDrug(letters);
  return replacement === undefined ? undefined : {start, end, replacement};
}

function findSimilarEdits(text: string, terms: readonly Term[]): Edit[] {
  const edits: Edit[] = [];
  for (let first = 0; first < terms.length; first += 1) {
    for (
      let last = first;
      last < first + MAX_FRAGMENT_COUNT && isFragment(terms[last]);
      last += 1
    ) {
      const edit = findSimilarEdit(text, {terms, first, last});
      if (edit) {
        edits.push(edit);
        first = last;
        break;
      }
    }
  }
  return edits;
}

function applyEdits(text: string, edits: readonly Edit[]): string {
  let result = '';
  let offset = 0;
  for (const {start, end, replacement} of edits) {
    result += text.slice(offset, start) + replacement;
    offset = end;
  }
  return result + text.slice(offset);
}

/** Replaces the mishearings of corrections.json whose context is clinical. */
export function correctFromTable(
  text: string,
  tokens: readonly Token[],
  terms: readonly Term[],
): string {
  return applyEdits(text, findTableEdits(tokens, terms));
}

/** Replaces unknown words that stand where a drug would, and resemble exactly one. */
export function correctBySimilarity(
  text: string,
  _tokens: readonly Token[],
  terms: readonly Term[],
): string {
  return applyEdits(text, findSimilarEdits(text, terms));
}
