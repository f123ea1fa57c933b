import CornerUpLeft from 'lucide-react-native/icons/corner-up-left';
import {useEffect, useState} from 'react';
import {View} from 'react-native';
import {Glyph} from '@components/Glyph';
import {Panel} from '@components/Panel';
import {Typography} from '@components/Typography';
import {messages} from '@locales/messages';
import {EventIcon} from '@modules/codes/components/EventIcon';
import {createNoteContent} from '@modules/codes/helpers/createContent';
import {describeEvent} from '@modules/codes/helpers/describeEvent';
import {useSettings} from '@modules/settings/hooks/useSettings';
import {getPracticeContent} from '../helpers/getPracticeContent';
import {parseTranscript} from '../helpers/parseTranscript';
import {useVoiceSession} from '../hooks/useVoiceSession';
import type {VoiceCommand} from '../types';

const text = messages.voice.practice;

/** What the last final result would do in a code. Nothing is recorded. */
export function PracticeResult() {
  const {finalResults$} = useVoiceSession();
  const [commands, setCommands] = useState<VoiceCommand[] | null>(null);

  useEffect(() => {
    const subscription = finalResults$.subscribe(result => {
      const parsed = parseTranscript(result.text, {isTyped: false});
      setCommands(
        parsed.commands.length > 0 ? parsed.commands : [{kind: 'keepNote'}],
      );
    });
    return () => subscription.unsubscribe();
  }, [finalResults$]);

  return (
    <Panel
      aria-live="polite"
      className="min-h-20 justify-center gap-2 px-4 py-3">
      <Typography variant={commands ? 'labelLarge' : 'bodyLarge'} color="muted">
        {commands ? text.wouldLog : text.prompt}
      </Typography>
      {commands?.map((command, index) => (
        <CommandRow key={index} command={command} />
      ))}
    </Panel>
  );
}

function CommandRow({command}: {command: VoiceCommand}) {
  const settings = useSettings();
  if (command.kind === 'record' || command.kind === 'keepNote') {
    const content =
      command.kind === 'record'
        ? getPracticeContent(command, settings)
        : createNoteContent(text.note);
    return (
      <View className="flex-row items-center gap-3">
        <EventIcon content={content} />
        <Typography variant="titleMedium" className="flex-1">
          {describeEvent(content)}
        </Typography>
      </View>
    );
  }
  return (
    <View className="flex-row items-center gap-3">
      <Glyph icon={CornerUpLeft} color="muted" size={18} />
      <Typography variant="titleMedium" className="flex-1">
        {text.commands[command.kind]}
      </Typography>
    </View>
  );
}
