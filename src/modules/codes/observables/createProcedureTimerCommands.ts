import {formatDuration} from '@helpers/formatDuration';
import {formatMessage} from '@helpers/formatMessage';
import {messages} from '@locales/messages';
import {createNamedProcedureContent} from '../helpers/createContent';
import {getProcedureElapsedMs} from '../helpers/timers';
import type {EventInput, ProcedureTimer, RecordedEvent} from '../types';
import type {LogContext, LogWriter} from './createLogWriter';
import type {Recorder} from './createRecorder';

const {labels} = messages.codes;

type TimerOrigin = Pick<
  EventInput,
  'source' | 'occurredAtMs' | 'rawTranscript'
>;

const TAP_ORIGIN: TimerOrigin = {source: 'tap'};

export function createProcedureTimerCommands(
  {clock}: LogContext,
  writer: LogWriter,
  recorder: Recorder,
) {
  function getRunningTimers(): ProcedureTimer[] {
    return writer.log$.value.procedureTimers.filter(timer => !timer.pausedAt);
  }

  function saveTimer(timer: ProcedureTimer) {
    const timers = writer.getStoredTimers();
    writer.saveTimers(
      timers.some(({id}) => id === timer.id)
        ? timers.map(other => (other.id === timer.id ? timer : other))
        : [...timers, timer],
    );
  }

  function recordLabel(label: string, origin: TimerOrigin): RecordedEvent {
    const content = createNamedProcedureContent(label);
    return recorder.recordEvent({...origin, content});
  }

  return {
    /** Starts and logs a named timer. If one of that name is running, returns it and logs nothing. */
    startProcedureTimer(name: string, origin = TAP_ORIGIN): ProcedureTimer {
      const runningTimer = getRunningTimers().find(
        ({label}) => label.toLowerCase() === name.toLowerCase(),
      );
      return (
        runningTimer ??
        writer.batchChanges(() => {
          const label = formatMessage(labels.timerStarted, {name});
          const {event} = recordLabel(label, origin);
          const timer: ProcedureTimer = {
            id: event.id,
            codeId: event.codeId,
            kind: 'procedure',
            label: name,
            startedAt: event.occurredAt,
            pausedAt: null,
            stopEventId: null,
          };
          saveTimer(timer);
          return timer;
        })
      );
    },

    /** Stops the timer and logs its duration. Returns null unless it is running. */
    stopProcedureTimer(
      timerId: string,
      origin = TAP_ORIGIN,
    ): RecordedEvent | null {
      const timer = getRunningTimers().find(({id}) => id === timerId);
      if (!timer) {
        return null;
      }
      const stoppedAtMs = origin.occurredAtMs ?? clock.getNowMs();
      const label = formatMessage(labels.timerStopped, {
        name: timer.label,
        duration: formatDuration(getProcedureElapsedMs(timer, stoppedAtMs)),
      });
      return writer.batchChanges(() => {
        const result = recordLabel(label, origin);
        const {id, occurredAt} = result.event;
        saveTimer({...timer, pausedAt: occurredAt, stopEventId: id});
        return result;
      });
    },
  };
}
