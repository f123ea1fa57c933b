import {BehaviorSubject} from 'rxjs';
import {z} from 'zod';
import type {SettingsStore} from '@modules/settings/observables/createSettingsStore';
import type {Clock} from '@services/Clock';
import type {Repository} from '@storage/createRepository';
import {getCodeCounts} from '../helpers/codeState';
import {
  createHistory,
  getLatestState,
  updateHistory,
} from '../helpers/eventHistory';
import type {EventPosition} from '../helpers/eventUpdates';
import {findLast} from '../helpers/findLast';
import {getEffectiveTimers} from '../helpers/getEffectiveTimers';
import {
  codeCountsSchema,
  procedureTimerSchema,
  type Code,
  type CodeLog,
  type LogEvent,
  type ProcedureTimer,
  type RecordedEvent,
  type StoredEvent,
} from '../types';
import {getCountsKey, getProcedureTimersKey} from './codeKeys';
import {
  eraseEventRecord,
  readEventRecords,
  writeEventRecord,
} from './eventRecords';

export type CodeStoreDependencies = {
  repository: Repository;
  clock: Clock;
  createId: () => string;
  settingsStore: SettingsStore;
};

/** What the store of all codes provides to the store of one. */
export type LogContext = CodeStoreDependencies & {
  saveCode(code: Code): void;
  hasActiveCode(): boolean;
  onLogChange(log: CodeLog): void;
  onRecord(recordedEvent: RecordedEvent): void;
};

export type LogWriter = ReturnType<typeof createLogWriter>;

const timersSchema = z.array(procedureTimerSchema);

/** Holds one code's log in memory and mirrors each change to storage. The commands are built on it. */
export function createLogWriter(context: LogContext, initialCode: Code) {
  const {repository} = context;
  const codeId = initialCode.id;
  const timersKey = getProcedureTimersKey(codeId);
  const records = readEventRecords(repository, codeId);

  let code = initialCode;
  let history = createHistory(records.events);
  let recordCount = records.recordCount;
  let timers = repository.readRecord(timersKey, timersSchema) ?? [];
  let isDeleted = false;
  let batchDepth = 0;
  const eventsByMentionId = new Map<string, StoredEvent>();
  records.events.forEach(indexMentions);

  function indexMentions(event: StoredEvent) {
    event.mentions.forEach(({id}) => eventsByMentionId.set(id, event));
  }

  function createLog(previous?: CodeLog): CodeLog {
    const procedureTimers = getEffectiveTimers(timers, eventsByMentionId);
    const hasSameTimers =
      JSON.stringify(procedureTimers) ===
      JSON.stringify(previous?.procedureTimers);
    return {
      code,
      events: history.events,
      state: getLatestState(history),
      procedureTimers:
        previous && hasSameTimers ? previous.procedureTimers : procedureTimers,
    };
  }

  const log$ = new BehaviorSubject(createLog());

  /** Runs `applyChanges`, then publishes the log once. */
  function batchChanges<Value>(applyChanges: () => Value): Value {
    batchDepth += 1;
    try {
      return applyChanges();
    } finally {
      batchDepth -= 1;
      if (batchDepth === 0 && !isDeleted) {
        log$.next(createLog(log$.value));
        context.onLogChange(log$.value);
      }
    }
  }

  /** An ended code's counts are cached. They are absent during a write, so they are never stale. */
  function commitChange(writeRecord: () => void) {
    batchChanges(() => {
      if (isDeleted) {
        return;
      }
      const isEnded = code.status === 'ended';
      if (isEnded) {
        // Reading first keeps an unreadable record from being overwritten.
        repository.readRecord(getCountsKey(codeId), codeCountsSchema);
        repository.removeRecord(getCountsKey(codeId));
      }
      writeRecord();
      if (isEnded) {
        const counts = getCodeCounts(getLatestState(history));
        repository.writeRecord(getCountsKey(codeId), counts);
      }
    });
  }

  function findEvent(eventId: string): LogEvent | undefined {
    return eventsByMentionId.has(eventId)
      ? findLast(history.events, event => event.id === eventId)
      : undefined;
  }

  function getEvent(eventId: string): LogEvent {
    const event = findEvent(eventId);
    if (!event) {
      throw new Error(`eventId "${eventId}" is not in code "${codeId}"`);
    }
    return event;
  }

  function replaceEvent(
    previous: StoredEvent | null,
    next: StoredEvent | null,
  ) {
    previous?.mentions
      .filter(({id}) => eventsByMentionId.get(id)?.id === previous.id)
      .forEach(({id}) => eventsByMentionId.delete(id));
    if (next) {
      indexMentions(next);
    }
    history = updateHistory(history, previous, next);
  }

  return {
    log$,
    batchChanges,
    findEvent,
    getEvent,
    getCode: () => code,
    getHistory: () => history,
    getStoredTimers: () => timers,
    findMentionOwner: (mentionId: string) => eventsByMentionId.get(mentionId),

    getNextPosition(clockSegment: number): EventPosition {
      return {codeId, sequence: recordCount, clockSegment};
    },

    /** Writes `event` at its sequence. `previous` is the event that is stored there, if any. */
    saveEvent(event: StoredEvent, previous: StoredEvent | null): LogEvent {
      return batchChanges(() => {
        recordCount = Math.max(recordCount, event.sequence + 1);
        replaceEvent(previous, event);
        commitChange(() => writeEventRecord(repository, event));
        return getEvent(event.id);
      });
    },

    eraseEvent(event: StoredEvent) {
      replaceEvent(event, null);
      commitChange(() => eraseEventRecord(repository, event));
    },

    saveCode(nextCode: Code) {
      code = nextCode;
      commitChange(() => context.saveCode(nextCode));
    },

    saveTimers(nextTimers: ProcedureTimer[]) {
      timers = nextTimers;
      commitChange(() => repository.writeRecord(timersKey, nextTimers));
    },

    /** After this, a screen that still holds the store cannot recreate the code's records. */
    markDeleted() {
      isDeleted = true;
    },
  };
}
