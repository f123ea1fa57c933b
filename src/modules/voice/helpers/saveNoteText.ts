import {createNoteContent} from '@modules/codes/helpers/createContent';
import type {CodeLogStore} from '@modules/codes/observables/createCodeLogStore';
import type {LogEvent, Result} from '@modules/codes/types';
import type {RecordCommand} from '../types';
import {parseTranscript} from './parseTranscript';

type NoteInput = {
  text: string;
  /** Omitted for a new note. */
  noteId?: string;
  /** Defaults to an existing note's time, or to the current time. */
  occurredAtMs?: number;
  /** For a new note. `backchart` checks `occurredAtMs` against the code's bounds. */
  source?: 'tap' | 'backchart';
};

export type SavedNote = {
  /** The note, or the events that replaced it. `undoEvent` on one of those restores the note. */
  events: LogEvent[];
  isConverted: boolean;
};

/** The events that saving `text` as a note would log. */
export function findNoteMatches(text: string): RecordCommand[] {
  return parseTranscript(text, {isTyped: true}).commands.filter(
    command => command.kind === 'record',
  );
}

function writeNote(
  store: CodeLogStore,
  {text, noteId, occurredAtMs, source = 'tap'}: NoteInput,
): Result<LogEvent> {
  const content = createNoteContent(text);
  if (noteId !== undefined) {
    return store.editEvent(noteId, {content, occurredAtMs});
  }
  const result =
    source === 'backchart' && occurredAtMs !== undefined
      ? store.backChartEvent(content, occurredAtMs)
      : {value: store.recordEvent({content, source, occurredAtMs})};
  return 'error' in result ? result : {value: result.value.event};
}

/**
 * Saves a new or edited note. If its text affirms clinical events, they
 * replace it at its time. The note is written first, so no text can be lost.
 */
export function saveNoteText(
  store: CodeLogStore,
  input: NoteInput,
): Result<SavedNote> {
  const note = writeNote(store, input);
  if ('error' in note) {
    return note;
  }
  const matches = findNoteMatches(input.text);
  const isConverted = matches.length > 0;
  const events = isConverted
    ? store.convertNote(note.value.id, input.text, matches)
    : [note.value];
  return {value: {events, isConverted}};
}
