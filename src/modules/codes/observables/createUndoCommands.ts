import {createTimestamp} from '@helpers/timestamp';
import {getActiveMentions, isVoided} from '../helpers/eventPredicates';
import {replaceMentions} from '../helpers/eventUpdates';
import type {LogEvent, Mention} from '../types';
import type {LogContext, LogWriter} from './createLogWriter';

export type UndoCommands = ReturnType<typeof createUndoCommands>;

export function createUndoCommands({clock}: LogContext, writer: LogWriter) {
  /** An implied start that somebody then announced stands on its own, and is left out. */
  function findImpliedEvents(mentions: readonly Mention[]): LogEvent[] {
    const mentionIds = new Set(mentions.map(({id}) => id));
    return writer
      .getHistory()
      .events.filter(
        event =>
          event.impliedByMentionId !== null &&
          mentionIds.has(event.impliedByMentionId) &&
          getActiveMentions(event).length === 1,
      );
  }

  function voidEvents(events: readonly LogEvent[]) {
    const voidedAt = createTimestamp(clock.getNowMs());
    events
      .filter(event => !isVoided(event))
      .forEach(event => writer.saveEvent({...event, voidedAt}, event));
  }

  /** The event that took the note's record is replaced last, so the text is stored throughout. */
  function restoreNote(note: NonNullable<LogEvent['convertedNote']>) {
    const convertedEvents = writer
      .getHistory()
      .events.filter(event => event.convertedNote?.id === note.id);
    convertedEvents
      .filter(event => event.sequence !== note.sequence)
      .forEach(writer.eraseEvent);
    writer.saveEvent(
      {...note, convertedNote: null},
      convertedEvents.find(event => event.sequence === note.sequence) ?? null,
    );
  }

  function undoEvent(eventId: string) {
    const event = writer.getEvent(eventId);
    const {convertedNote} = event;
    // A watch tap or an utterance that merged later must outlive the conversion.
    const isRevertible =
      convertedNote !== null &&
      writer
        .getHistory()
        .events.every(
          other =>
            other.convertedNote?.id !== convertedNote.id ||
            other.mentions.length === 1,
        );
    writer.batchChanges(() =>
      isRevertible
        ? restoreNote(convertedNote)
        : voidEvents([event, ...findImpliedEvents(event.mentions)]),
    );
  }

  return {
    /**
     * Voids the event and the compression start that it implied. For an event
     * converted from a note, it reverts the conversion and the note returns.
     */
    undoEvent,

    /** Marks this one event "Entered in error". Unlike `undoEvent`, it leaves an implied compression start. */
    voidEvent: (eventId: string) => voidEvents([writer.getEvent(eventId)]),

    /** Undoes one `RecordedEvent`: a merged mention is retracted and its event stays. */
    undoMention(mentionId: string) {
      const owner = writer.findMentionOwner(mentionId);
      if (!owner) {
        return;
      }
      const event = writer.getEvent(owner.id);
      if (getActiveMentions(event).every(({id}) => id === mentionId)) {
        undoEvent(event.id);
        return;
      }
      const mentions = event.mentions.map(mention =>
        mention.id === mentionId ? {...mention, isRetracted: true} : mention,
      );
      writer.batchChanges(() => {
        writer.saveEvent(replaceMentions(event, mentions), event);
        voidEvents(
          findImpliedEvents(mentions.filter(({id}) => id === mentionId)),
        );
      });
    },

    /** Reverses `voidEvent` or `undoEvent`, with whatever was voided together with the event. */
    restoreEvent(eventId: string) {
      const event = writer.findEvent(eventId);
      const voidedAtMs = event?.voidedAt?.epochMs;
      if (!event || voidedAtMs === undefined) {
        return;
      }
      writer.batchChanges(() =>
        [event, ...findImpliedEvents(event.mentions)]
          .filter(other => other.voidedAt?.epochMs === voidedAtMs)
          .forEach(other =>
            writer.saveEvent({...other, voidedAt: null}, other),
          ),
      );
    },
  };
}
