import type {Repository} from '@storage/createRepository';
import {replaceMentions} from '../helpers/eventUpdates';
import {storedEventSchema, type StoredEvent} from '../types';
import {getEventKey} from './codeKeys';

/** A deleted note is overwritten with null, so that sequences have no gap. */
const eventRecordSchema = storedEventSchema.nullable();

/** The number of event records, unreadable and deleted ones included. */
export function countEventRecords(
  repository: Repository,
  codeId: string,
): number {
  let sequence = 0;
  while (repository.hasRecord(getEventKey({codeId, sequence}))) {
    sequence += 1;
  }
  return sequence;
}

/**
 * "Separate dose" writes the new event, then removes its mentions from the old
 * one. If the process ended in between, the later event keeps them.
 */
function finishSeparations(repository: Repository, events: StoredEvent[]) {
  const ownersByMentionId = new Map(
    events.flatMap(event => event.mentions.map(({id}) => [id, event] as const)),
  );
  return events.map(event => {
    const mentions = event.mentions.filter(
      ({id}) => id === event.id || ownersByMentionId.get(id) === event,
    );
    if (mentions.length === event.mentions.length) {
      return event;
    }
    const repairedEvent = replaceMentions(event, mentions);
    repository.writeRecord(getEventKey(event), repairedEvent);
    return repairedEvent;
  });
}

/** Returns the readable events in sequence order. */
export function readEventRecords(repository: Repository, codeId: string) {
  const recordCount = countEventRecords(repository, codeId);
  const events = Array.from({length: recordCount}, (_, sequence) =>
    repository.readRecord(getEventKey({codeId, sequence}), eventRecordSchema),
  ).flatMap(event => event ?? []);
  return {events: finishSeparations(repository, events), recordCount};
}

export function writeEventRecord(repository: Repository, event: StoredEvent) {
  // JSON omits undefined, which keeps the derived fields of a LogEvent out of storage.
  const record = {...event, ordinal: undefined, isRearrest: undefined};
  repository.writeRecord(getEventKey(event), record);
}

export function eraseEventRecord(repository: Repository, event: StoredEvent) {
  repository.writeRecord(getEventKey(event), null);
}
