import Play from 'lucide-react-native/icons/play';
import {View} from 'react-native';
import {ActionButton} from '@components/ActionButton';
import {Typography} from '@components/Typography';
import {formatOffset} from '@helpers/formatDuration';
import {formatMessage} from '@helpers/formatMessage';
import {formatClockTime} from '@helpers/formatTimestamp';
import {messages} from '@locales/messages';
import {ElapsedTime} from '@modules/codes/components/live/ElapsedTime';
import {useCodeCounts} from '@modules/codes/hooks/useCodeCounts';
import type {Code} from '@modules/codes/types';
import {DeleteCodeButton} from './DeleteCodeButton';
import {describeCounts} from './describeCounts';

const text = messages.codeList;

type Props = {code: Code; onResume: () => void; onDelete: (code: Code) => void};

export function ActiveCodeCard({code, onResume, onDelete}: Props) {
  return (
    <View className="mb-2 gap-3 rounded-card bg-brandTint p-4">
      <View className="-mr-3 flex-row items-start">
        <View accessible className="flex-1">
          <Typography variant="labelLarge" color="brand">
            {text.active}
          </Typography>
          <ElapsedTime
            sinceMs={code.startedAt.epochMs}
            formatElapsed={formatOffset}
            variant="displayMedium"
            maxFontSizeMultiplier={1.3}
          />
          <ActiveCodeSummary code={code} />
        </View>
        <DeleteCodeButton code={code} onDelete={onDelete} />
      </View>
      <ActionButton
        isLarge
        icon={Play}
        label={text.resume}
        onPress={onResume}
      />
    </View>
  );
}

/** Separate, because it re-renders on each event while Live Code is above this screen. */
function ActiveCodeSummary({code}: {code: Code}) {
  const counts = useCodeCounts(code);
  const start = formatMessage(text.started, {
    time: formatClockTime(code.startedAt),
  });
  return (
    <Typography variant="bodyMedium" color="muted">
      {[start, ...describeCounts(counts)].join(' · ')}
    </Typography>
  );
}
