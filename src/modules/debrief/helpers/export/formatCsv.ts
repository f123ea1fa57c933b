import {unparse} from 'papaparse';
import {SECOND_MS} from '@helpers/timeUnits';
import {messages} from '@locales/messages';
import type {CodeSummary, SummaryRow} from '../../types';
import {formatField} from './summaryFormatting';

const {columns, sections, types} = messages.debrief.summary;

/** Without it, Excel reads the file in a legacy code page. */
const BYTE_ORDER_MARK = '\uFEFF';
/** papaparse's own pattern misses a formula that contains a line break or follows a space. */
const FORMULA_PATTERN = /^\s*[=+\-@]|^[\t\r\n]/;

export const CSV_COLUMNS = [
  'date',
  'time',
  'event',
  'marks',
  'amountGiven',
  'unit',
  'type',
  'elapsedSeconds',
  'source',
  'remarks',
] as const;
export type CsvColumn = (typeof CSV_COLUMNS)[number];
export type CsvRecord = Partial<Record<CsvColumn, string | number>>;

function createEventRecord(row: SummaryRow): CsvRecord {
  return {
    date: row.date,
    time: row.time,
    // Excel would read an offset of `01:31` as 1 h 31 min.
    elapsedSeconds: Math.trunc(row.offsetMs / SECOND_MS),
    type: types[row.type],
    event: row.description,
    amountGiven: row.amountGiven?.value,
    unit: row.amountGiven?.unit,
    marks: row.marks.join('; '),
    source: row.source,
    remarks: row.remarks.join('; '),
  };
}

/** The header, the events, then the rest of the summary in the same columns. */
export function getCsvRecords(summary: CodeSummary): CsvRecord[] {
  const createRecords = (type: string, lines: readonly string[]) =>
    lines.map(event => ({type, event}));
  return [
    columns,
    ...summary.rows.map(createEventRecord),
    ...createRecords(sections.details, summary.details.map(formatField)),
    ...createRecords(sections.totals, summary.totals.map(formatField)),
    ...createRecords(sections.measures, summary.measures.map(formatField)),
    ...createRecords(sections.notices, summary.notices),
  ];
}

export function formatCsv(summary: CodeSummary): string {
  const table = getCsvRecords(summary).map(record =>
    CSV_COLUMNS.map(column => record[column]),
  );
  return BYTE_ORDER_MARK + unparse(table, {escapeFormulae: FORMULA_PATTERN});
}
