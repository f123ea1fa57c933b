import type {EventContent} from '@modules/codes/eventContent';
import {createCompressionsContent} from '@modules/codes/helpers/createContent';
import {findLast} from '@modules/codes/helpers/findLast';
import {REFERENCE_WINDOW_MS} from '../helpers/followUps';
import type {CommandOfKind, VoiceCommand} from '../types';
import {applyDose, applyRecord} from './applyDoseCommands';
import {cancelOrder, confirmOrder} from './applyOrderCommands';
import {
  findLastMention,
  getOrigin,
  recordContent,
  type Utterance,
} from './utterance';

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
      return confirmOrder(utterance, command.content);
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
      pending.charge =
        command.energyJ === null
          ? undefined
          : {energyJ: command.energyJ, spokenAtMs};
      return false;
    case 'keepNote':
      return false;
  }
}
