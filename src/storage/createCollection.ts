import {BehaviorSubject} from 'rxjs';
import {z} from 'zod';
import type {Repository} from './createRepository';

const indexSchema = z.array(z.string());

/**
 * A small list of records, loaded whole and kept in insertion order. Each item
 * is stored at `<name>/item/<id>`, and the list of ids at `<name>/index`.
 */
export function createCollection<Item extends {id: string}>(
  repository: Repository,
  name: string,
  schema: z.ZodType<Item>,
) {
  const indexKey = `${name}/index`;
  const itemPrefix = `${name}/item/`;

  function readIds(): string[] {
    if (!repository.hasRecord(indexKey)) {
      return [];
    }
    return (
      repository.readRecord(indexKey, indexSchema) ??
      repository.findKeys(itemPrefix).map(key => key.slice(itemPrefix.length))
    );
  }

  // Includes the ids of unreadable items, so that they stay indexed.
  const ids = new Set(readIds());
  const items$ = new BehaviorSubject<readonly Item[]>(
    [...ids].flatMap(
      id => repository.readRecord(itemPrefix + id, schema) ?? [],
    ),
  );

  function findItem(id: string): Item | undefined {
    return items$.value.find(item => item.id === id);
  }

  return {
    items$,
    findItem,

    /** Inserts `item`, or replaces the item that has its id. */
    saveItem(item: Item) {
      if (!ids.has(item.id)) {
        // A reused id can have an unreadable record, which reading protects.
        repository.readRecord(itemPrefix + item.id, schema);
        // The index goes first, so that a kill leaves no record that it does not list.
        repository.writeRecord(indexKey, [...ids.add(item.id)]);
      }
      repository.writeRecord(itemPrefix + item.id, item);
      items$.next(
        findItem(item.id)
          ? items$.value.map(other => (other.id === item.id ? item : other))
          : [...items$.value, item],
      );
    },

    removeItem(id: string) {
      repository.removeRecord(itemPrefix + id);
      ids.delete(id);
      repository.writeRecord(indexKey, [...ids]);
      items$.next(items$.value.filter(item => item.id !== id));
    },
  };
}
