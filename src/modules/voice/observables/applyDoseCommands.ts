import {getAmount} from '@modules/codes/helpers/amounts';
import {findDoseTarget} from '@modules/codes/helpers/spokenMentions';
import {
  applyPendingAmount,
  canTakeDose,
  FOLLOW_UP_WINDOW_MS,
  getRecentMentions,
  hasAmountField,
  isAboutOtherDrug,
} from '../helpers/followUps';
import {isRestatement} from '../helpers/isRestatement';
import {isEnergy} from '../helpers/matching/plausibility';
import type {CommandOfKind, SpokenDose} from '../types';
import {completeLastOrder} from './applyOrderCommands';
import {findLastMention, recordContent, type Utterance} from './utterance';

function replaceDose(
  {store, spokenAtMs, rawTranscript}: Utterance,
  dose: SpokenDose,
  isCorrection: boolean,
): boolean {
  const spokenDose = {...dose, isCorrection, spokenAtMs, rawTranscript};
  const {events} = store.log$.value;
  const target = findDoseTarget(
    getRecentMentions(events, spokenAtMs, FOLLOW_UP_WINDOW_MS),
    spokenDose,
  );
  return (
    target !== null &&
    canTakeDose(target.content, dose, isCorrection) &&
    store.replaceLastSpokenDose(spokenDose) !== null
  );
}

/** Logs an event, with an amount or a correction that spans utterances. */
export function applyRecord(
  utterance: Utterance,
  command: CommandOfKind<'record'>,
) {
  const {store, pending, spokenAtMs} = utterance;
  if (isRestatement(command, store.log$.value.events, pending, spokenAtMs)) {
    return false;
  }
  const content = applyPendingAmount(command, pending, spokenAtMs);
  if (hasAmountField(content)) {
    pending.dose = undefined;
    pending.unloggedDrugs = undefined;
  }
  if (content.type === 'shock') {
    pending.charge = undefined;
  }
  const last =
    command.corrects &&
    findLastMention(utterance, FOLLOW_UP_WINDOW_MS)?.mention;
  const amount = getAmount(content);
  if (last?.content.label === content.label && amount) {
    // "No, three hundred of amio" corrects the dose; it is not a second one.
    const isReplaced = replaceDose(utterance, amount, true);
    if (isReplaced && command.cues.kind !== 'completion') {
      return true;
    }
  } else if (
    command.corrects === 'name' &&
    last?.content.type === content.type
  ) {
    store.retractLastSpokenMention(spokenAtMs);
  }
  return recordContent(utterance, content, command.cues);
}

/** A number without a drug belongs to the last mention, or else to the next one. */
export function applyDose(
  utterance: Utterance,
  command: CommandOfKind<'dose'>,
) {
  const {dose, isCorrection, isBareNumber, mentionKind} = command;
  const {pending, spokenAtMs, followsEvent} = utterance;
  if (isBareNumber && !followsEvent) {
    return false;
  }
  const quantity = {value: dose.value, unit: dose.unit ?? undefined};
  const last = findLastMention(utterance, FOLLOW_UP_WINDOW_MS, hasAmountField);
  const isChargeLatest =
    pending.charge !== undefined &&
    spokenAtMs - pending.charge.spokenAtMs <= FOLLOW_UP_WINDOW_MS &&
    pending.charge.spokenAtMs >= (last?.mention.occurredAt.epochMs ?? 0);
  if (isCorrection && isChargeLatest && isEnergy(quantity)) {
    pending.charge = {energyJ: dose.value, spokenAtMs};
    return false;
  }
  if (dose.unit !== 'J' && isAboutOtherDrug(pending, last?.event, spokenAtMs)) {
    return false;
  }
  const isReplaced = replaceDose(utterance, dose, isCorrection);
  const isCompleted =
    mentionKind === 'completion' && completeLastOrder(utterance, dose);
  // A read-back of the last dose is not the dose of the next drug.
  const isReadBack = last && getAmount(last.event)?.value === dose.value;
  if (isReplaced && dose.unit === 'J') {
    pending.charge = undefined;
  } else if (!isReplaced && !isCompleted && !isReadBack && !isBareNumber) {
    pending.dose = {dose, spokenAtMs};
  }
  return isReplaced || isCompleted;
}
