import {SECOND_MS} from '@helpers/timeUnits';
import {useNowMs} from '@hooks/useNowMs';
import {useSubjectSelector} from '@hooks/useSubjectValue';
import {getCompressionTimer, type CompressionTimer} from '../../helpers/timers';
import type {CodeLogStore} from '../../observables/createCodeLogStore';

/** Re-renders the caller each second, and when compressions start or pause. */
export function useCompressionTimer(store: CodeLogStore): CompressionTimer {
  const compressions = useSubjectSelector(
    store.log$,
    log => log.state.compressions,
  );
  const nowMs = useNowMs(
    SECOND_MS,
    compressions.status === 'notStarted' ? 0 : compressions.sinceMs,
  );
  return getCompressionTimer(compressions, nowMs);
}
