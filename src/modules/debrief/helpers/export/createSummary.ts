import {formatCount, formatMessage} from '@helpers/formatMessage';
import {formatClockTime, formatIsoDate} from '@helpers/formatTimestamp';
import {createTimestamp} from '@helpers/timestamp';
import {messages} from '@locales/messages';
import {
  isUnreviewedVoiceNote,
  isVoided,
  needsReview,
} from '@modules/codes/helpers/eventPredicates';
import type {CodeLog} from '@modules/codes/types';
import type {CodeSummary, Measures, SummaryField, TotalLine} from '../../types';
import {createDebrief} from '../createDebrief';
import {describeResult} from '../describeMeasures';
import {createSummaryRow, formatDateTime} from './createSummaryRow';
import {getSummaryDetails} from './getSummaryDetails';

const text = messages.debrief.summary;

type SummaryOptions = {
  nowMs: number;
  /** Includes the voice notes that nobody has edited or kept. */
  includesVoiceNotes: boolean;
};

/** The voice notes that `includesVoiceNotes` applies to. A discarded one is never exported. */
export function countUnreviewedVoiceNotes({events}: CodeLog): number {
  return events.filter(
    event => isUnreviewedVoiceNote(event) && !isVoided(event),
  ).length;
}

function getMeasureFields(measures: Measures): SummaryField[] {
  const estimates = [measures.compressionFraction, measures.longestPauseMs];
  return Object.values(measures).map(measure => ({
    label: estimates.includes(measure)
      ? formatMessage(text.estimated, {title: measure.title})
      : measure.title,
    value: describeResult(measure),
  }));
}

/** Unconfirmed orders follow everything that was given, on lines of their own. */
function getTotalFields(totals: readonly TotalLine[]): SummaryField[] {
  const given = totals.flatMap(({label, given: value}) =>
    value === null ? [] : [{label, value}],
  );
  const unconfirmed = totals.flatMap(({label, unconfirmed: value}) =>
    value === null
      ? []
      : [{label: formatMessage(text.unconfirmedTotal, {label}), value}],
  );
  return given.length > 0
    ? [...given, ...unconfirmed]
    : [text.noTotals, ...unconfirmed];
}

function getNotices(log: CodeLog, options: SummaryOptions): string[] {
  const flaggedCount = log.events.filter(needsReview).length;
  const noteCount = countUnreviewedVoiceNotes(log);
  const noteMessages = options.includesVoiceNotes
    ? text.includedNotes
    : text.omittedNotes;
  return [
    ...(flaggedCount > 0 ? [formatCount(text.flagged, flaggedCount)] : []),
    ...(noteCount > 0 ? [formatCount(noteMessages, noteCount)] : []),
    formatMessage(text.exported, {
      time: formatDateTime(createTimestamp(options.nowMs)),
    }),
  ];
}

export function createSummary(
  log: CodeLog,
  options: SummaryOptions,
): CodeSummary {
  const {code, events} = log;
  const {timeline, measures, totals} = createDebrief(log, options.nowMs);
  const date = formatIsoDate(code.startedAt);
  const time = formatClockTime(code.startedAt);
  return {
    startLabel: `${date} ${time}`,
    fileName: `code-${date}-${time.replace(':', '')}`,
    details: getSummaryDetails(log, options.nowMs),
    measures: getMeasureFields(measures),
    totals: getTotalFields(totals),
    timeline,
    rows: events
      .filter(
        event =>
          !isUnreviewedVoiceNote(event) ||
          (options.includesVoiceNotes && !isVoided(event)),
      )
      .map(event => createSummaryRow(code, event)),
    notices: getNotices(log, options),
  };
}
