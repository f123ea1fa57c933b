import type concepts from '@assets/voice/concepts.json';
import type quantities from '@assets/voice/quantities.json';
import type verbs from '@assets/voice/verbs.json';
import type {Route} from '@modules/catalog/types';
import type {TextRange} from '../../types';
import {MOODS, type Tags} from './tags';

export type Mood = (typeof MOODS)[number];
export type VerbFamily = keyof typeof verbs;
export type Unit = keyof typeof quantities.units;
export type ConceptType = keyof typeof concepts | 'drug' | 'otherDrug';

/** Something that can be charted or commanded. */
export type Concept = {
  type: ConceptType;
  id: string;
  /** Set if the phrase is its own verb, as "intubated" is. */
  mood?: Mood;
  /** The name alone is a report: "shock", but not "tube". */
  standsAlone?: boolean;
  /** Gives way to a more specific name of the same type: "line", "bolus". */
  isGeneric?: boolean;
  /** A drug that is infused unless a dose is given or pushed. */
  isInfusion?: boolean;
  /** A drug that is an infusion when it is "running" or "started". */
  isInfusible?: boolean;
};

export type Quantity = {
  value: number;
  unit?: Unit;
  /** "Per minute" or "per kilo" follows the unit. */
  per?: 'duration' | 'weight';
  /** The 80 of "120 over 80". */
  denominator?: number;
};

/** Everything that a phrase can mean; later stages remove what context rules out. */
export type Meaning = {
  tags: Tags;
  concept?: Concept;
  number?: number;
  ordinal?: number;
  unit?: Unit;
  quantity?: Quantity;
  route?: Route;
  side?: string;
  site?: string;
};

/** A lowercase word, number or punctuation mark. */
export type Token = TextRange & {word: string; isCapitalized: boolean};

/** One or more tokens with one meaning. */
export type Term = TextRange & Meaning;

/** What separates a clause from the one before it. */
export type Link = 'sentence' | 'pause' | 'conjunction' | 'none';

/** Terms about at most one concept. */
export type Clause = {
  terms: Term[];
  link: Link;
  /** The term that has a concept. A clause without one is a fragment. */
  head?: Term;
  /** True if only its concept, and no separator or opening word, starts the clause. */
  isContinuation?: boolean;
};

/** Why a clause is not a report or an order. */
export type Blocker =
  | 'question'
  | 'condition'
  | 'history'
  | 'future'
  | 'doubt'
  | 'negation'
  | 'preparation'
  | 'topic';

export type ClassifiedClause = Clause & {
  blocker?: Blocker;
  /** True if the blocker comes from the end of a list that has this clause. */
  isListed?: boolean;
  /** The verbs that govern the head, nearest first. */
  verbs: Term[];
};
