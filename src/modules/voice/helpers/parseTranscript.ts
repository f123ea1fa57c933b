import type {ParsedTranscript, TextRange} from '../types';
import type {Term, Token} from './lexicon/types';
import {applySelfCorrections} from './stages/applySelfCorrections';
import {attachFragments} from './stages/attachFragments';
import {classifyClauses} from './stages/classifyClauses';
import {
  correctBySimilarity,
  correctFromTable,
} from './stages/correctMishearings';
import {joinCompounds} from './stages/joinCompounds';
import {joinTimerPhrases} from './stages/joinTimerPhrases';
import {matchClauses} from './stages/matchClauses';
import {readQuantities} from './stages/readQuantities';
import {resolveAmbiguities} from './stages/resolveAmbiguities';
import {splitClauses} from './stages/splitClauses';
import {tagTerms} from './stages/tagTerms';
import {tokenize} from './stages/tokenize';
import {hasDoseUnit} from './termQueries';

export const MAX_TRANSCRIPT_LENGTH = 5000;

type Reading = {text: string; tokens: Token[]; terms: Term[]};

/** The table runs twice, because one correction can be the context of another: "shark 200 jewels". */
const CORRECTION_PASSES = [
  correctFromTable,
  correctFromTable,
  correctBySimilarity,
];

function readText(text: string): Reading {
  const tokens = tokenize(text);
  return {text, tokens, terms: readQuantities(tagTerms(tokens))};
}

function readCorrectedText(text: string): Reading {
  return CORRECTION_PASSES.reduce((reading, correct) => {
    const corrected = correct(reading.text, reading.tokens, reading.terms);
    return corrected === reading.text ? reading : readText(corrected);
  }, readText(text));
}

function getHighlights(terms: readonly Term[]): TextRange[] {
  const highlights: TextRange[] = [];
  terms.forEach(({start, end, concept, quantity}, index) => {
    const isBesideConcept =
      terms[index - 1]?.concept ||
      terms[index + 1]?.concept ||
      terms[index + 1]?.tags.of;
    const isAmount =
      hasDoseUnit(quantity) ||
      quantity?.unit === 'J' ||
      (quantity && isBesideConcept);
    if ((concept || isAmount) && start >= (highlights.at(-1)?.end ?? 0)) {
      highlights.push({start, end});
    }
  });
  return highlights;
}

/** Parses one utterance or note. Typed text is never corrected. */
export function parseTranscript(
  input: string,
  {isTyped = false} = {},
): ParsedTranscript {
  if (input.length > MAX_TRANSCRIPT_LENGTH) {
    return {text: input, highlights: [], commands: []};
  }
  const {text, terms: rawTerms} = isTyped
    ? readText(input)
    : readCorrectedText(input);
  const terms = resolveAmbiguities(
    joinCompounds(joinTimerPhrases(rawTerms, text)),
  );
  const clauses = attachFragments(splitClauses(applySelfCorrections(terms)));
  const commands = matchClauses(classifyClauses(clauses), isTyped);
  return {text, highlights: getHighlights(terms), commands};
}
