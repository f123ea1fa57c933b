import {hasQuantity, hasTag, hasVerb, isCompleted} from '../clauseQueries';
import type {Clause, Term} from '../lexicon/types';
import {isPlausibleQuantity} from '../matching/plausibility';
import {findNeighborIndex, isAmount, isDrug, isVerb} from '../termQueries';

function isPluralCount({quantity}: Term): boolean {
  return quantity?.unit === 'count' && quantity.value > 1;
}

/** "Two rounds of epi", "three shocks" and "shocked three times" count past events. */
function isTally(clause: Clause): boolean {
  const {terms, head} = clause;
  if (!head || (head.concept?.type === 'compressions' && !hasVerb(clause))) {
    return terms.some(isPluralCount);
  }
  if (!(isDrug(head) || head.concept?.type === 'shock')) {
    return false;
  }
  const count = terms[terms.indexOf(head) - 1]?.quantity;
  const isBareCount =
    count &&
    !count.unit &&
    count.value > 1 &&
    count.value < 10 &&
    !isPlausibleQuantity(head, count);
  return isBareCount || terms.some(isPluralCount);
}

/** "He was in VF" is history; "epi was given" and "glucose was 45" are reports. */
function isPastState(clause: Clause): boolean {
  const {terms, head} = clause;
  const pastIndex = terms.findIndex(term => term.tags.past);
  if (!head || pastIndex < 0) {
    return pastIndex >= 0;
  }
  const isResult = head.concept?.type === 'diagnostic' && hasQuantity(clause);
  const isPassive =
    terms[pastIndex]?.tags.copula &&
    head.concept?.type !== 'rhythm' &&
    !hasTag(clause, 'unknown') &&
    isCompleted(clause);
  // "That was the fourth shock" names the one just given.
  const isNumbered =
    terms[pastIndex - 1]?.tags.pronoun &&
    head.concept?.type === 'shock' &&
    terms.some(term => term.ordinal);
  return !isResult && !isPassive && !isNumbered;
}

/** "He's on 5 of levo" and "we're at 2 mg of epi" give a standing dose or a total. */
function isOngoingTherapy({terms, head}: Clause): boolean {
  if (!head || !isDrug(head)) {
    return false;
  }
  const index = findNeighborIndex(
    terms,
    terms.indexOf(head),
    -1,
    term => isAmount(term) || term.tags.of || term.tags.article,
  );
  const preposition = terms[index]?.tags;
  return Boolean(
    (preposition?.on || preposition?.at) &&
      terms.slice(0, index).some(({tags}) => tags.copula) &&
      !terms.some(isVerb),
  );
}

/** "Sarah gave epi" reports; "security gave Narcan" tells what others did. */
function isByThirdParty({terms, head}: Clause): boolean {
  return terms.some((term, index) => {
    const subject = terms[index - 1]?.tags;
    const isActivePast =
      term.tags.active ||
      (term.tags.completion &&
        term.tags.administer &&
        !term.tags.in &&
        head &&
        term.start < head.start);
    return isActivePast && subject?.unknown && !subject.name;
  });
}

const RULES = [isTally, isPastState, isByThirdParty, isOngoingTherapy];

/** True if the grammar of a clause, and not one of its words, makes it history. */
export function isHistory(clause: Clause): boolean {
  return RULES.some(rule => rule(clause));
}
