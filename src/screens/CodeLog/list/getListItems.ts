import {isVoided} from '@modules/codes/helpers/eventPredicates';
import {getLogRows} from '@modules/codes/helpers/logRows';
import type {LogEvent} from '@modules/codes/types';

export type NoteRunItem = {
  key: string;
  runId: string;
  earlierCount: number;
  isExpanded: boolean;
  isLeftOut: boolean;
};
export type ListItem = {key: string; event: LogEvent} | NoteRunItem;

/** Flattens the rows, so that the notes of an expanded run are virtualized too. */
export function getListItems(
  events: readonly LogEvent[],
  expandedRunIds: readonly string[],
): ListItem[] {
  return getLogRows(events).flatMap<ListItem>(({id, event, earlierNotes}) => {
    const isExpanded = expandedRunIds.includes(id);
    const eventItems = [...(isExpanded ? earlierNotes : []), event].map(
      shownEvent => ({key: shownEvent.id, event: shownEvent}),
    );
    if (earlierNotes.length === 0) {
      return eventItems;
    }
    const runItem = {
      key: `run:${id}`,
      runId: id,
      earlierCount: earlierNotes.length,
      isExpanded,
      isLeftOut: isVoided(event),
    };
    return [runItem, ...eventItems];
  });
}
