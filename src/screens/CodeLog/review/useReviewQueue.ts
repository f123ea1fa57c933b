import {useRef, useState} from 'react';
import {useServices} from '@hooks/useServices';
import {useSubjectValue} from '@hooks/useSubjectValue';
import {getEntriesToReview} from '@modules/codes/helpers/eventPredicates';
import type {CodeLogStore} from '@modules/codes/observables/createCodeLogStore';
import type {LogEvent} from '@modules/codes/types';

export type ReviewQueue = ReturnType<typeof useReviewQueue>;

/** The second tap of a double tap would decide the next entry unseen. */
const DOUBLE_TAP_MS = 300;

/**
 * Flagged events, then voice notes. The queue is fixed when the review opens, so
 * an entry that arrives during an active code never slides under a finger.
 */
export function useReviewQueue(store: CodeLogStore) {
  const {clock} = useServices();
  const log = useSubjectValue(store.log$);
  const unreviewed = getEntriesToReview(log.events);
  const [queuedIds] = useState(() => new Set(unreviewed.map(({id}) => id)));
  const [skippedIds, setSkippedIds] = useState<string[]>([]);
  const [discardedIds, setDiscardedIds] = useState<string[]>([]);
  const decidedAtMs = useRef(-Infinity);

  const pending = unreviewed.filter(
    ({id}) => queuedIds.has(id) && !skippedIds.includes(id),
  );
  const notes = pending.filter(({type}) => type === 'note');
  const current = pending.find(({type}) => type !== 'note') ?? notes[0];

  function applyDecision(decide: () => void) {
    const nowMs = clock.getNowMs();
    if (Math.abs(nowMs - decidedAtMs.current) >= DOUBLE_TAP_MS) {
      decidedAtMs.current = nowMs;
      setDiscardedIds([]);
      decide();
    }
  }

  return {
    log,
    current,
    notes,
    position: queuedIds.size - pending.length + 1,
    totalCount: queuedIds.size,
    unreviewedCount: unreviewed.length,
    canUndo: discardedIds.length > 0,

    acceptEntry: ({id, type}: LogEvent) =>
      applyDecision(() =>
        type === 'note' ? store.keepNote(id) : store.confirmEvent(id),
      ),
    skipEntry: ({id}: LogEvent) =>
      applyDecision(() => setSkippedIds([...skippedIds, id])),
    discardEntries: (entries: readonly LogEvent[]) =>
      applyDecision(() => {
        const ids = entries.map(({id}) => id);
        ids.forEach(store.voidEvent);
        setDiscardedIds(ids);
      }),
    undoDiscard() {
      discardedIds.forEach(store.restoreEvent);
      setDiscardedIds([]);
    },
  };
}
