import CircleAlert from 'lucide-react-native/icons/circle-alert';
import {ScrollView} from 'react-native';
import {Notice} from '@components/Notice';
import {Panel} from '@components/Panel';
import {ToggleRow} from '@components/ToggleRow';
import {formatCount} from '@helpers/formatMessage';
import {messages} from '@locales/messages';
import type {CodeLog} from '@modules/codes/types';
import {countUnreviewedVoiceNotes} from '@modules/debrief/helpers/export/createSummary';

const text = messages.debrief.share;

type Props = {
  log: CodeLog;
  includesVoiceNotes: boolean;
  onChangeVoiceNotes: (includesVoiceNotes: boolean) => void;
  onReview: () => void;
};

/** Scrolls at large text sizes, so that the preview keeps most of the screen. */
export function ShareOptions({
  log,
  includesVoiceNotes,
  onChangeVoiceNotes,
  onReview,
}: Props) {
  const {reviewCount} = log.state;
  const noteCount = countUnreviewedVoiceNotes(log);
  if (reviewCount === 0) {
    return null;
  }
  return (
    <ScrollView
      className="max-h-[35%] shrink-0 grow-0"
      contentContainerClassName="gap-2">
      <Notice
        tone="warning"
        icon={CircleAlert}
        title={formatCount(text.entriesToCheck, reviewCount)}
        onPress={onReview}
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
    </ScrollView>
  );
}
