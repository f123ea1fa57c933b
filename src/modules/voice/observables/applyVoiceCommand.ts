import type {EventContent, MentionCues} from '@modules/codes/eventContent';
import {applyAmount, getAmount} from '@modules/codes/helpers/amounts';
import {createCompressionsContent} from '@modules/codes/helpers/createContent';
import {
  getActiveMentions,
  isUnconfirmedOrder,
} from '@modules/codes/helpers/eventPredicates';
import {findLast} from '@modules/codes/helpers/findLast';
import {findDoseTarget} from '@modules/codes/helpers/spokenMentions';
import type {CodeLogStore} from '@modules/codes/observables/createCodeLogStore';
import type {LogEvent} from '@modules/codes/types';
import {
  applyPendingAmount,
  canTakeDose,
  FOLLOW_UP_WINDOW_MS,
  getRecentMentions,
  hasAmountField,
  REFERENCE_WINDOW_MS,
  type PendingAmounts,
} from '../helpers/followUps';
import {isEnergy} from '../helpers/matching/plausibility';
import type {SpokenDose, VoiceCommand} from '../types';

export type Utterance = {
  store: CodeLogStore;
  rawTranscript: string;
  spokenAtMs: number;
  /** Updated in place, and passed on to the next utterance. */
  pending: PendingAmounts;
};

type CommandOfKind<Kind> = Extract<VoiceCommand, {kind: Kind}>;

function getOrigin({rawTranscript, spokenAtMs}: Utterance) {
  return {source: 'voice', occurredAtMs: spokenAtMs, rawTranscript} as const;
}

function recordContent(
  utterance: Utterance,
  content: EventContent,
  cues: MentionCues = {kind: 'completion'},
): true {
  utterance.store.recordEvent({...getOrigin(utterance), content, cues});
  return true;
}

function findLastMention(
  {store, spokenAtMs}: Utterance,
  windowMs: number,
  isEligible: (event: LogEvent) => boolean = () => true,
) {
  const {events} = store.log$.value;
  return getRecentMentions(events, spokenAtMs, windowMs).find(({event}) =>
    isEligible(event),
  );
}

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

function applyRecord(utterance: Utterance, command: CommandOfKind<'record'>) {
  const {store, pending, spokenAtMs} = utterance;
  const content = applyPendingAmount(command, pending, spokenAtMs);
  if (hasAmountField(content)) {
    pending.dose = undefined;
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

/** "It's in" and "one milligram is in" complete the order that was spoken last. */
function completeLastOrder(utterance: Utterance, dose?: SpokenDose): boolean {
  const event = findLastMention(utterance, REFERENCE_WINDOW_MS)?.event;
  const mention = event && getActiveMentions(event).at(-1);
  if (!mention || !isUnconfirmedOrder(event)) {
    return false;
  }
  const {content, isSaltUnspecified} = mention;
  if (dose && !canTakeDose(content, dose)) {
    return false;
  }
  // Without a dose, the completion must not turn a read-back's dose into the charted one.
  const completed = dose
    ? applyAmount(content, dose.value, dose.unit)
    : removeAmount(content);
  const cues = {kind: 'completion', isSaltUnspecified} as const;
  return completed !== null && recordContent(utterance, completed, cues);
}

function removeAmount(content: EventContent): EventContent {
  if (content.type === 'drug' || content.type === 'fluid') {
    return {...content, dose: null, unit: null};
  }
  return content.type === 'shock' ? {...content, energyJ: null} : content;
}

function applyDose(utterance: Utterance, command: CommandOfKind<'dose'>) {
  const {dose, isCorrection, mentionKind} = command;
  const {pending, spokenAtMs} = utterance;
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
  const isReplaced = replaceDose(utterance, dose, isCorrection);
  const isCompleted =
    mentionKind === 'completion' && completeLastOrder(utterance, dose);
  // A read-back of the last dose is not the dose of the next drug.
  const isReadBack = last && getAmount(last.event)?.value === dose.value;
  if (!isReplaced && !isCompleted && !isReadBack) {
    pending.dose = {dose, spokenAtMs};
  }
  return isReplaced || isCompleted;
}

function cancelOrder(
  utterance: Utterance,
  {content, cues}: CommandOfKind<'cancelOrder'>,
): boolean {
  const {store, spokenAtMs} = utterance;
  if (content.type === 'drug') {
    // "Stop the epi drip" ends an infusion that did run.
    return (
      !content.isInfusion &&
      store.cancelOrder(content.catalogId, spokenAtMs, cues) !== null
    );
  }
  const shock = findLastMention(
    utterance,
    REFERENCE_WINDOW_MS,
    event => event.type === 'shock',
  )?.event;
  // After "shocking", the shock was probably delivered.
  const isOnlyOrdered =
    shock &&
    isUnconfirmedOrder(shock) &&
    getActiveMentions(shock).at(-1)?.kind === 'order';
  if (isOnlyOrdered) {
    store.undoEvent(shock.id);
  }
  return isOnlyOrdered === true;
}

function scratchMention(utterance: Utterance, content?: EventContent): boolean {
  const {store, spokenAtMs} = utterance;
  const isOtherObject =
    content &&
    findLastMention(utterance, REFERENCE_WINDOW_MS)?.event.label !==
      content.label;
  return !isOtherObject && store.retractLastSpokenMention(spokenAtMs) !== null;
}

function applyTimer(utterance: Utterance, command: CommandOfKind<'timer'>) {
  const {store} = utterance;
  const label = command.label?.toLowerCase();
  const runningTimer = findLast(
    store.log$.value.procedureTimers,
    timer => !timer.pausedAt && (!label || timer.label.toLowerCase() === label),
  );
  if (command.action === 'stop' && runningTimer) {
    return (
      store.stopProcedureTimer(runningTimer.id, getOrigin(utterance)) !== null
    );
  }
  if (command.action === 'start' && !runningTimer && command.label) {
    store.startProcedureTimer(command.label, getOrigin(utterance));
    return true;
  }
  return false;
}

/** Applies one command to the code. Returns true if the log changed. */
export function applyVoiceCommand(
  utterance: Utterance,
  command: VoiceCommand,
): boolean {
  const {store, pending, spokenAtMs} = utterance;
  switch (command.kind) {
    case 'record':
      return applyRecord(utterance, command);
    case 'dose':
      return applyDose(utterance, command);
    case 'complete':
      return completeLastOrder(utterance);
    case 'cancelOrder':
      return cancelOrder(utterance, command);
    case 'scratch':
      return scratchMention(utterance, command.content);
    case 'timer':
      return applyTimer(utterance, command);
    case 'lostPulse':
      return (
        store.log$.value.state.roscEvent !== null &&
        recordContent(utterance, createCompressionsContent('start'))
      );
    case 'charge':
      pending.charge = {energyJ: command.energyJ, spokenAtMs};
      return false;
    case 'keepNote':
      return false;
  }
}
