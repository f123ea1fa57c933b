import {
  createFluidContent,
  createShockContent,
} from '@modules/codes/helpers/createContent';
import type {CommandOfKind, SpokenDose, VoiceCommand} from '../../types';
import {countUnknownWords, hasTag, hasVerb} from '../clauseQueries';
import type {ClassifiedClause, Term} from '../lexicon/types';
import {
  getDoseUnit,
  hasDoseUnit,
  isAmount,
  isPlainFiller,
} from '../termQueries';
import {
  createRecord,
  findVerbs,
  getMentionKind,
  isAlreadyGiven,
} from './evidence';
import {getVolumeMl, isEnergy, isVolume} from './plausibility';

/** A bare number up to this is probably the end of a count. */
const MAX_COMPRESSION_COUNT = 30;

function createDoseCommand(
  clause: ClassifiedClause,
  term: Term,
  dose: SpokenDose,
): CommandOfKind<'dose'> {
  const isCorrection = term.tags.corrected;
  return {
    kind: 'dose',
    dose,
    isCorrection,
    isBareNumber:
      !dose.unit && !isCorrection && !hasTag(clause, 'of') && !hasVerb(clause),
    mentionKind: getMentionKind(clause),
  };
}

/** "200 joules delivered" is a shock; "200 joules" alone selects the energy. */
function matchEnergy(clause: ClassifiedClause, term: Term): VoiceCommand[] {
  if (!term.quantity || !isEnergy(term.quantity)) {
    return [];
  }
  const {value} = term.quantity;
  if (!clause.blocker && findVerbs(clause, ['administer']).length > 0) {
    return [createRecord(clause, createShockContent(value))];
  }
  const charge = {kind: 'charge', energyJ: value} as const;
  if (clause.blocker) {
    return clause.blocker === 'preparation' ? [charge] : [];
  }
  const dose = createDoseCommand(clause, term, {value, unit: 'J'});
  return term.tags.corrected ? [dose] : [charge, dose];
}

function matchDose(clause: ClassifiedClause, term: Term): VoiceCommand[] {
  const {quantity} = term;
  const isPlain = quantity && !quantity.per && !quantity.denominator;
  if (!isPlain || quantity.unit === 'container' || quantity.value <= 0) {
    return [];
  }
  const isAlone = clause.terms.every(
    t => t === term || isPlainFiller(t) || t.tags.administer || t.tags.repeat,
  );
  const isTime = clause.terms[clause.terms.indexOf(term) - 1]?.tags.at;
  if (isTime || !(hasDoseUnit(quantity) || term.tags.corrected || isAlone)) {
    return [];
  }
  const command = createDoseCommand(
    clause,
    term,
    quantity.unit === 'L'
      ? {value: getVolumeMl(quantity), unit: 'mL'}
      : {value: quantity.value, unit: getDoseUnit(quantity.unit) ?? null},
  );
  return command.isBareNumber &&
    quantity.value <= MAX_COMPRESSION_COUNT &&
    Number.isInteger(quantity.value)
    ? []
    : [command];
}

/** "It's in", "given", "delivered". */
function isBareCompletion(clause: ClassifiedClause): boolean {
  return (
    getMentionKind(clause) === 'completion' &&
    findVerbs(clause, ['administer']).length > 0 &&
    clause.terms.every(
      ({tags}) => tags.administer || tags.copula || tags.filler || tags.pronoun,
    ) &&
    clause.terms.some(({tags}) => tags.pronoun || (tags.completion && !tags.in))
  );
}

/** Matches a clause without a concept, which refers to an earlier utterance. */
export function matchFragment(clause: ClassifiedClause): VoiceCommand[] {
  if (hasTag(clause, 'undo')) {
    const isHypothetical =
      clause.blocker !== 'negation' || hasTag(clause, 'prohibition');
    return isHypothetical ? [] : [{kind: 'scratch'}];
  }
  if (isAlreadyGiven(clause)) {
    return [{kind: 'complete'}];
  }
  const isDelivery =
    hasTag(clause, 'shockVerb') && countUnknownWords(clause) === 0;
  const energy = clause.terms.find(
    ({quantity}) =>
      quantity?.unit === 'J' || (isDelivery && quantity && isEnergy(quantity)),
  );
  if (energy) {
    return matchEnergy(clause, energy);
  }
  if (clause.blocker || countUnknownWords(clause) > 0) {
    return [];
  }
  const amount = clause.terms.find(isAmount);
  // Only fluids come in liters: "a liter wide open".
  if (
    amount?.quantity?.unit === 'L' &&
    isVolume(amount.quantity) &&
    findVerbs(clause, ['infuse', 'administer']).length > 0
  ) {
    const content = createFluidContent(
      'unspecifiedFluid',
      getVolumeMl(amount.quantity),
    );
    return [createRecord(clause, content)];
  }
  if (amount) {
    return matchDose(clause, amount);
  }
  return isBareCompletion(clause) ? [{kind: 'complete'}] : [];
}
