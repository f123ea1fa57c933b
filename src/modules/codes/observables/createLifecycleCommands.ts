import {createTimestamp} from '@helpers/timestamp';
import {messages} from '@locales/messages';
import {applyEdit} from '../helpers/eventUpdates';
import {
  findOpeningEvent,
  getEndBounds,
  getStartBounds,
  validateTime,
} from '../helpers/timeBounds';
import {
  codeSchema,
  type Code,
  type CodeDetails,
  type Outcome,
  type Result,
} from '../types';
import type {LogContext, LogWriter} from './createLogWriter';

export function createLifecycleCommands(
  {clock, hasActiveCode}: LogContext,
  writer: LogWriter,
) {
  const {log$} = writer;

  function saveCode(code: Code): Result<Code> {
    writer.saveCode(codeSchema.parse(code));
    return {value: writer.getCode()};
  }

  return {
    /** Moves the start, and the opening "Compressions started" with it. Fails outside `getStartBounds`. */
    moveStart(startedAtMs: number): Result<Code> {
      const nowMs = clock.getNowMs();
      const time = validateTime(startedAtMs, getStartBounds(log$.value, nowMs));
      if ('error' in time) {
        return time;
      }
      const openingEvent = findOpeningEvent(log$.value);
      return writer.batchChanges(() => {
        const result = saveCode({...writer.getCode(), startedAt: time.value});
        if (openingEvent) {
          const changes = {occurredAt: time.value};
          writer.saveEvent(
            applyEdit(openingEvent, changes, createTimestamp(nowMs)),
            openingEvent,
          );
        }
        return result;
      });
    },

    /**
     * Ends the code, or edits the outcome and end time of an ended one. Without
     * `endedAtMs` it cannot fail: an active code ends now, and an ended one keeps
     * its time. With it, it fails outside `getEndBounds`.
     */
    endCode(outcome: Outcome, endedAtMs?: number): Result<Code> {
      const code = writer.getCode();
      const bounds = getEndBounds(log$.value, clock.getNowMs());
      const time =
        endedAtMs === undefined || endedAtMs === code.endedAt?.epochMs
          ? {value: code.endedAt ?? bounds.latest}
          : validateTime(endedAtMs, bounds);
      if ('error' in time) {
        return time;
      }
      const timeOfDeath = outcome === 'death' ? code.details.timeOfDeath : null;
      return saveCode({
        ...code,
        status: 'ended',
        outcome,
        endedAt: time.value,
        details: {...code.details, timeOfDeath},
      });
    },

    /** Fails while another code is active. */
    reopenCode(): Result<Code> {
      const code = writer.getCode();
      if (code.status === 'ended' && hasActiveCode()) {
        return {error: messages.codes.errors.anotherCodeActive};
      }
      return saveCode({
        ...code,
        status: 'active',
        outcome: null,
        endedAt: null,
      });
    },

    updateDetails(changes: Partial<CodeDetails>) {
      const code = writer.getCode();
      saveCode({...code, details: {...code.details, ...changes}});
    },
  };
}
