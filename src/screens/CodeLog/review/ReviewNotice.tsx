import CircleAlert from 'lucide-react-native/icons/circle-alert';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import {Notice} from '@components/Notice';
import {MaxFontScaleContext} from '@components/Typography';
import {formatCount, formatMessage} from '@helpers/formatMessage';
import {messages} from '@locales/messages';
import type {CodeLog} from '@modules/codes/types';
import {findChartGaps} from '@modules/debrief/helpers/findChartGaps';

const text = messages.codeLog.review;

/** The notice does not scroll, so it must leave room for the list. */
const MAX_TEXT_SCALE = 1.3;

type Props = {log: CodeLog; onPress: () => void};

export function ReviewNotice({log, onPress}: Props) {
  const {reviewCount} = log.state;
  const gapNames = findChartGaps(log).map(({kind}) => text.gaps[kind].name);
  const gapText =
    gapNames.length > 0
      ? formatMessage(text.missing, {items: gapNames.join(', ')})
      : undefined;

  return (
    <MaxFontScaleContext value={MAX_TEXT_SCALE}>
      {reviewCount > 0 && (
        <Notice
          tone="warning"
          icon={CircleAlert}
          title={formatCount(text.count, reviewCount)}
          detail={gapText}
          onPress={onPress}
        />
      )}
      {reviewCount === 0 && gapText !== undefined && (
        <Notice
          tone="info"
          icon={ClipboardList}
          title={gapText}
          onPress={onPress}
        />
      )}
    </MaxFontScaleContext>
  );
}
