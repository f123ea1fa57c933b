import {findLast} from '@modules/codes/helpers/findLast';
import {findBlocker} from '../classification/findBlocker';
import {spreadBlockers} from '../classification/spreadBlockers';
import {hasVerb} from '../clauseQueries';
import type {ClassifiedClause, Clause, Term} from '../lexicon/types';
import {hasDoseUnit, isDrugOrFluid, isVerb} from '../termQueries';

/**
 * A verb governs the head if only known words lie between them. An explicit
 * dose outweighs an unknown word: "give Mrs. Jones 1 mg of epi".
 */
function findVerbs({terms, head}: Clause): Term[] {
  const headIndex = head ? terms.indexOf(head) : terms.length;
  const hasDose = terms.some(term => hasDoseUnit(term.quantity));
  const collect = (side: Term[]) => {
    const end = hasDose ? -1 : side.findIndex(term => term.tags.unknown);
    return (end < 0 ? side : side.slice(0, end)).filter(isVerb);
  };
  // An order does not reach across a copula: "what you do is shock".
  const copula = findLast(
    terms.slice(0, headIndex),
    term => term.tags.copula === true,
  );
  const leading = collect(terms.slice(0, headIndex).reverse()).filter(
    verb => !(head && copula && verb.tags.order && verb.start < copula.start),
  );
  // In "amio, let's go through the causes", the order has another object.
  const trailing = collect(terms.slice(headIndex + 1)).filter(
    verb =>
      !head ||
      !verb.tags.order ||
      verb.tags.trailing ||
      hasDose ||
      !terms.some(
        term => term.tags.unknown && !term.tags.name && term.start > verb.start,
      ),
  );
  return [
    // Before its noun, "in" is a preposition.
    ...leading.filter(term => !head || !term.tags.in),
    ...trailing,
  ];
}

/** True if `second` continues a list of drugs and fluids, or of lines or tests. */
function isSameList(first: Clause, second: Clause): boolean {
  const isSameKind =
    (isDrugOrFluid(first.head) && isDrugOrFluid(second.head)) ||
    first.head?.concept?.type === second.head?.concept?.type;
  return (
    first.head !== undefined &&
    isSameKind &&
    (second.link === 'conjunction' || second.isContinuation === true)
  );
}

/** "Give epi and amio" and "epi and amio are in" have one verb for two drugs. */
function shareVerbs(clauses: ClassifiedClause[]): void {
  clauses.forEach((clause, index) => {
    const previous = clauses[index - 1];
    if (previous && !hasVerb(clause) && isSameList(previous, clause)) {
      const headStart = previous.head?.start ?? 0;
      clause.verbs = previous.verbs.filter(
        verb =>
          verb.start < headStart && (!verb.tags.stop || !clause.isContinuation),
      );
    }
  });
  for (let index = clauses.length - 1; index > 0; index -= 1) {
    const clause = clauses[index];
    const previous = clauses[index - 1];
    if (
      clause &&
      previous?.verbs.length === 0 &&
      !hasVerb(previous) &&
      isSameList(previous, clause)
    ) {
      const headStart = clause.head?.start ?? 0;
      previous.verbs = clause.verbs.filter(verb => verb.start > headStart);
    }
  }
}

/** Finds each clause's verbs, and whether something keeps it from being logged. */
export function classifyClauses(
  clauses: readonly Clause[],
): ClassifiedClause[] {
  const classified = clauses.map(clause => ({
    ...clause,
    blocker: findBlocker(clause),
    verbs: findVerbs(clause),
  }));
  shareVerbs(classified);
  return spreadBlockers(classified);
}
