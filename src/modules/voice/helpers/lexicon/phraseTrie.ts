import {tokenize} from '../stages/tokenize';
import type {Token} from './types';

export type PhraseTrie<Value> = {
  value?: Value;
  children?: Map<string, PhraseTrie<Value>>;
};

/** Captures a group of alternatives, or the text between two groups. */
const SEGMENT_PATTERN = /\([^)]*\)|[^()]+/g;
const PLAIN_PHRASE_PATTERN = /^[a-z ]*$/;

/** Expands `check (the|a|) pulse` to its three phrases. */
export function expandPattern(pattern: string): string[] {
  if (!pattern.includes('(')) {
    return [pattern];
  }
  let phrases = [''];
  for (const segment of pattern.match(SEGMENT_PATTERN) ?? []) {
    const options = segment.startsWith('(')
      ? segment.slice(1, -1).split('|')
      : [segment];
    phrases = phrases.flatMap(phrase => options.map(option => phrase + option));
  }
  return phrases.map(phrase => phrase.replace(/ +/g, ' ').trim());
}

function splitPhrase(phrase: string): string[] {
  return PLAIN_PHRASE_PATTERN.test(phrase)
    ? phrase.split(' ')
    : tokenize(phrase).map(token => token.word);
}

/** Sets the value of each phrase of `pattern` to `update(currentValue)`. */
export function addPattern<Value>(
  trie: PhraseTrie<Value>,
  pattern: string,
  update: (currentValue: Value | undefined) => Value,
): void {
  for (const phrase of expandPattern(pattern)) {
    let node = trie;
    for (const word of splitPhrase(phrase)) {
      node.children ??= new Map();
      const child = node.children.get(word) ?? {};
      node.children.set(word, child);
      node = child;
    }
    node.value = update(node.value);
  }
}

/** Finds the longest phrase that starts at `tokens[startIndex]`. */
export function matchLongestPhrase<Value>(
  trie: PhraseTrie<Value>,
  tokens: readonly Token[],
  startIndex: number,
  maxTokenCount = Infinity,
): {value: Value; tokenCount: number} | undefined {
  let match;
  let node: PhraseTrie<Value> | undefined = trie;
  for (
    let index = startIndex;
    node && index - startIndex < maxTokenCount;
    index += 1
  ) {
    const token = tokens[index];
    node = token && node.children?.get(token.word);
    if (node?.value !== undefined) {
      match = {value: node.value, tokenCount: index - startIndex + 1};
    }
  }
  return match;
}
