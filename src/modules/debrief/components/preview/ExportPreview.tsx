import {useMemo} from 'react';
import {Panel} from '@components/Panel';
import {useServices} from '@hooks/useServices';
import type {CodeLog} from '@modules/codes/types';
import {createSummary} from '../../helpers/export/createSummary';
import type {ExportFormat} from '../../types';
import {CsvPreview} from './CsvPreview';
import {SheetPreview} from './SheetPreview';
import {TextPreview} from './TextPreview';

const PREVIEWS = {text: TextPreview, pdf: SheetPreview, csv: CsvPreview};

type Props = {log: CodeLog; format: ExportFormat; includesVoiceNotes: boolean};

/** A virtualized preview that fills its parent. */
export function ExportPreview({log, format, includesVoiceNotes}: Props) {
  const {clock} = useServices();
  const summary = useMemo(
    () => createSummary(log, {nowMs: clock.getNowMs(), includesVoiceNotes}),
    [clock, log, includesVoiceNotes],
  );
  const Preview = PREVIEWS[format];
  return (
    <Panel className="flex-1">
      <Preview summary={summary} />
    </Panel>
  );
}
