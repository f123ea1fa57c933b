import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import {View} from 'react-native';
import {Glyph} from '@components/Glyph';
import {GlyphButton} from '@components/GlyphButton';
import {useSheet} from '@components/sheet/useSheet';
import {Touchable} from '@components/Touchable';
import {Typography} from '@components/Typography';
import {useSubjectValue} from '@hooks/useSubjectValue';
import {messages} from '@locales/messages';
import type {SpeechErrorCode} from '@services/SpeechRecognizer';
import {useVoiceSession} from '../hooks/useVoiceSession';
import {LiveTranscript} from './LiveTranscript';
import {VoiceRemedySheet} from './VoiceRemedySheet';

/** Every state has this height, so that nothing beneath the strip moves. */
const FRAME_CLASS_NAME = 'h-14 flex-row items-center gap-3 rounded-sheet pr-4';

const text = messages.voice;

/** The microphone toggle with the live transcript, or the reason that voice is off. */
export function TranscriptStrip() {
  const {status$, isMicrophoneOn$} = useVoiceSession();
  const status = useSubjectValue(status$);

  if (status !== 'off' && status !== 'starting' && status !== 'listening') {
    return <VoiceErrorBanner errorCode={status} />;
  }
  const isOn = status !== 'off';
  return (
    <View className={`bg-surface pl-1 ${FRAME_CLASS_NAME}`}>
      <GlyphButton
        icon={isOn ? Mic : MicOff}
        color={isOn ? 'onFill' : 'muted'}
        label={isOn ? text.turnOff : text.turnOn}
        className={isOn ? 'bg-brandFill' : 'bg-raised'}
        onPress={() => isMicrophoneOn$.next(!isOn)}
      />
      {isOn ? (
        <LiveTranscript placeholder={text[status]} />
      ) : (
        <Typography color="muted">{text.off}</Typography>
      )}
    </View>
  );
}

function VoiceErrorBanner({errorCode}: {errorCode: SpeechErrorCode}) {
  const {openSheet} = useSheet();
  return (
    <Touchable
      className={`bg-warningTint pl-4 ${FRAME_CLASS_NAME}`}
      onPress={() => openSheet(<VoiceRemedySheet errorCode={errorCode} />)}>
      <Glyph icon={MicOff} color="warning" />
      <View aria-live="assertive" className="flex-1">
        <Typography variant="labelLarge" color="warning" numberOfLines={1}>
          {text.unavailable}
        </Typography>
        <Typography variant="bodySmall" color="warning" numberOfLines={1}>
          {text.errors[errorCode].cause}
        </Typography>
      </View>
      <Typography variant="labelLarge" color="warning">
        {text.fix}
      </Typography>
    </Touchable>
  );
}
