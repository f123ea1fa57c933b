import type {Term} from '../lexicon/types';

/** "Saline bolus", "18 gauge IV" and "fingerstick glucose" each name one thing. */
function isCompound(first: Term | undefined, second: Term): first is Term {
  const left = first?.concept;
  const right = second.concept;
  return (
    left !== undefined &&
    left.type === right?.type &&
    left.type !== 'drug' &&
    !right.mood &&
    Boolean(left.isGeneric || right.isGeneric || left.id === right.id)
  );
}

function joinTerms(first: Term, second: Term): Term {
  const {concept} = first.concept?.isGeneric ? second : first;
  return {
    ...first,
    end: second.end,
    site: first.site ?? second.site,
    concept: concept && {...concept, mood: first.concept?.mood},
  };
}

/** Drops hesitations with their commas, and joins adjacent names of one thing. */
export function joinCompounds(terms: readonly Term[]): Term[] {
  const result: Term[] = [];
  terms.forEach((term, index) => {
    const isBesideHesitation =
      terms[index - 1]?.tags.hesitation || terms[index + 1]?.tags.hesitation;
    if (term.tags.hesitation || (term.tags.comma && isBesideHesitation)) {
      return;
    }
    const gapLength = result[result.length - 1]?.tags.of ? 1 : 0;
    const firstIndex = result.length - 1 - gapLength;
    const first = result[firstIndex];
    if (isCompound(first, term)) {
      result.splice(firstIndex, 1 + gapLength, joinTerms(first, term));
    } else {
      result.push(term);
    }
  });
  return result;
}
