import {useEffect} from 'react';
import {View} from 'react-native';
import {Typography} from '@components/Typography';
import {formatMessage} from '@helpers/formatMessage';
import {SECOND_MS} from '@helpers/timeUnits';
import {useServices} from '@hooks/useServices';
import {messages} from '@locales/messages';
import {describeEvent} from '../../helpers/describeEvent';
import type {LogEvent} from '../../types';
import {RowButton} from './RowButton';

const DISPLAY_DURATION_MS = 6 * SECOND_MS;

const text = messages.liveCode.latest;

type Props = {event: LogEvent; onRestore: () => void; onTimeout: () => void};

/** Confirms an Undo inside the card, because a toast would cover the buttons. */
export function UndoneEntryRow({event, onRestore, onTimeout}: Props) {
  const {clock} = useServices();
  useEffect(
    () => clock.startTimer(DISPLAY_DURATION_MS, onTimeout),
    [clock, event, onTimeout],
  );

  return (
    <View className="w-full flex-row items-center pl-3 pr-1">
      <Typography
        aria-live="polite"
        variant="bodyMedium"
        color="muted"
        numberOfLines={1}
        className="flex-1">
        {formatMessage(text.undone, {entry: describeEvent(event)})}
      </Typography>
      <RowButton label={text.restore} onPress={onRestore} />
    </View>
  );
}
