import {createTimestamp} from '@helpers/timestamp';
import type {EventContent} from '../eventContent';
import {getDefaultAmount} from '../helpers/createMention';
import {findClockSegment, getStateAt} from '../helpers/eventHistory';
import {isSeparable} from '../helpers/eventPredicates';
import {
  applyConfirmation,
  applyEdit,
  createEvent,
  replaceMentions,
} from '../helpers/eventUpdates';
import {splitMentions} from '../helpers/splitMentions';
import {getEventBounds, validateTime} from '../helpers/timeBounds';
import type {LogEvent, Result} from '../types';
import type {LogContext, LogWriter} from './createLogWriter';

export function createCorrectionCommands(
  {clock, settingsStore}: LogContext,
  writer: LogWriter,
) {
  return {
    /**
     * Sets `editedAt`, keeps the earlier values in `revisions`, and confirms the
     * event. A changed time fails outside `getEventBounds`.
     */
    editEvent(
      eventId: string,
      changes: {content?: EventContent; occurredAtMs?: number},
    ): Result<LogEvent> {
      const event = writer.getEvent(eventId);
      const nowMs = clock.getNowMs();
      const {content, occurredAtMs = event.occurredAt.epochMs} = changes;
      const isMoved = occurredAtMs !== event.occurredAt.epochMs;
      const time = isMoved
        ? validateTime(occurredAtMs, getEventBounds(writer.getCode(), nowMs))
        : {value: event.occurredAt};
      if ('error' in time) {
        return time;
      }
      const editedEvent = applyEdit(
        event,
        {content, occurredAt: time.value},
        createTimestamp(nowMs),
      );
      const clockSegment = isMoved
        ? findClockSegment(writer.getHistory().events, time.value.epochMs)
        : event.clockSegment;
      return {value: writer.saveEvent({...editedEvent, clockSegment}, event)};
    },

    /** Clears the event's review reasons. A confirmed order counts as given. */
    confirmEvent(eventId: string) {
      const event = writer.getEvent(eventId);
      writer.saveEvent(applyConfirmation(event), event);
    },

    /** "Separate dose". Returns the new event, or null unless `isSeparable`. */
    separateMention(eventId: string, mentionId: string): LogEvent | null {
      const event = writer.getEvent(eventId);
      const mention = event.mentions.find(({id}) => id === mentionId);
      if (!mention || !isSeparable(event, mention)) {
        return null;
      }
      const {corrections, others} = splitMentions(event.mentions, mentionId);
      const {clockSegment} = event;
      const defaultAmount = getDefaultAmount(
        mention,
        getStateAt(writer.getHistory(), {...mention, clockSegment}),
        settingsStore.settings$.value,
      );
      const separateEvent = createEvent(mention, {
        ...writer.getNextPosition(clockSegment),
        mentions: [{...mention, defaultAmount}, ...corrections],
      });
      return writer.batchChanges(() => {
        writer.saveEvent(separateEvent, null);
        writer.saveEvent(replaceMentions(event, others), event);
        return writer.getEvent(separateEvent.id);
      });
    },
  };
}
