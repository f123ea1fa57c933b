import {getLogRows, type LogRow} from '@modules/codes/helpers/logRows';
import type {LogEvent} from '@modules/codes/types';
import {isLeftOut} from '../describeEntry';

export type NoteRunItem = {
  id: string;
  runId: string;
  earlierCount: number;
  isExpanded: boolean;
  isLeftOut: boolean;
};
/** An event is its own item, so an unchanged one keeps its identity. */
export type ListItem = LogEvent | NoteRunItem;

/** Discarded room talk takes one row per run, as it did before the review. */
function collapseLeftOutNotes(rows: readonly LogRow[]): LogRow[] {
  const collapsedRows: LogRow[] = [];
  for (const row of rows) {
    const run = collapsedRows.at(-1);
    if (run && isLeftOut(run.event) && isLeftOut(row.event)) {
      run.earlierNotes.push(run.event);
      run.event = row.event;
    } else {
      collapsedRows.push(row);
    }
  }
  return collapsedRows;
}

/** Flattens the rows, so that the notes of an expanded run are virtualized too. */
export function getListItems(
  events: readonly LogEvent[],
  expandedRunIds: readonly string[],
): ListItem[] {
  const rows = collapseLeftOutNotes(getLogRows(events));
  return rows.flatMap<ListItem>(({id, event, earlierNotes}) => {
    if (earlierNotes.length === 0) {
      return event;
    }
    const isExpanded = expandedRunIds.includes(id);
    const runItem = {
      id: `run:${id}`,
      runId: id,
      earlierCount: earlierNotes.length,
      isExpanded,
      isLeftOut: isLeftOut(event),
    };
    return [runItem, ...(isExpanded ? earlierNotes : []), event];
  });
}
