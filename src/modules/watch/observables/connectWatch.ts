import {
  combineLatest,
  distinctUntilChanged,
  filter,
  map,
  type Subscription,
} from 'rxjs';
import {getCodeKey} from '@modules/codes/observables/codeKeys';
import type {CodeStore} from '@modules/codes/observables/createCodeStore';
import type {SettingsStore} from '@modules/settings/observables/createSettingsStore';
import type {Clock} from '@services/Clock';
import type {WatchBridge} from '@services/WatchBridge';
import type {Repository} from '@storage/createRepository';
import {createCodeSnapshot} from '../helpers/createCodeSnapshot';
import {createEventInput} from '../helpers/createEventInput';
import {parseMessage} from '../helpers/parseMessage';
import {
  PROTOCOL_VERSION,
  syncRequestSchema,
  type CodeSnapshot,
  type StateMessage,
  type SyncRequest,
  type WatchEvent,
} from '../types';

type Dependencies = {
  watchBridge: WatchBridge;
  clock: Clock;
  codeStore: CodeStore;
  settingsStore: SettingsStore;
  repository: Repository;
};

/** Runs the phone's side of the protocol in docs/watch.md. It stores no state of its own. */
export function connectWatch({
  watchBridge,
  clock,
  codeStore,
  settingsStore,
  repository,
}: Dependencies): Subscription {
  let revision = 0;

  function getSnapshot(): CodeSnapshot | null {
    const log = codeStore.activeLog$.value;
    const {epinephrineIntervalMin} = settingsStore.settings$.value;
    return log && createCodeSnapshot(log, epinephrineIntervalMin);
  }

  function sendState(requestSentAt: number | null, acknowledgedIds: string[]) {
    const nowMs = clock.getNowMs();
    // The clock term keeps revisions increasing across a relaunch.
    revision = Math.max(revision + 1, nowMs);
    const message: StateMessage = {
      version: PROTOCOL_VERSION,
      type: 'state',
      sentAt: nowMs,
      revision,
      requestSentAt,
      acknowledgedIds,
      code: getSnapshot(),
    };
    watchBridge.send(JSON.stringify(message));
  }

  /** Returns true if the watch may discard `event` once pending writes have succeeded. */
  function applyEvent(event: WatchEvent): boolean {
    const logStore = codeStore.openCode(event.codeId);
    if (!logStore) {
      // The taps of a deleted code go with it. Those of an unreadable code wait.
      return !repository.hasRecord(getCodeKey(event.codeId));
    }
    logStore.recordEvent(
      createEventInput(event, logStore.log$.value, clock.getNowMs()),
    );
    return true;
  }

  function answerRequest(request: SyncRequest) {
    // The watch is ahead if the clock was set back before this launch.
    revision = Math.max(revision, request.revision);
    const appliedIds = request.events.filter(applyEvent).map(({id}) => id);
    const isSaved = repository.unsavedKeys$.value.size === 0;
    sendState(request.sentAt, isSaved ? appliedIds : []);
  }

  const snapshotChanges$ = combineLatest([
    codeStore.activeLog$,
    settingsStore.settings$,
  ]).pipe(
    map(() => JSON.stringify(getSnapshot())),
    distinctUntilChanged(),
  );
  const linkState$ = watchBridge.linkState$.pipe(distinctUntilChanged());

  const subscription = watchBridge.messages$
    .pipe(
      map(text => parseMessage(text, syncRequestSchema)),
      filter(request => request !== null),
    )
    .subscribe(answerRequest);
  subscription.add(
    combineLatest([linkState$, snapshotChanges$])
      .pipe(filter(([linkState]) => linkState !== 'notPaired'))
      .subscribe(() => sendState(null, [])),
  );
  return subscription;
}
