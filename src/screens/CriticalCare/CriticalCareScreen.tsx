import {useEffect, useReducer} from 'react';
import {StyleSheet, View} from 'react-native';
import {PillTabs} from '@components/PillTabs';
import {ScreenFrame} from '@components/ScreenFrame';
import {ScreenHeader} from '@components/ScreenHeader';
import {messages} from '@locales/messages';
import {useSelectedBed} from '@modules/beds/hooks/useBeds';
import type {TabScreenProps} from '../routes';
import {BedButton} from './BedButton';
import {CrrtTab} from './CrrtTab';
import {DripsTab} from './DripsTab';
import {RemindersTab} from './RemindersTab';

const TABS = (['drips', 'crrt', 'reminders'] as const).map(value => ({
  value,
  label: messages.criticalCare.tabs[value],
}));

export function CriticalCareScreen({
  navigation,
  route: {params},
}: TabScreenProps<'CriticalCare'>) {
  const bed = useSelectedBed();
  const tab = params?.tab ?? 'drips';
  const [visitCount, countVisit] = useReducer((count: number) => count + 1, 0);

  // A visit ends when the screen is left, or when a pill or a notification sets `params`.
  useEffect(() => navigation.addListener('blur', countVisit), [navigation]);
  useEffect(() => countVisit, [params]);

  return (
    <ScreenFrame isInTabs>
      <ScreenHeader title={messages.criticalCare.title}>
        <BedButton bed={bed} />
      </ScreenHeader>
      <View className="px-4 pb-3">
        <PillTabs
          tabs={TABS}
          value={tab}
          onChange={nextTab => navigation.setParams({tab: nextTab})}
        />
      </View>
      <View key={bed.id} className="flex-1">
        {/* Stays mounted, so that the calculator keeps what was typed. */}
        <View style={tab === 'drips' ? styles.visible : styles.hidden}>
          <DripsTab
            bed={bed}
            visitCount={visitCount}
            onEditPresets={() => navigation.navigate('DripPresets')}
          />
        </View>
        {tab === 'crrt' && <CrrtTab bed={bed} />}
        {tab === 'reminders' && <RemindersTab bed={bed} />}
      </View>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  visible: {flex: 1},
  hidden: {display: 'none'},
});
