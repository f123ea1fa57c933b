import {formatMessage} from '@helpers/formatMessage';
import {
  formatClockTimeWithSeconds,
  formatIsoDate,
} from '@helpers/formatTimestamp';
import type {Timestamp} from '@helpers/timestamp';
import {messages} from '@locales/messages';
import type {EventContent} from '@modules/codes/eventContent';
import {getAmount} from '@modules/codes/helpers/amounts';
import {
  describeEvent,
  getSourceLabel,
} from '@modules/codes/helpers/describeEvent';
import {
  isLateEntry,
  isUnconfirmedOrder,
  isVoided,
} from '@modules/codes/helpers/eventPredicates';
import {getEventMarks} from '@modules/codes/helpers/getEventMarks';
import type {Code, LogEvent, Revision} from '@modules/codes/types';
import type {SummaryRow} from '../../types';
import {getOffsetMs} from '../codeEvents';

const {remarks, types} = messages.debrief.summary;

const ASCII_SEPARATOR = ' - ';

export function formatDateTime(timestamp: Timestamp): string {
  return `${formatIsoDate(timestamp)} ${formatClockTimeWithSeconds(timestamp)}`;
}

/** The time, with its date if that is not `date`. */
function formatTimeOnDate(timestamp: Timestamp, date: string): string {
  return formatDateTime(timestamp).replace(`${date} `, '');
}

/**
 * Typed text follows its type's name, so that a reader cannot take it for a
 * charted dose, nor a spreadsheet for a number, a date or a formula.
 */
function describeContent(content: EventContent): string {
  const description = describeEvent(content, ASCII_SEPARATOR);
  const isTyped =
    content.type === 'note' ||
    (content.type === 'procedure' && content.catalogId === null);
  return isTyped ? `${types[content.type]}: ${description}` : description;
}

/** A note's earlier text is withheld: it can be room talk, or a name that the edit removed. */
function describeRevision(revision: Revision, date: string): string {
  const {content, editedAt, occurredAt} = revision;
  const time = formatTimeOnDate(editedAt, date);
  const earlierValues = [
    revision.hasChangedContent &&
      content.type !== 'note' &&
      describeContent(content),
    revision.hasChangedTime &&
      formatMessage(remarks.earlierTime, {
        time: formatTimeOnDate(occurredAt, date),
      }),
  ].filter(Boolean);
  return earlierValues.length > 0
    ? formatMessage(remarks.editedFrom, {time, values: earlierValues.join(' ')})
    : formatMessage(remarks.edited, {time});
}

function getRemarks(event: LogEvent, date: string): string[] {
  const {detail, mentions, revisions, voidedAt} = event;
  const describeTime = (template: string, timestamp?: Timestamp | null) =>
    timestamp &&
    formatMessage(template, {time: formatTimeOnDate(timestamp, date)});
  return [
    detail !== null && formatMessage(remarks.fromNote, {text: detail}),
    isLateEntry(event) && describeTime(remarks.added, mentions[0]?.recordedAt),
    ...revisions.map(revision => describeRevision(revision, date)),
    describeTime(remarks.voided, voidedAt),
  ].filter(remark => typeof remark === 'string');
}

function isGiven(event: LogEvent): boolean {
  const isInfusion = event.type === 'drug' && event.isInfusion;
  return !isInfusion && !isVoided(event) && !isUnconfirmedOrder(event);
}

export function createSummaryRow(code: Code, event: LogEvent): SummaryRow {
  const date = formatIsoDate(event.occurredAt);
  return {
    type: event.type,
    date,
    time: formatClockTimeWithSeconds(event.occurredAt),
    offsetMs: getOffsetMs(code, event),
    description: describeContent(event),
    amountGiven: isGiven(event) ? getAmount(event) : null,
    source: getSourceLabel(event.source),
    // In a chart, "Heard 3 times" could be read as three doses.
    marks: getEventMarks(event)
      .filter(mark => mark.kind !== 'mentionCount')
      .map(mark => mark.text),
    remarks: getRemarks(event, date),
    isVoided: isVoided(event),
  };
}
