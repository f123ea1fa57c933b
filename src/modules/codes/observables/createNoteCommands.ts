import {createTimestamp} from '@helpers/timestamp';
import type {EventContent, MentionCues} from '../eventContent';
import {createNoteContent} from '../helpers/createContent';
import {
  applyConfirmation,
  applyEdit,
  createEvent,
} from '../helpers/eventUpdates';
import {eventFieldsSchema, type LogEvent} from '../types';
import type {LogContext, LogWriter} from './createLogWriter';
import type {Recorder} from './createRecorder';

type NoteMatch = {content: EventContent; cues?: MentionCues};

/** A person who types "epi" is charting it, so only an explicit order stays unconfirmed. */
function getTypedCues({cues}: NoteMatch): MentionCues {
  return {...cues, kind: cues?.kind === 'order' ? 'order' : 'completion'};
}

export function createNoteCommands(
  {clock}: LogContext,
  writer: LogWriter,
  recorder: Recorder,
) {
  function getNote(noteId: string): LogEvent {
    const event = writer.getEvent(noteId);
    if (event.type !== 'note') {
      throw new Error(`noteId "${noteId}" is a ${event.type} event`);
    }
    return event;
  }

  return {
    /** Marks a voice note "Keep": it leaves the review list and enters the exports. */
    keepNote(noteId: string) {
      const note = getNote(noteId);
      writer.saveEvent({...applyConfirmation(note), isKept: true}, note);
    },

    /** Removes the note and its text from storage. This cannot be undone. */
    deleteNote(noteId: string) {
      writer.eraseEvent(getNote(noteId));
    },

    /**
     * Replaces the note with one event per match, at the note's time and with
     * `text` as their `detail`. Never merges. `undoEvent` on any of the
     * returned events brings the note back.
     */
    convertNote(
      noteId: string,
      text: string,
      matches: readonly NoteMatch[],
    ): LogEvent[] {
      const note = getNote(noteId);
      const {codeId, sequence, clockSegment} = note;
      const content = createNoteContent(text);
      const editedNote = applyEdit(
        note,
        {content},
        createTimestamp(clock.getNowMs()),
      );
      const convertedNote = {
        ...eventFieldsSchema.parse(editedNote),
        ...content,
      };
      return writer.batchChanges(() =>
        matches.map((match, index) => {
          const mention = recorder.buildMention(
            {
              content: match.content,
              cues: getTypedCues(match),
              source: 'noteConversion',
            },
            note,
          );
          // The first event takes the note's record, so one write replaces it.
          const replacesNote = index === 0;
          const position = replacesNote
            ? {codeId, sequence, clockSegment}
            : writer.getNextPosition(clockSegment);
          return writer.saveEvent(
            createEvent(mention, {...position, detail: text, convertedNote}),
            replacesNote ? note : null,
          );
        }),
      );
    },
  };
}
