import Mic from 'lucide-react-native/icons/mic';
import {useEffect} from 'react';
import {View} from 'react-native';
import exampleGroups from '@assets/voice/examples.json';
import {ListRow} from '@components/ListRow';
import {Notice} from '@components/Notice';
import {ScreenFrame} from '@components/ScreenFrame';
import {ScreenHeader} from '@components/ScreenHeader';
import {ScrollContent} from '@components/ScrollContent';
import {Section} from '@components/Section';
import {MaxFontScaleContext, Typography} from '@components/Typography';
import {messages} from '@locales/messages';
import {useActiveCode} from '@modules/codes/hooks/useActiveCode';
import {PracticeResult} from '@modules/voice/components/PracticeResult';
import {TranscriptStrip} from '@modules/voice/components/TranscriptStrip';
import {useVoiceSession} from '@modules/voice/hooks/useVoiceSession';
import type {StackScreenProps} from '../routes';

const text = messages.voice.practice;

export function TryVoiceScreen({navigation}: StackScreenProps<'TryVoice'>) {
  const hasActiveCode = useActiveCode() !== null;
  return (
    <ScreenFrame>
      <ScreenHeader
        title={messages.settings.voice.tryVoice}
        onBack={navigation.goBack}
      />
      <MaxFontScaleContext value={1.3}>
        <View className="gap-2 px-4 pb-3">
          {hasActiveCode ? (
            <Notice
              tone="warning"
              icon={Mic}
              title={text.activeCodeTitle}
              detail={text.activeCodeDetail}
            />
          ) : (
            <Practice />
          )}
        </View>
      </MaxFontScaleContext>
      <ScrollContent>
        <Typography variant="bodyMedium" color="muted">
          {text.tip}
        </Typography>
        {exampleGroups.map(({title, examples}) => (
          <Section key={title} title={title}>
            {examples.map(({phrase, result}) => (
              <ListRow key={phrase} title={`“${phrase}”`} detail={result} />
            ))}
          </Section>
        ))}
      </ScrollContent>
    </ScreenFrame>
  );
}

/** Listens while mounted. With no active code, nothing that is heard is stored. */
function Practice() {
  const {isMicrophoneOn$} = useVoiceSession();

  useEffect(() => {
    isMicrophoneOn$.next(true);
    return () => isMicrophoneOn$.next(false);
  }, [isMicrophoneOn$]);

  return (
    <>
      <TranscriptStrip />
      <PracticeResult />
    </>
  );
}
