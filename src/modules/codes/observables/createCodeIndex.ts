import {z} from 'zod';
import type {Repository} from '@storage/createRepository';
import {codeSchema, type Code} from '../types';
import {
  CODE_PREFIX,
  CODE_SUFFIX,
  getCodeKey,
  getCountsKey,
  getEventKey,
  getIndexEntryKey,
  getProcedureTimersKey,
  INDEX_ENTRY_PREFIX,
  INDEX_KEY,
} from './codeKeys';
import {countEventRecords} from './eventRecords';

const indexSchema = z.object({
  /** One more than the highest `sequence` of any code. */
  entryCount: z.int().min(0),
  /** The code that was last started or reopened. Its own record says whether it is still active. */
  lastActiveCodeId: z.string().nullable(),
  /** Set while a deletion is in progress, so that the next launch can finish it. */
  deletedCode: z.object({id: z.string(), sequence: z.int()}).nullable(),
});
type Index = z.infer<typeof indexSchema>;

const EMPTY_INDEX: Index = {
  entryCount: 0,
  lastActiveCodeId: null,
  deletedCode: null,
};

/**
 * Finds codes without a key scan: one fixed-size index record, and one entry
 * per code that maps its `sequence` to its id.
 */
export function createCodeIndex(repository: Repository) {
  function readCode(codeId: string): Code | undefined {
    return repository.readRecord(getCodeKey(codeId), codeSchema);
  }

  /** Scans storage. Used only when the index or an entry is unreadable. */
  function scanCodes(): Code[] {
    return repository
      .findKeys(CODE_PREFIX)
      .filter(key => key.endsWith(CODE_SUFFIX))
      .flatMap(key => repository.readRecord(key, codeSchema) ?? []);
  }

  function rebuildIndex(): Index {
    const entryCount = repository
      .findKeys(INDEX_ENTRY_PREFIX)
      .map(key => Number(key.slice(INDEX_ENTRY_PREFIX.length)) + 1)
      .reduce((first, second) => Math.max(first, second), 0);
    const activeCode = scanCodes()
      .sort((first, second) => second.sequence - first.sequence)
      .find(code => code.status === 'active');
    const lastActiveCodeId = activeCode?.id ?? null;
    const rebuiltIndex = {entryCount, lastActiveCodeId, deletedCode: null};
    repository.writeRecord(INDEX_KEY, rebuiltIndex);
    return rebuiltIndex;
  }

  let index = repository.hasRecord(INDEX_KEY)
    ? repository.readRecord(INDEX_KEY, indexSchema) ?? rebuildIndex()
    : EMPTY_INDEX;

  function updateIndex(changes: Partial<Index>) {
    index = {...index, ...changes};
    repository.writeRecord(INDEX_KEY, index);
  }

  function readCodeAt(sequence: number): Code | undefined {
    const entryKey = getIndexEntryKey(sequence);
    if (!repository.hasRecord(entryKey)) {
      return undefined;
    }
    const codeId = repository.readRecord(entryKey, z.string());
    if (codeId !== undefined) {
      return readCode(codeId);
    }
    const code = scanCodes().find(other => other.sequence === sequence);
    if (code) {
      repository.writeRecord(entryKey, code.id);
    }
    return code;
  }

  function finishDeletion({id, sequence}: Pick<Code, 'id' | 'sequence'>) {
    repository.removeRecord(getCodeKey(id));
    // Last to first, so that an interrupted deletion can count what is left.
    for (let count = countEventRecords(repository, id); count > 0; count -= 1) {
      repository.removeRecord(getEventKey({codeId: id, sequence: count - 1}));
    }
    repository.removeRecord(getCountsKey(id));
    repository.removeRecord(getProcedureTimersKey(id));
    repository.removeRecord(getIndexEntryKey(sequence));
    updateIndex({deletedCode: null});
  }

  if (index.deletedCode) {
    finishDeletion(index.deletedCode);
  }

  return {
    readCode,
    readCodeAt,
    getEntryCount: () => index.entryCount,
    getLastActiveCodeId: () => index.lastActiveCodeId,

    /** `code.sequence` must be `getEntryCount()`. The code exists once its own record, the last write, does. */
    addCode(code: Code) {
      updateIndex({entryCount: code.sequence + 1, lastActiveCodeId: code.id});
      repository.writeRecord(getIndexEntryKey(code.sequence), code.id);
      repository.writeRecord(getCodeKey(code.id), code);
    },

    saveCode(code: Code) {
      if (code.status === 'active' && index.lastActiveCodeId !== code.id) {
        updateIndex({lastActiveCodeId: code.id});
      }
      repository.writeRecord(getCodeKey(code.id), code);
    },

    removeCode({id, sequence}: Code) {
      updateIndex({deletedCode: {id, sequence}});
      finishDeletion({id, sequence});
    },
  };
}

export type CodeIndex = ReturnType<typeof createCodeIndex>;
