import {Panel} from '@components/Panel';
import {useSheet} from '@components/sheet/useSheet';
import {ToggleRow} from '@components/ToggleRow';
import {formatCount} from '@helpers/formatMessage';
import {messages} from '@locales/messages';
import type {CodeLogStore} from '@modules/codes/observables/createCodeLogStore';
import type {CodeLog} from '@modules/codes/types';
import {countUnreviewedVoiceNotes} from '@modules/debrief/helpers/export/createSummary';
import {ReviewNotice} from '../CodeLog/review/ReviewNotice';
import {ReviewSheet} from '../CodeLog/review/ReviewSheet';

const text = messages.debrief.share;

type Props = {
  store: CodeLogStore;
  log: CodeLog;
  includesVoiceNotes: boolean;
  onChangeVoiceNotes: (includesVoiceNotes: boolean) => void;
};

export function ShareOptions({
  store,
  log,
  includesVoiceNotes,
  onChangeVoiceNotes,
}: Props) {
  const {openSheet} = useSheet();
  const noteCount = countUnreviewedVoiceNotes(log);
  return (
    <>
      <ReviewNotice
        log={log}
        onPress={() => openSheet(<ReviewSheet store={store} />)}
      />
      {noteCount > 0 && (
        <Panel className="px-4">
          <ToggleRow
            title={formatCount(text.includeNotes, noteCount)}
            detail={text.includeNotesDetail}
            value={includesVoiceNotes}
            onChange={onChangeVoiceNotes}
          />
        </Panel>
      )}
    </>
  );
}
