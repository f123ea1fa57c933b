import {getDrug} from '@modules/catalog/helpers/drugs';
import type {EventContent} from '@modules/codes/eventContent';
import {
  applyAmount,
  getAmount,
  isDifferentAmount,
} from '@modules/codes/helpers/amounts';
import type {RecordCommand, VoiceCommand} from '../../types';
import {MAX_DISTANCE} from '../termQueries';

/** A command, and whether its name was generic ("line", "calcium", "gas"). */
export type Entry = {command: VoiceCommand; isGeneric: boolean};
type RecordEntry = Entry & {command: RecordCommand};

const ARREST_RHYTHMS = new Set(['vf', 'vt', 'asystole']);

function isRecordEntry(entry: Entry): entry is RecordEntry {
  return entry.command.kind === 'record';
}

function isSameGroup(first: EventContent, second: EventContent): boolean {
  if (first.type !== 'drug' || second.type !== 'drug') {
    return first.type === second.type;
  }
  const group = getDrug(first.catalogId).mergeGroup;
  return group !== undefined && group === getDrug(second.catalogId).mergeGroup;
}

/** True if `later` says again what `earlier` said. */
function isRepeat(earlier: RecordEntry, later: RecordEntry): boolean {
  const first = earlier.command.content;
  const second = later.command.content;
  if (first.type === 'compressions' && second.type === 'compressions') {
    return first.action === second.action;
  }
  if (
    first.type === 'drug' &&
    second.type === 'drug' &&
    first.isInfusion !== second.isInfusion
  ) {
    return false;
  }
  return (
    first.label === second.label ||
    (first.type === 'shock' && second.type === 'shock') ||
    ((earlier.isGeneric || later.isGeneric) && isSameGroup(first, second))
  );
}

/** The fields of `overrides` that were spoken, over those of `base`. */
function mergeContent(
  base: EventContent,
  overrides: EventContent,
): EventContent {
  const spoken = Object.entries(overrides).filter(
    ([, value]) => value !== null && value !== false,
  );
  return {...base, ...Object.fromEntries(spoken)};
}

function mergeRepeat(earlier: RecordEntry, later: RecordEntry): RecordEntry {
  const first = earlier.command;
  const second = later.command;
  const isFirstPreferred =
    (later.isGeneric && !earlier.isGeneric) ||
    (first.content.type === 'shock' && first.content.isSynchronized) ||
    (first.content.type === 'compressions' && first.content.isPulseCheck) ||
    // A read-back does not overrule the dose of an order or a completion.
    (second.cues.kind === 'readBack' &&
      !second.corrects &&
      isDifferentAmount(getAmount(first.content), getAmount(second.content)));
  const content = isFirstPreferred
    ? mergeContent(second.content, first.content)
    : mergeContent(first.content, second.content);
  const isGeneric = earlier.isGeneric && later.isGeneric;
  const kind =
    second.cues.kind === 'completion' ? 'completion' : first.cues.kind;
  const {isSaltUnspecified, ...cues} = {...first.cues, ...second.cues, kind};
  return {
    isGeneric,
    command: {
      ...first,
      content,
      cues:
        isGeneric && isSaltUnspecified ? {...cues, isSaltUnspecified} : cues,
    },
  };
}

/** "Two grams calcium chloride, correction, gluconate" keeps the dose; another drug does not. */
function replaceName(earlier: RecordEntry, later: RecordEntry): RecordEntry {
  const {content, cues} = later.command;
  const amount = getAmount(earlier.command.content);
  const isKept =
    amount &&
    !getAmount(content) &&
    isSameGroup(earlier.command.content, content);
  const kind = cues.kind === 'readBack' ? earlier.command.cues.kind : cues.kind;
  return {
    ...later,
    command: {
      kind: 'record',
      content:
        (isKept && applyAmount(content, amount.value, amount.unit)) || content,
      cues: {...cues, kind},
    },
  };
}

function isReplacement(
  {command: earlier}: RecordEntry,
  {command: later}: RecordEntry,
) {
  // "Epi is in, actually give amio" adds an order.
  const isAddition =
    earlier.cues.kind === 'completion' && later.cues.kind === 'order';
  // In "sinus on the monitor, no pulse, PEA", the first name describes the tracing.
  const isPea =
    earlier.content.type === 'rhythm' &&
    !ARREST_RHYTHMS.has(earlier.content.rhythm) &&
    later.content.type === 'rhythm' &&
    later.content.rhythm === 'pea';
  return isPea || (later.corrects === 'name' && !isAddition);
}

/** Appends a record, unless it repeats or replaces one of the same utterance. */
export function addRecord(entries: Entry[], entry: RecordEntry): void {
  const {content} = entry.command;
  const sameType = entries
    .slice(-MAX_DISTANCE)
    .filter(isRecordEntry)
    .filter(other => other.command.content.type === content.type);
  const latest = sameType.at(-1);
  // A state repeats only its latest value: "pause, resume, pause" has three.
  const isState = content.type === 'compressions' || content.type === 'rhythm';
  const repeated = (isState ? sameType.slice(-1) : sameType).find(other =>
    isRepeat(other, entry),
  );
  if (repeated) {
    entries[entries.lastIndexOf(repeated)] = mergeRepeat(repeated, entry);
  } else if (latest && isReplacement(latest, entry)) {
    entries[entries.lastIndexOf(latest)] = replaceName(latest, entry);
  } else {
    entries.push(entry);
  }
}

/** "Give epi, no, hold the epi" orders nothing. */
export function removeCancelled(entries: Entry[], content: EventContent): void {
  const cancelled = entries
    .slice(-MAX_DISTANCE)
    .filter(isRecordEntry)
    .find(
      ({command}) =>
        command.cues.kind !== 'completion' &&
        !command.cues.isInProgress &&
        command.content.label === content.label,
    );
  if (cancelled) {
    entries.splice(entries.lastIndexOf(cancelled), 1);
  }
}
