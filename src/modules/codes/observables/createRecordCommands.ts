import {createTimestamp} from '@helpers/timestamp';
import type {Rhythm} from '@modules/catalog/types';
import type {EventContent} from '../eventContent';
import {createDrugContent, createRhythmContent} from '../helpers/createContent';
import {getLatestState} from '../helpers/eventHistory';
import {getEventBounds, validateTime} from '../helpers/timeBounds';
import type {EventInput, RecordedEvent, Result} from '../types';
import type {LogContext, LogWriter} from './createLogWriter';
import type {Recorder} from './createRecorder';

export function createRecordCommands(
  {clock}: LogContext,
  writer: LogWriter,
  recorder: Recorder,
) {
  return {
    /**
     * Logs a mention as a new event, or merges it into the event that it
     * repeats, and restarts compressions where that is implied. It never
     * rejects a time: one outside the code, or a voice or watch event for an
     * ended code, is flagged. Voice and watch drugs get their default dose,
     * and a watch shock the last energy. A tap counts as a sheet confirmation.
     */
    recordEvent: (input: EventInput): RecordedEvent =>
      recorder.recordEvent(input),

    /** A long press on a drug button. */
    recordDefaultDose(drugId: string, occurredAtMs?: number): RecordedEvent {
      return recorder.recordEvent({
        content: createDrugContent(drugId),
        source: 'tap',
        occurredAtMs,
        usesDefaultDose: true,
      });
    },

    /** "No shock": logs the rhythm at `occurredAtMs` and restarts compressions now. */
    recordRhythmWithoutShock(
      rhythm: Rhythm,
      occurredAtMs?: number,
    ): RecordedEvent {
      return writer.batchChanges(() => {
        const content = createRhythmContent(rhythm);
        const result = recorder.recordEvent({
          content,
          source: 'tap',
          occurredAtMs,
        });
        const {compressions} = getLatestState(writer.getHistory());
        if (compressions.status !== 'running') {
          const now = createTimestamp(clock.getNowMs());
          recorder.restartCompressions(result, now);
        }
        return result;
      });
    },

    /** "Add past event". Fails outside `getEventBounds`. Never merges, and applies no default. */
    backChartEvent(
      content: EventContent,
      occurredAtMs: number,
    ): Result<RecordedEvent> {
      const bounds = getEventBounds(writer.getCode(), clock.getNowMs());
      const time = validateTime(occurredAtMs, bounds);
      return 'error' in time
        ? time
        : {
            value: recorder.recordEvent(
              {content, source: 'backchart'},
              time.value,
            ),
          };
    },
  };
}
