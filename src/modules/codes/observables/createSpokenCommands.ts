import {createTimestamp} from '@helpers/timestamp';
import {SECOND_MS} from '@helpers/timeUnits';
import {getEventsSince} from '../helpers/eventHistory';
import {isCancellableOrder, isVoided} from '../helpers/eventPredicates';
import {addMention} from '../helpers/eventUpdates';
import {findLast} from '../helpers/findLast';
import {findMergeTarget, isSameDrug} from '../helpers/findMergeTarget';
import {ORDER_WINDOW_MS} from '../helpers/mergeWindows';
import {
  findDoseTarget,
  getSpokenMentions,
  type SpokenDose,
} from '../helpers/spokenMentions';
import {startsNewEvent} from '../helpers/startsNewEvent';
import type {LogEvent, Mention, RecordedEvent} from '../types';
import type {LogContext, LogWriter} from './createLogWriter';
import type {UndoCommands} from './createUndoCommands';

const SCRATCH_WINDOW_MS = 30 * SECOND_MS;
const DOSE_CORRECTION_WINDOW_MS = 10 * SECOND_MS;

/** Voice commands that act on earlier mentions. Each returns null if it found nothing to act on. */
export function createSpokenCommands(
  context: LogContext,
  writer: LogWriter,
  {undoEvent, undoMention}: UndoCommands,
) {
  /** The events that can have a mention within `windowMs` before `spokenAtMs`. */
  function getRecentEvents(spokenAtMs: number, windowMs: number): LogEvent[] {
    const {events} = writer.getHistory();
    const clockSegment = events.at(-1)?.clockSegment ?? 0;
    const sinceMs = spokenAtMs - windowMs - ORDER_WINDOW_MS;
    const recentEvents = getEventsSince(events, clockSegment, sinceMs);
    const {roscEvent} = writer.log$.value.state;
    return roscEvent && !recentEvents.includes(roscEvent)
      ? [roscEvent, ...recentEvents]
      : recentEvents;
  }

  function getRecentMentions(spokenAtMs: number, windowMs: number) {
    const events = getRecentEvents(spokenAtMs, windowMs);
    return getSpokenMentions(events, spokenAtMs, windowMs);
  }

  /**
   * A misspoken echo ("amio one fifty") of a completed dose starts a new event.
   * Once corrected, it is voided and the correction joins the dose that it echoed.
   */
  function saveCorrection(event: LogEvent, correction: Mention): LogEvent {
    const {events, state} = writer.log$.value;
    const otherEvents = events.filter(other => other !== event);
    const echo = {...correction, occurredAt: event.occurredAt};
    const echoedEvent =
      event.mentions.length === 1 &&
      findMergeTarget(otherEvents, state, echo, event.clockSegment);
    if (!echoedEvent || startsNewEvent(echoedEvent, echo)) {
      return writer.saveEvent(addMention(event, correction), event);
    }
    return writer.batchChanges(() => {
      undoEvent(event.id);
      return writer.saveEvent(addMention(echoedEvent, correction), echoedEvent);
    });
  }

  return {
    /** "Scratch that": undoes the last clinical voice mention of the past 30 s, and returns its event as it was. */
    retractLastSpokenMention(spokenAtMs: number): LogEvent | null {
      const [found] = getRecentMentions(spokenAtMs, SCRATCH_WINDOW_MS);
      if (found) {
        undoMention(found.mention.id);
      }
      return found?.event ?? null;
    },

    /** "Hold the epi": voids the drug's order of the past 150 s, unless it was begun or confirmed. */
    cancelOrder(
      drugId: string,
      spokenAtMs: number,
      {isSaltUnspecified = false} = {},
    ): LogEvent | null {
      const order = findLast(
        getRecentEvents(spokenAtMs, 0),
        event =>
          !isVoided(event) &&
          isCancellableOrder(event) &&
          spokenAtMs - event.occurredAt.epochMs <= ORDER_WINDOW_MS &&
          isSameDrug(event, drugId, isSaltUnspecified),
      );
      if (order) {
        undoEvent(order.id);
      }
      return order ?? null;
    },

    /** Sets the dose, volume or energy of the last such voice mention of the past 10 s. */
    replaceLastSpokenDose(spokenDose: SpokenDose): RecordedEvent | null {
      const {spokenAtMs} = spokenDose;
      const found = findDoseTarget(
        getRecentMentions(spokenAtMs, DOSE_CORRECTION_WINDOW_MS),
        spokenDose,
      );
      if (!found) {
        return null;
      }
      const mention: Mention = {
        ...found.mention,
        id: context.createId(),
        content: found.content,
        occurredAt: createTimestamp(spokenAtMs),
        recordedAt: createTimestamp(context.clock.getNowMs()),
        rawTranscript: spokenDose.rawTranscript ?? null,
        correctedMentionId: found.mention.id,
      };
      const result: RecordedEvent = {
        event: saveCorrection(found.event, mention),
        mentionId: mention.id,
        source: 'voice',
        status: 'merged',
      };
      context.onRecord(result);
      return result;
    },
  };
}
