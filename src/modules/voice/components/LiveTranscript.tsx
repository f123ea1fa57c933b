import Check from 'lucide-react-native/icons/check';
import {memo, useEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {GlyphCircle} from '@components/GlyphCircle';
import {Typography} from '@components/Typography';
import {useServices} from '@hooks/useServices';
import {useFocusedSubjectValue} from '@hooks/useFocusedSubjectValue';
import {messages} from '@locales/messages';
import {getTranscriptSpans} from '../helpers/getTranscriptSpans';
import {useVoiceSession} from '../hooks/useVoiceSession';
import type {Transcript} from '../observables/createVoiceSession';
import {Waveform} from './Waveform';

const SUCCESS_DURATION_MS = 2000;

/** The corrected transcript with its recognized terms, then the waveform or a success mark. */
export function LiveTranscript({placeholder}: {placeholder: string}) {
  const transcript = useFocusedSubjectValue(useVoiceSession().transcript$);
  const isSuccessShown = useIsSuccessShown(transcript);

  return (
    <>
      {transcript ? (
        <HighlightedText rawText={transcript.text} />
      ) : (
        <Typography variant="bodyMedium" color="muted" className="flex-1">
          {placeholder}
        </Typography>
      )}
      {/* Both stay mounted, because mounting either costs more than rendering the new row. */}
      <View style={isSuccessShown && styles.hidden}>
        <Waveform />
      </View>
      <View
        accessible
        role="img"
        aria-label={messages.voice.logged}
        style={!isSuccessShown && styles.hidden}>
        <GlyphCircle icon={Check} tone="success" diameter={32} />
      </View>
    </>
  );
}

/** Memoized, because a final result usually repeats the last partial one. */
const HighlightedText = memo(function HighlightedTextView({
  rawText,
}: {
  rawText: string;
}) {
  return (
    <Typography variant="bodyMedium" numberOfLines={2} className="flex-1">
      {getTranscriptSpans(rawText).map(({text, isTerm}, index) =>
        isTerm ? (
          <Typography key={index} variant="labelLarge" color="brand">
            {text}
          </Typography>
        ) : (
          text
        ),
      )}
    </Typography>
  );
});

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

const styles = StyleSheet.create({hidden: {display: 'none'}});
