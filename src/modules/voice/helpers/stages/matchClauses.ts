import type {RecordCommand, VoiceCommand} from '../../types';
import {hasTag} from '../clauseQueries';
import type {ClassifiedClause} from '../lexicon/types';
import {
  addRecord,
  removeCancelled,
  type Entry,
} from '../matching/combineRecords';
import {matchClause} from '../matching/matchClause';
import {hasDoseUnit, isDrug} from '../termQueries';

/** A drug or a dose that no command carries must stay in the log as a note. */
function isClinicalRemainder(clause: ClassifiedClause): boolean {
  const hasDose = clause.terms.some(term => hasDoseUnit(term.quantity));
  return (
    clause.head?.concept?.type !== 'flush' &&
    (isDrug(clause.head) || hasDose) &&
    !hasTag(clause, 'question')
  );
}

/** A charge energy applies to a later shock of the same utterance. */
function applyCharge(
  command: RecordCommand,
  energyJ: number | null,
): RecordCommand {
  const {content} = command;
  return content.type === 'shock' && content.energyJ === null
    ? {...command, content: {...content, energyJ}}
    : command;
}

/** Matches each clause, and combines the commands of one utterance. */
export function matchClauses(
  clauses: readonly ClassifiedClause[],
  isTyped: boolean,
): VoiceCommand[] {
  const entries: Entry[] = [];
  let chargeJ: number | null = null;
  let hasRemainder = false;
  for (const clause of clauses) {
    const commands = matchClause(clause, isTyped);
    const isGeneric = clause.head?.concept?.isGeneric === true;
    hasRemainder ||= commands.length === 0 && isClinicalRemainder(clause);
    for (const command of commands) {
      if (command.kind === 'record') {
        addRecord(entries, {command: applyCharge(command, chargeJ), isGeneric});
        continue;
      }
      if (command.kind === 'charge') {
        chargeJ = command.energyJ;
      } else if (command.kind === 'cancelOrder') {
        removeCancelled(entries, command.content);
      }
      entries.push({command, isGeneric});
    }
  }
  const commands = entries.map(entry => entry.command);
  return hasRemainder && commands.length > 0
    ? [...commands, {kind: 'keepNote'}]
    : commands;
}
