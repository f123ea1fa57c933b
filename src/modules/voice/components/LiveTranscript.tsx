import {Typography} from '@components/Typography';
import {useSubjectValue} from '@hooks/useSubjectValue';
import {useVoiceSession} from '../hooks/useVoiceSession';
import {Waveform} from './Waveform';

export function LiveTranscript({placeholder}: {placeholder: string}) {
  const transcript = useSubjectValue(useVoiceSession().transcript$);
  return (
    <>
      <Typography
        numberOfLines={1}
        className="flex-1"
        color={transcript ? 'foreground' : 'muted'}>
        {transcript?.text ?? placeholder}
      </Typography>
      <Waveform />
    </>
  );
}
