import {getLogRows} from '@modules/codes/helpers/logRows';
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

/** Flattens the rows, so that the notes of an expanded run are virtualized too. */
export function getListItems(
  events: readonly LogEvent[],
  expandedRunIds: readonly string[],
): ListItem[] {
  return getLogRows(events).flatMap<ListItem>(({id, event, earlierNotes}) => {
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
