import {useCallback, useEffect, useReducer} from 'react';
import {View} from 'react-native';
import {PillTabs} from '@components/PillTabs';
import {ScreenFrame} from '@components/ScreenFrame';
import {ScreenHeader} from '@components/ScreenHeader';
import {messages} from '@locales/messages';
import {VisitCountContext} from '@modules/bags/hooks/useVisitCount';
import {useSelectedBed} from '@modules/beds/hooks/useBeds';
import type {TabScreenProps} from '../routes';
import {BedButton} from './BedButton';
import {CrrtTab} from './CrrtTab';
import {DripsTab} from './DripsTab';
import {RemindersTab} from './RemindersTab';
import {TabPane} from './TabPane';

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

  const openPresets = useCallback(
    () => navigation.navigate('DripPresets'),
    [navigation],
  );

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
      <VisitCountContext key={bed.id} value={visitCount}>
        <TabPane isSelected={tab === 'drips'}>
          <DripsTab bed={bed} onEditPresets={openPresets} />
        </TabPane>
        <TabPane isSelected={tab === 'crrt'}>
          <CrrtTab bed={bed} />
        </TabPane>
        <TabPane isSelected={tab === 'reminders'}>
          <RemindersTab bed={bed} />
        </TabPane>
      </VisitCountContext>
    </ScreenFrame>
  );
}
