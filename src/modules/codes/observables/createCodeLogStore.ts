import {createCorrectionCommands} from './createCorrectionCommands';
import {createLifecycleCommands} from './createLifecycleCommands';
import type {LogContext, LogWriter} from './createLogWriter';
import {createNoteCommands} from './createNoteCommands';
import {createProcedureTimerCommands} from './createProcedureTimerCommands';
import {createRecordCommands} from './createRecordCommands';
import {createRecorder} from './createRecorder';
import {createSpokenCommands} from './createSpokenCommands';
import {createUndoCommands} from './createUndoCommands';

export type CodeLogStore = ReturnType<typeof createCodeLogStore>;

/** One code's log and commands. Each command is documented in the file that creates it. */
export function createCodeLogStore(context: LogContext, writer: LogWriter) {
  const recorder = createRecorder(context, writer);
  const undoCommands = createUndoCommands(context, writer);

  return {
    codeId: writer.getCode().id,
    /** The code, its sorted events, derived state and procedure timers. Emits once per command. */
    log$: writer.log$,
    ...createRecordCommands(context, writer, recorder),
    ...undoCommands,
    ...createCorrectionCommands(context, writer),
    ...createNoteCommands(context, writer, recorder),
    ...createSpokenCommands(context, writer, undoCommands),
    ...createProcedureTimerCommands(context, writer, recorder),
    ...createLifecycleCommands(context, writer),
  };
}
