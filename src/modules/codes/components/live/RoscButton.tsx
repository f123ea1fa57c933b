import HeartOff from 'lucide-react-native/icons/heart-off';
import {useEffect, useState} from 'react';
import {timer} from 'rxjs';
import {messages} from '@locales/messages';
import {createCompressionsContent} from '../../helpers/createContent';
import type {CodeLogStore} from '../../observables/createCodeLogStore';
import {EVENT_APPEARANCES} from '../EventIcon';
import {MainButton} from './QuickButton';
import {useIsInRosc} from './useIsInRosc';
import {useRecordRosc} from './useRecordRosc';

/** Like an animation, the delay is independent of `services.clock`. */
const LABEL_DELAY_MS = 750;

/**
 * ROSC, or Lost pulse during ROSC. It switches after a delay, so a tap that races
 * a spoken "we have a pulse" merges into that event instead of logging its opposite.
 */
export function RoscButton({store}: {store: CodeLogStore}) {
  const recordRosc = useRecordRosc(store);
  const isInRosc = useIsInRosc(store);
  const [offersLostPulse, setOffersLostPulse] = useState(isInRosc);

  useEffect(() => {
    const subscription = timer(LABEL_DELAY_MS).subscribe(() =>
      setOffersLostPulse(isInRosc),
    );
    return () => subscription.unsubscribe();
  }, [isInRosc]);

  return offersLostPulse ? (
    <MainButton
      label={messages.liveCode.buttons.lostPulse}
      icon={HeartOff}
      variant="dangerOutline"
      onPress={() =>
        store.recordEvent({
          content: createCompressionsContent('start'),
          source: 'tap',
        })
      }
    />
  ) : (
    <MainButton
      label={messages.codes.labels.rosc}
      variant="success"
      {...EVENT_APPEARANCES.rosc}
      onPress={recordRosc}
    />
  );
}
