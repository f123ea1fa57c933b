import {messages} from '@locales/messages';
import type {CodeSummary, SummaryRow} from '../../types';
import {formatElapsed, formatField, startsNewDate} from './summaryFormatting';

const text = messages.debrief.summary;

/** Text cannot be struck through, so a voided event's mark comes before it. */
function formatRow(row: SummaryRow): string[] {
  const marks = row.marks.map(mark => `[${mark}]`);
  const parts = row.isVoided
    ? [...marks, row.description]
    : [row.description, ...marks];
  return [
    [row.time, `(${formatElapsed(row)})`, ...parts].join(' '),
    ...row.remarks.map(remark => `    ${remark}`),
  ];
}

/** Our own wording is ASCII. Typed text is unchanged, so a line can contain line breaks. */
export function getTextLines(summary: CodeSummary): string[] {
  const {details, totals, rows, notices} = summary;
  return [
    text.title.toUpperCase(),
    ...details.map(formatField),
    '',
    text.sections.totals.toUpperCase(),
    ...totals.map(formatField),
    '',
    text.sections.events.toUpperCase(),
    ...(rows.length === 0 ? [text.noEvents] : []),
    ...rows.flatMap((row, index) => [
      ...(startsNewDate(rows, index) ? [row.date] : []),
      ...formatRow(row),
    ]),
    '',
    ...notices,
  ];
}

export function formatTextSummary(summary: CodeSummary): string {
  return getTextLines(summary).join('\n');
}
