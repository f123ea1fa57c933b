import CircleStop from 'lucide-react-native/icons/circle-stop';
import {ScrollView} from 'react-native';
import {Glyph} from '@components/Glyph';
import {Touchable} from '@components/Touchable';
import {Typography} from '@components/Typography';
import {formatMessage} from '@helpers/formatMessage';
import {useSubjectSelector} from '@hooks/useSubjectValue';
import {messages} from '@locales/messages';
import type {CodeLogStore} from '../../observables/createCodeLogStore';
import {ElapsedTime} from './ElapsedTime';

const text = messages.liveCode.timers;

/** The running procedure timers, each a button that stops it. */
export function RunningTimers({store}: {store: CodeLogStore}) {
  const timers = useSubjectSelector(
    store.log$,
    log => log.procedureTimers,
  ).filter(timer => timer.pausedAt === null);

  if (timers.length === 0) {
    return null;
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      className="shrink-0 grow-0"
      contentContainerClassName="grow gap-2">
      {timers.map(({id, label, startedAt}) => (
        <Touchable
          key={id}
          aria-label={formatMessage(text.stopNamed, {name: label})}
          className="h-12 grow flex-row items-center gap-2 rounded-sheet bg-infoTint px-4"
          onPress={() => store.stopProcedureTimer(id)}>
          <Typography
            variant="labelLarge"
            color="info"
            numberOfLines={1}
            className="max-w-36">
            {label}
          </Typography>
          <ElapsedTime
            sinceMs={startedAt.epochMs}
            variant="titleLarge"
            color="info"
            className="grow"
          />
          <Glyph icon={CircleStop} color="info" />
          {timers.length === 1 && (
            <Typography variant="labelLarge" color="info">
              {text.stop}
            </Typography>
          )}
        </Touchable>
      ))}
    </ScrollView>
  );
}
