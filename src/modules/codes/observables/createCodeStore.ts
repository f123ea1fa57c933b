import {startOfSecond} from 'date-fns/startOfSecond';
import {
  BehaviorSubject,
  combineLatest,
  distinctUntilChanged,
  map,
  Subject,
} from 'rxjs';
import {createTimestamp} from '@helpers/timestamp';
import type {Alert} from '@services/AlertScheduler';
import {getCodeCounts} from '../helpers/codeState';
import {createCompressionsContent} from '../helpers/createContent';
import {getCodeAlerts} from '../helpers/getCodeAlerts';
import {
  codeCountsSchema,
  type Code,
  type CodeCounts,
  type CodeLog,
  type RecordedEvent,
} from '../types';
import {getCountsKey} from './codeKeys';
import {createCodeIndex} from './createCodeIndex';
import {createCodeList} from './createCodeList';
import type {CodeLogStore} from './createCodeLogStore';
import type {CodeStoreDependencies} from './createLogWriter';
import {createOpenLogCache} from './createOpenLogCache';

export type CodeStore = ReturnType<typeof createCodeStore>;

const EMPTY_DETAILS = {
  location: null,
  isWitnessed: null,
  isMonitored: null,
  recorder: null,
  timeOfDeath: null,
};

function isSameAlertList(first: readonly Alert[], second: readonly Alert[]) {
  return JSON.stringify(first) === JSON.stringify(second);
}

/** All codes. Create a new store after the repository is cleared. */
export function createCodeStore(dependencies: CodeStoreDependencies) {
  const {repository, clock, createId, settingsStore} = dependencies;
  const codeIndex = createCodeIndex(repository);
  const codeList = createCodeList(codeIndex);
  const activeCode$ = new BehaviorSubject<Code | null>(null);
  const activeLog$ = new BehaviorSubject<CodeLog | null>(null);
  const alerts$ = new BehaviorSubject<readonly Alert[]>([]);
  const recordedEvents$ = new Subject<RecordedEvent>();
  const changedCodeIds$ = new Subject<string>();
  let activeStore: CodeLogStore | null = null;

  const openLogs = createOpenLogCache({
    ...dependencies,
    saveCode(code) {
      codeIndex.saveCode(code);
      codeList.updateCode(code);
    },
    hasActiveCode: () => activeStore !== null,
    onRecord: recordedEvent => recordedEvents$.next(recordedEvent),
    onLogChange({code}) {
      if (code.id === codeIndex.getLastActiveCodeId()) {
        publishActiveCode(code);
      }
      changedCodeIds$.next(code.id);
    },
  });

  function openCode(codeId: string): CodeLogStore | null {
    const openLog = openLogs.findOpenLog(codeId);
    if (openLog) {
      return openLog.store;
    }
    const code = codeIndex.readCode(codeId);
    return code ? openLogs.loadLog(code).store : null;
  }

  function publishActiveCode(code: Code | undefined) {
    activeStore = code?.status === 'active' ? openCode(code.id) : null;
    const log = activeStore?.log$.value ?? null;
    if (log !== activeLog$.value) {
      activeLog$.next(log);
    }
    // A subscriber of `activeLog$` may have run a further command.
    const activeCode = activeLog$.value?.code ?? null;
    if (activeCode !== activeCode$.value) {
      activeCode$.next(activeCode);
    }
  }

  const lastActiveCodeId = codeIndex.getLastActiveCodeId();
  if (lastActiveCodeId !== null) {
    publishActiveCode(codeIndex.readCode(lastActiveCodeId));
  }

  combineLatest([activeLog$, settingsStore.settings$])
    .pipe(
      map(([log, settings]) =>
        log ? getCodeAlerts(log, settings.epinephrineIntervalMin) : [],
      ),
      distinctUntilChanged(isSameAlertList),
    )
    .subscribe(alerts$);

  return {
    /** Emits when a code starts, ends or is edited, not on each event. */
    activeCode$,
    /** The active code's log. Emits on each change. */
    activeLog$,
    /** The charge cue, the 2:00 alert and the epinephrine alert, past-due ones included. */
    alerts$,
    /** Each new event or merged mention of any code, except implied events. */
    recordedEvents$: recordedEvents$.asObservable(),
    /** The id of a code whose log has changed. */
    changedCodeIds$: changedCodeIds$.asObservable(),
    /** The repository's keys that are waiting for a retry. */
    unsavedKeys$: repository.unsavedKeys$,
    codeList$: codeList.codeList$,
    /** Appends the next page to `codeList$`. */
    loadMoreCodes: codeList.loadMoreCodes,

    /** The code's log and commands: the same object for as long as it is held. Null if the code is deleted or unreadable. */
    openCode,

    getActiveStore: (): CodeLogStore | null => activeStore,

    /** Starts a code and logs "Compressions started". If a code is active, returns that one. */
    startCode(): CodeLogStore {
      if (activeStore) {
        return activeStore;
      }
      const code: Code = {
        id: createId(),
        sequence: codeIndex.getEntryCount(),
        status: 'active',
        // A whole second, so that each displayed offset equals the difference of the displayed clock times.
        startedAt: createTimestamp(startOfSecond(clock.getNowMs()).getTime()),
        endedAt: null,
        outcome: null,
        details: EMPTY_DETAILS,
      };
      codeIndex.addCode(code);
      const {store} = openLogs.loadLog(code);
      store.recordEvent({
        content: createCompressionsContent('start'),
        source: 'tap',
        occurredAtMs: code.startedAt.epochMs,
      });
      codeList.updateCode(code);
      return store;
    },

    /** Removes the code and its log from storage. */
    deleteCode(codeId: string) {
      const code = codeIndex.readCode(codeId);
      if (!code) {
        return;
      }
      openLogs.discardLog(codeId);
      codeIndex.removeCode(code);
      if (activeStore?.codeId === codeId) {
        publishActiveCode(undefined);
      }
      codeList.removeCode(codeId);
    },

    /** Reads one cached record for an ended code, and none of its events. */
    readCodeCounts(code: Code): CodeCounts | null {
      const cachedCounts =
        code.status === 'ended' &&
        repository.readRecord(getCountsKey(code.id), codeCountsSchema);
      if (cachedCounts) {
        return cachedCounts;
      }
      const store = openCode(code.id);
      return store && getCodeCounts(store.log$.value.state);
    },
  };
}
