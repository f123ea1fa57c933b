import type {AmbiguityRule} from '../ambiguity/ambiguityRule';
import {CONCEPT_RULES} from '../ambiguity/conceptRules';
import {FUNCTION_WORD_RULES} from '../ambiguity/functionWordRules';
import {QUANTITY_RULES} from '../ambiguity/quantityRules';
import {VERB_RULES} from '../ambiguity/verbRules';
import type {Term} from '../lexicon/types';

const WORD_RULES = [...VERB_RULES, ...FUNCTION_WORD_RULES];

function getRules({concept, quantity}: Term): readonly AmbiguityRule[] {
  if (concept) {
    return CONCEPT_RULES;
  }
  return quantity ? QUANTITY_RULES : WORD_RULES;
}

/** Chooses one meaning for each word that has several, from left to right. */
export function resolveAmbiguities(input: readonly Term[]): Term[] {
  const terms = [...input];
  input.forEach((term, index) => {
    for (const rule of getRules(term)) {
      const resolved = rule(term, index, terms);
      if (resolved) {
        terms[index] = resolved;
        return;
      }
    }
  });
  return terms;
}
