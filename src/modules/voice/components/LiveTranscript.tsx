import Check from 'lucide-react-native/icons/check';
import {useEffect, useState} from 'react';
import {View} from 'react-native';
import {GlyphCircle} from '@components/GlyphCircle';
import {Typography} from '@components/Typography';
import {useServices} from '@hooks/useServices';
import {useSubjectValue} from '@hooks/useSubjectValue';
import {messages} from '@locales/messages';
import {getTranscriptSpans} from '../helpers/getTranscriptSpans';
import {useVoiceSession} from '../hooks/useVoiceSession';
import type {Transcript} from '../observables/createVoiceSession';
import {Waveform} from './Waveform';

const SUCCESS_DURATION_MS = 2000;

/** The corrected transcript with its recognized terms, then the waveform or a success mark. */
export function LiveTranscript({placeholder}: {placeholder: string}) {
  const transcript = useSubjectValue(useVoiceSession().transcript$);
  const isSuccessShown = useIsSuccessShown(transcript);

  return (
    <>
      {transcript ? (
        <Typography variant="bodyMedium" numberOfLines={2} className="flex-1">
          {getTranscriptSpans(transcript.text).map(({text, isTerm}, index) =>
            isTerm ? (
              <Typography key={index} variant="labelLarge" color="brand">
                {text}
              </Typography>
            ) : (
              text
            ),
          )}
        </Typography>
      ) : (
        <Typography variant="bodyMedium" color="muted" className="flex-1">
          {placeholder}
        </Typography>
      )}
      {isSuccessShown ? (
        <View accessible role="img" aria-label={messages.voice.logged}>
          <GlyphCircle icon={Check} tone="success" diameter={32} />
        </View>
      ) : (
        <Waveform />
      )}
    </>
  );
}

function useIsSuccessShown(transcript: Transcript | null): boolean {
  const {clock} = useServices();
  const [expiredTranscript, setExpiredTranscript] = useState<Transcript | null>(
    null,
  );

  useEffect(() => {
    if (transcript?.isLogged) {
      return clock.startTimer(SUCCESS_DURATION_MS, () =>
        setExpiredTranscript(transcript),
      );
    }
  }, [clock, transcript]);

  return transcript?.isLogged === true && transcript !== expiredTranscript;
}
