import type {ParsedTranscript, TextRange} from '../types';
import type {Term} from './lexicon/types';
import {applySelfCorrections} from './stages/applySelfCorrections';
import {attachFragments} from './stages/attachFragments';
import {classifyClauses} from './stages/classifyClauses';
import {correctMishearings} from './stages/correctMishearings';
import {joinCompounds} from './stages/joinCompounds';
import {joinTimerPhrases} from './stages/joinTimerPhrases';
import {matchClauses} from './stages/matchClauses';
import {readText} from './stages/readText';
import {resolveAmbiguities} from './stages/resolveAmbiguities';
import {splitClauses} from './stages/splitClauses';
import {hasDoseUnit, isDrug} from './termQueries';

export const MAX_TRANSCRIPT_LENGTH = 5000;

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

function getDrugIds(terms: readonly Term[]): string[] {
  return terms.filter(isDrug).flatMap(({concept}) => concept?.id ?? []);
}

/** Parses one utterance or note. Typed text is never corrected. */
export function parseTranscript(
  input: string,
  {isTyped = false} = {},
): ParsedTranscript {
  if (input.length > MAX_TRANSCRIPT_LENGTH) {
    return {
      text: input,
      highlights: [],
      drugIds: [],
      questionedDrugIds: [],
      commands: [],
    };
  }
  const heard = readText(input);
  const {text, terms: rawTerms} = isTyped ? heard : correctMishearings(heard);
  const terms = resolveAmbiguities(
    joinCompounds(joinTimerPhrases(rawTerms, text)),
  );
  const clauses = classifyClauses(
    attachFragments(splitClauses(applySelfCorrections(terms))),
  );
  const questions = clauses.filter(({blocker}) => blocker === 'question');
  return {
    text,
    highlights: getHighlights(terms),
    drugIds: getDrugIds(terms),
    questionedDrugIds: getDrugIds(questions.flatMap(clause => clause.terms)),
    commands: matchClauses(clauses, isTyped),
  };
}
