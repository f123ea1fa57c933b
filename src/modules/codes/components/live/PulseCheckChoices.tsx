import {View} from 'react-native';
import {Typography} from '@components/Typography';
import {useSubjectSelector} from '@hooks/useSubjectValue';
import {messages} from '@locales/messages';
import {isNonShockableRhythm} from '@modules/catalog/helpers/rhythms';
import {
  NON_SHOCKABLE_RHYTHMS,
  SHOCKABLE_RHYTHMS,
  type Rhythm,
} from '@modules/catalog/types';
import {createRhythmContent} from '../../helpers/createContent';
import type {CodeLogStore} from '../../observables/createCodeLogStore';
import {EVENT_APPEARANCES} from '../EventIcon';
import {MainButton} from './QuickButton';
import {RhythmCard} from './RhythmCard';
import {ShockableRhythmSheet} from './ShockableRhythmSheet';
import {useIsInRosc} from './useIsInRosc';
import {useOpenGuardedSheet} from './useOpenGuardedSheet';
import {useRecordRosc} from './useRecordRosc';
import {VtPulseSheet} from './VtPulseSheet';

const text = messages.liveCode.pulseCheck;

const RHYTHM_GROUPS = [
  {title: text.shockable, color: 'danger', rhythms: SHOCKABLE_RHYTHMS},
  {title: text.nonShockable, color: 'info', rhythms: NON_SHOCKABLE_RHYTHMS},
] as const;

/** The four arrest rhythms and ROSC, as siblings for a parent with a gap. */
export function PulseCheckChoices({store}: {store: CodeLogStore}) {
  const openSheet = useOpenGuardedSheet();
  const recordRosc = useRecordRosc(store);
  const isInRosc = useIsInRosc(store);
  const loggedRhythm = useSubjectSelector(
    store.log$,
    log => log.state.rhythmEvent?.rhythm,
  );

  function selectRhythm(rhythm: Rhythm) {
    if (isNonShockableRhythm(rhythm)) {
      store.recordEvent({content: createRhythmContent(rhythm), source: 'tap'});
    } else if (rhythm === 'vt' && isInRosc) {
      openSheet(<VtPulseSheet store={store} />);
    } else {
      openSheet(<ShockableRhythmSheet store={store} rhythm={rhythm} />);
    }
  }

  return (
    <>
      {RHYTHM_GROUPS.map(({title, color, rhythms}) => (
        <View key={title} className="flex-1 gap-2 pt-1">
          <Typography role="heading" variant="labelLarge" color={color}>
            {title}
          </Typography>
          <View className="flex-1 flex-row gap-2">
            {rhythms.map(rhythm => (
              <RhythmCard
                key={rhythm}
                rhythm={rhythm}
                isSelected={rhythm === loggedRhythm}
                onPress={() => selectRhythm(rhythm)}
              />
            ))}
          </View>
        </View>
      ))}
      {/* The left half is over Live Code's Pulse Check button, so a tap that races a spoken "pulse check" logs nothing. */}
      <View className="mt-2 flex-row items-center gap-2 rounded-card bg-successTint">
        <Typography
          role="heading"
          variant="titleMedium"
          color="success"
          className="flex-1 text-center">
          {text.pulseQuestion}
        </Typography>
        <MainButton
          variant="success"
          label={isInRosc ? text.pulsePresent : messages.codes.labels.rosc}
          {...EVENT_APPEARANCES.rosc}
          onPress={recordRosc}
        />
      </View>
    </>
  );
}
