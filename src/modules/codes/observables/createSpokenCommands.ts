import {createTimestamp} from '@helpers/timestamp';
import {SECOND_MS} from '@helpers/timeUnits';
import {applyAmount, getAmount, type Amount} from '../helpers/amounts';
import {getEventsSince} from '../helpers/eventHistory';
import {isUnconfirmedOrder, isVoided} from '../helpers/eventPredicates';
import {addMention} from '../helpers/eventUpdates';
import {findLast} from '../helpers/findLast';
import {findLastSpokenMention} from '../helpers/findLastSpokenMention';
import {isSameDrug, ORDER_WINDOW_MS} from '../helpers/findMergeTarget';
import type {LogEvent, Mention, RecordedEvent} from '../types';
import type {LogContext, LogWriter} from './createLogWriter';
import type {UndoCommands} from './createUndoCommands';

const SCRATCH_WINDOW_MS = 30 * SECOND_MS;
const DOSE_CORRECTION_WINDOW_MS = 10 * SECOND_MS;

export type SpokenDose = {
  value: number;
  /** Null if no unit was spoken. */
  unit: Amount['unit'] | null;
  /** True for "no, three hundred". False for a bare dose, which only fills in a missing one. */
  isCorrection: boolean;
  spokenAtMs: number;
  rawTranscript?: string;
};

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

  return {
    /** "Scratch that": undoes the last clinical voice mention of the past 30 s, and returns its event as it was. */
    retractLastSpokenMention(spokenAtMs: number): LogEvent | null {
      const found = findLastSpokenMention(
        getRecentEvents(spokenAtMs, SCRATCH_WINDOW_MS),
        spokenAtMs,
        SCRATCH_WINDOW_MS,
      );
      if (found) {
        undoMention(found.mention.id);
      }
      return found?.event ?? null;
    },

    /** "Hold the epi": voids the drug's unconfirmed order of the past 150 s. */
    cancelOrder(
      drugId: string,
      spokenAtMs: number,
      {isSaltUnspecified = false} = {},
    ): LogEvent | null {
      const order = findLast(
        getRecentEvents(spokenAtMs, 0),
        event =>
          !isVoided(event) &&
          isUnconfirmedOrder(event) &&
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
      const {value, unit, isCorrection, spokenAtMs} = spokenDose;
      const found = findLastSpokenMention(
        getRecentEvents(spokenAtMs, DOSE_CORRECTION_WINDOW_MS),
        spokenAtMs,
        DOSE_CORRECTION_WINDOW_MS,
        ({type}) => type === 'drug' || type === 'fluid' || type === 'shock',
      );
      const content = found && applyAmount(found.mention.content, value, unit);
      if (!content || (!isCorrection && getAmount(found.mention.content))) {
        return null;
      }
      const mention: Mention = {
        ...found.mention,
        id: context.createId(),
        content,
        occurredAt: createTimestamp(spokenAtMs),
        recordedAt: createTimestamp(context.clock.getNowMs()),
        rawTranscript: spokenDose.rawTranscript ?? null,
        correctedMentionId: found.mention.id,
      };
      const result: RecordedEvent = {
        event: writer.saveEvent(addMention(found.event, mention), found.event),
        mentionId: mention.id,
        source: 'voice',
        status: 'merged',
      };
      context.onRecord(result);
      return result;
    },
  };
}
