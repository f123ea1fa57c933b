import type {Code} from '../types';
import {createCodeLogStore, type CodeLogStore} from './createCodeLogStore';
import {
  createLogWriter,
  type LogContext,
  type LogWriter,
} from './createLogWriter';

type OpenLog = {writer: LogWriter; store: CodeLogStore};

/**
 * Keeps a code's log loaded for exactly as long as something refers to it. A
 * size-limited cache could evict a log that a screen still holds, and two
 * writers of one code would overwrite each other's events.
 */
export function createOpenLogCache(context: LogContext) {
  const referencesByCodeId = new Map<string, WeakRef<OpenLog>>();
  // Every command and subscriber refers to `log$`, so it keeps its entry alive.
  const openLogsBySubject = new WeakMap<LogWriter['log$'], OpenLog>();

  return {
    findOpenLog(codeId: string): OpenLog | undefined {
      return referencesByCodeId.get(codeId)?.deref();
    },

    loadLog(code: Code): OpenLog {
      const writer = createLogWriter(context, code);
      const openLog = {writer, store: createCodeLogStore(context, writer)};
      openLogsBySubject.set(writer.log$, openLog);
      referencesByCodeId.set(code.id, new WeakRef(openLog));
      return openLog;
    },

    discardLog(codeId: string) {
      referencesByCodeId.get(codeId)?.deref()?.writer.markDeleted();
      referencesByCodeId.delete(codeId);
    },
  };
}
