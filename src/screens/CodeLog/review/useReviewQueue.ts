import {useState} from 'react';
import {useSubjectValue} from '@hooks/useSubjectValue';
import {getEntriesToReview} from '@modules/codes/helpers/eventPredicates';
import type {CodeLogStore} from '@modules/codes/observables/createCodeLogStore';
import type {LogEvent} from '@modules/codes/types';

export type ReviewQueue = ReturnType<typeof useReviewQueue>;

/**
 * Flagged events, then voice notes. The queue is fixed when the review opens, so
 * an entry that arrives during an active code never slides under a finger.
 */
export function useReviewQueue(store: CodeLogStore) {
  const log = useSubjectValue(store.log$);
  const unreviewed = getEntriesToReview(log.events);
  const [queuedIds] = useState(() => new Set(unreviewed.map(({id}) => id)));
  const [skippedIds, setSkippedIds] = useState<string[]>([]);
  const [discardedIds, setDiscardedIds] = useState<string[]>([]);

  const pending = unreviewed.filter(
    ({id}) => queuedIds.has(id) && !skippedIds.includes(id),
  );
  const notes = pending.filter(({type}) => type === 'note');
  const current = pending.find(({type}) => type !== 'note') ?? notes[0];

  return {
    log,
    current,
    notes,
    position: queuedIds.size - pending.length + 1,
    totalCount: queuedIds.size,
    canUndo: discardedIds.length > 0,

    acceptEntry({id, type}: LogEvent) {
      if (type === 'note') {
        store.keepNote(id);
      } else {
        store.confirmEvent(id);
      }
      setDiscardedIds([]);
    },
    skipEntry({id}: LogEvent) {
      setSkippedIds([...skippedIds, id]);
      setDiscardedIds([]);
    },
    discardEntries(entries: readonly LogEvent[]) {
      const ids = entries.map(({id}) => id);
      ids.forEach(store.voidEvent);
      setDiscardedIds(ids);
    },
    undoDiscard() {
      discardedIds.forEach(store.restoreEvent);
      setDiscardedIds([]);
    },
  };
}
