import type {ClassifiedClause} from '../lexicon/types';
import {BACKWARD_SCOPES} from './backwardScopes';
import {FORWARD_SCOPES} from './forwardScopes';

/** A condition or a narrative overrides the narrower blockers inside it. */
function shouldOverrideBlocker(
  source: ClassifiedClause,
  inner: ClassifiedClause,
): boolean {
  const isWide = source.blocker === 'condition' || source.blocker === 'history';
  return !inner.blocker || (isWide && inner.blocker !== 'condition');
}

function spreadForward(
  clauses: readonly ClassifiedClause[],
): ClassifiedClause[] {
  let source: ClassifiedClause | undefined;
  return clauses.map(clause => {
    // Only a heading reaches the next sentence: "To recap. Two shocks."
    const isHeading = source?.blocker === 'history' && !source.head;
    if (
      source?.blocker &&
      (clause.link !== 'sentence' || isHeading) &&
      shouldOverrideBlocker(source, clause) &&
      FORWARD_SCOPES[source.blocker](source, clause)
    ) {
      return {...clause, blocker: source.blocker};
    }
    source = clause;
    return clause;
  });
}

/** Extends each blocker to the other clauses of its sentence that it governs. */
export function spreadBlockers(
  input: readonly ClassifiedClause[],
): ClassifiedClause[] {
  const clauses = spreadForward(input);
  for (let index = clauses.length - 1; index > 0; index -= 1) {
    const source = input[index]?.blocker ? input[index] : clauses[index];
    const target = clauses[index - 1];
    if (
      source?.blocker &&
      source.link !== 'sentence' &&
      target &&
      !target.blocker &&
      BACKWARD_SCOPES.some(covers => covers(source, target))
    ) {
      const isListed = source.link === 'conjunction' || source.isListed;
      clauses[index - 1] = {...target, blocker: source.blocker, isListed};
    }
  }
  return clauses;
}
