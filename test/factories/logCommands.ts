import {getEventKey} from '@modules/codes/observables/codeKeys';

/** Does what Live Code's Undo does, and returns the entry that it applied to. */
export function undoLatestEntry(store) {
  const {latestEntry} = store.log$.value.state;
  if (latestEntry) {
    store.undoEvent(latestEntry.id);
  }
  return latestEntry;
}

/** True once the event that holds the mention is in storage. */
export function isMentionSaved({codeStore, store}, mentionId) {
  const event = store.log$.value.events.find(({mentions}) =>
    mentions.some(({id}) => id === mentionId),
  );
  return (
    event !== undefined && !codeStore.unsavedKeys$.value.has(getEventKey(event))
  );
}
