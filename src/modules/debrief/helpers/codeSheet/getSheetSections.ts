import {messages} from '@locales/messages';
import type {CodeSummary, SummaryField, SummaryRow} from '../../types';
import {formatElapsed, startsNewDate} from '../export/summaryFormatting';
import type {RowStyle, SheetRow, SheetSection, SheetTable} from './types';

const {columns, noEvents, sections, signers} = messages.debrief.summary;

const FIELD_COLUMNS = [
  {title: '', width: 284},
  {title: '', width: 420},
];
const DETAIL_COLUMNS = [96, 256, 96, 256].map(width => ({title: '', width}));
const EVENT_COLUMNS = [
  {title: columns.time, width: 80},
  {title: columns.elapsed, width: 72},
  {title: columns.event, width: 276},
  {title: columns.source, width: 88},
  {title: columns.remarks, width: 188},
];

function createFieldTable(
  title: string,
  fields: readonly SummaryField[],
): SheetTable {
  return {
    kind: 'table',
    title,
    columns: FIELD_COLUMNS,
    rows: fields.map(({label, value}) => ({
      style: 'plain',
      cells: [label, value],
    })),
  };
}

/** Two details to a row. */
function createDetailTable(details: readonly SummaryField[]): SheetTable {
  const cells = details.flatMap(({label, value}) => [label, value]);
  const cellCount = DETAIL_COLUMNS.length;
  return {
    kind: 'table',
    title: sections.details,
    columns: DETAIL_COLUMNS,
    rows: Array.from(
      {length: Math.ceil(cells.length / cellCount)},
      (_, index) => ({
        style: 'plain',
        cells: cells.slice(index * cellCount, (index + 1) * cellCount),
      }),
    ),
  };
}

export function getRowStyle({type, isVoided}: SummaryRow): RowStyle {
  if (isVoided) {
    return 'voided';
  }
  return type === 'drug' || type === 'shock' || type === 'rosc'
    ? 'emphasized'
    : 'plain';
}

function createEventTable(summaryRows: readonly SummaryRow[]): SheetTable {
  const rows: SheetRow[] = [];
  summaryRows.forEach((row, index) => {
    if (index > 0 && startsNewDate(summaryRows, index)) {
      rows.push({style: 'date', cells: ['', '', row.date]});
    }
    const remarks = [...row.marks, ...row.remarks].join('\n');
    rows.push({
      style: getRowStyle(row),
      cells: [
        row.time,
        formatElapsed(row),
        row.description,
        row.source,
        remarks,
      ],
    });
  });
  return {
    kind: 'table',
    title: sections.events,
    columns: EVENT_COLUMNS,
    rows:
      rows.length > 0 ? rows : [{style: 'plain', cells: ['', '', noEvents]}],
  };
}

/** The code sheet's content, in printing order. */
export function getSheetSections(summary: CodeSummary): SheetSection[] {
  return [
    createDetailTable(summary.details),
    {kind: 'timeline', title: sections.timeline, timeline: summary.timeline},
    createFieldTable(sections.measures, summary.measures),
    createFieldTable(sections.totals, summary.totals),
    createEventTable(summary.rows),
    {
      kind: 'signatures',
      title: sections.signatures,
      roles: signers,
      notices: summary.notices,
    },
  ];
}
