import {formatDuration} from '@helpers/formatDuration';
import {messages} from '@locales/messages';
import {getOutcomeLabel} from '@modules/codes/helpers/describeEvent';
import type {CodeLog} from '@modules/codes/types';
import type {SummaryField} from '../../types';
import {findInitialRhythm, getDurationMs, getLiveEvents} from '../codeEvents';
import {formatDateTime} from './createSummaryRow';

const text = messages.debrief.summary.details;

function describeAnswer(answer: boolean | null): string | null {
  if (answer === null) {
    return null;
  }
  return answer ? text.yes : text.no;
}

/** An optional detail that nobody entered is left out. */
export function getSummaryDetails(log: CodeLog, nowMs: number): SummaryField[] {
  const {startedAt, endedAt, outcome, details} = log.code;
  const initialRhythm = findInitialRhythm(getLiveEvents(log));
  const entries: [label: string, value: string | null][] = [
    [text.started, formatDateTime(startedAt)],
    [text.ended, endedAt && formatDateTime(endedAt)],
    [text.duration, formatDuration(getDurationMs(log.code, nowMs))],
    [text.outcome, outcome ? getOutcomeLabel(outcome) : text.inProgress],
    [
      text.timeOfDeath,
      details.timeOfDeath && formatDateTime(details.timeOfDeath),
    ],
    [text.initialRhythm, initialRhythm?.label ?? text.notLogged],
    [text.location, details.location],
    [text.witnessed, describeAnswer(details.isWitnessed)],
    [text.monitored, describeAnswer(details.isMonitored)],
    [text.recorder, details.recorder],
  ];
  return entries.flatMap(([label, value]) => (value ? [{label, value}] : []));
}
