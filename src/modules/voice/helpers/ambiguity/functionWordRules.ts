import {retagTerm} from '../lexicon/createTerm';
import type {Term} from '../lexicon/types';
import {
  findNeighborIndex,
  findPrevious,
  hasDoseUnit,
  isModifier,
  isSeparator,
} from '../termQueries';
import type {AmbiguityRule} from './ambiguityRule';

/** "Next epi is in" reports a dose; "next epi is in two minutes" plans one. */
const resolveNext: AmbiguityRule = (term, index, terms) => {
  if (!term.tags.next) {
    return undefined;
  }
  const isSkipped = (t: Term) =>
    t.concept ||
    t.tags.descriptor ||
    t.tags.of ||
    t.tags.copula ||
    hasDoseUnit(t.quantity);
  const verbIndex = findNeighborIndex(terms, index, 1, isSkipped);
  const verb = terms[verbIndex];
  const after = terms[verbIndex + 1];
  const isReported =
    (verb?.tags.in || (verb?.tags.administer && !verb.tags.order)) &&
    (!after || isSeparator(after) || after.tags.present);
  const isOrderedNow = terms[index - 1]?.tags.administer && verb?.tags.present;
  return isReported || isOrderedNow
    ? retagTerm(term, 'opener', 'repeat')
    : undefined;
};

/** "Shocked once" counts; "once he's shocked" is a condition. */
const resolveOnce: AmbiguityRule = (term, index, terms) => {
  const previous = findPrevious(terms, index);
  const next = terms[index + 1];
  const isCount =
    term.tags.once &&
    (previous?.concept?.mood === 'completion' || previous?.tags.completion) &&
    (!next || isSeparator(next) || next.tags.filler);
  return isCount ? retagTerm(term, 'history') : undefined;
};

/** "Two minutes, then a rhythm check" postpones the check. */
const resolveThen: AmbiguityRule = (term, index, terms) =>
  term.tags.then &&
  findPrevious(terms, index, t => t.tags.comma)?.quantity?.unit === 'duration'
    ? retagTerm(term, 'future', 'opener', 'embedding')
    : undefined;

/** "IV or IO" leaves no doubt about the drug. */
const resolveRouteChoice: AmbiguityRule = (term, index, terms) =>
  term.tags.alternative && terms[index - 1]?.route && terms[index + 1]?.route
    ? retagTerm(term, 'filler')
    : undefined;

/** A final "right" or "correct" asks for confirmation. */
const resolveQuestionTag: AmbiguityRule = (term, index, terms) => {
  const previous = terms[index - 1];
  const isFinal = !terms[index + 1] || terms[index + 1]?.tags.questionMark;
  return term.tags.questionTag &&
    isFinal &&
    previous &&
    !isModifier(previous) &&
    !previous.tags.negation
    ? retagTerm(term, 'questionTag', 'doubt')
    : undefined;
};

/** For words of time and choice. */
export const FUNCTION_WORD_RULES = [
  resolveNext,
  resolveOnce,
  resolveThen,
  resolveRouteChoice,
  resolveQuestionTag,
];
