import {findWordBlocker} from '../classification/findBlocker';
import {hasQuantity, hasTag} from '../clauseQueries';
import type {Clause} from '../lexicon/types';
import {hasDoseUnit} from '../termQueries';

/** "Pushing it now", "I gave 2 g of that". */
function isGivingPronoun({terms, link}: Clause): boolean {
  return (
    link !== 'conjunction' &&
    terms.some(({tags}) => tags.administer && !tags.in) &&
    terms.every(
      ({tags, route, quantity}) =>
        tags.administer ||
        tags.subject ||
        tags.copula ||
        tags.present ||
        tags.of ||
        tags.in ||
        route ||
        hasDoseUnit(quantity),
    )
  );
}

/** "Amio's drawn up", "I have the amio". */
function isDrugAtHand(clause: Clause): boolean {
  const blocker = findWordBlocker(clause);
  return (
    clause.head?.concept?.type === 'drug' &&
    (blocker ? blocker === 'preparation' : hasTag(clause, 'possess'))
  );
}

/** For "amio's drawn up, pushing it now", returns the fragment with the drug as its head. */
export function resolvePronoun(
  clause: Clause,
  fragment: Clause,
): Clause | undefined {
  if (!isGivingPronoun(fragment) || !isDrugAtHand(clause)) {
    return undefined;
  }
  const {head} = clause;
  const needsDose = !hasQuantity(fragment);
  const drugTerms = clause.terms.filter(
    term => term === head || (needsDose && (term.quantity || term.tags.of)),
  );
  return {...fragment, head, terms: [...drugTerms, ...fragment.terms]};
}
