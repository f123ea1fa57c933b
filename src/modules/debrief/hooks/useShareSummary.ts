import {useRef, useState} from 'react';
import {useServices} from '@hooks/useServices';
import type {CodeLog} from '@modules/codes/types';
import {createSummary} from '../helpers/export/createSummary';
import {shareSummary} from '../helpers/export/shareSummary';
import type {ExportFormat} from '../types';

type ShareStatus = 'idle' | 'sharing' | 'failed';

export function useShareSummary(log: CodeLog, includesVoiceNotes: boolean) {
  const {clock, sharing} = useServices();
  const [status, setStatus] = useState<ShareStatus>('idle');
  // A second tap can arrive before the render that disables the button.
  const isSharingRef = useRef(false);

  async function shareAs(format: ExportFormat) {
    if (isSharingRef.current) {
      return;
    }
    isSharingRef.current = true;
    setStatus('sharing');
    try {
      const nowMs = clock.getNowMs();
      const summary = createSummary(log, {nowMs, includesVoiceNotes});
      await shareSummary(sharing, summary, format);
      setStatus('idle');
    } catch {
      setStatus('failed');
    } finally {
      isSharingRef.current = false;
    }
  }

  return {status, shareAs};
}
