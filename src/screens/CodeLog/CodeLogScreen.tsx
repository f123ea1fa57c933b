import {useFocusEffect} from '@react-navigation/native';
import Share from 'lucide-react-native/icons/share-2';
import {useCallback, useState} from 'react';
import {View} from 'react-native';
import {ActionButton} from '@components/ActionButton';
import {PillTabs} from '@components/PillTabs';
import {ScreenFrame} from '@components/ScreenFrame';
import {useShowToast} from '@components/ToastProvider';
import {useSubjectSelector, useSubjectValue} from '@hooks/useSubjectValue';
import {messages} from '@locales/messages';
import {UnavailableCode} from '@modules/codes/components/UnavailableCode';
import {useCodeLogStore} from '@modules/codes/hooks/useCodeLogStore';
import type {CodeLogStore} from '@modules/codes/observables/createCodeLogStore';
import {DebriefView} from '@modules/debrief/components/DebriefView';
import type {StackScreenProps} from '../routes';
import {AddPastEventButton} from './add/AddPastEventButton';
import {ButtonRow} from './ButtonRow';
import {CodeLogHeader} from './CodeLogHeader';
import {LogTab} from './LogTab';

const text = messages.codeLog;

const TABS = [
  {value: 'log', label: text.tabs.log},
  {value: 'debrief', label: text.tabs.debrief},
] as const;

type Tab = (typeof TABS)[number]['value'];
type Props = StackScreenProps<'CodeLog'>;

function DebriefTab({store}: {store: CodeLogStore}) {
  const log = useSubjectValue(store.log$);
  return (
    <View className="flex-1">
      <DebriefView log={log} />
    </View>
  );
}

function CodeLogContent({
  store,
  navigation,
}: Pick<Props, 'navigation'> & {store: CodeLogStore}) {
  const code = useSubjectSelector(store.log$, log => log.code);
  const [tab, setTab] = useState<Tab>('log');
  const showToast = useShowToast();

  // A toast that outlived this screen would put its Undo over Live Code's Shock button.
  useFocusEffect(useCallback(() => () => showToast(null), [showToast]));

  return (
    <>
      <CodeLogHeader store={store} code={code} navigation={navigation} />
      <View className="px-4 pb-2">
        <PillTabs tabs={TABS} value={tab} onChange={setTab} />
      </View>
      {tab === 'log' ? <LogTab store={store} /> : <DebriefTab store={store} />}
      <View className="px-4 pt-2">
        <ButtonRow>
          <AddPastEventButton store={store} />
          <ActionButton
            className="flex-1"
            icon={Share}
            label={text.shareSummary}
            onPress={() =>
              navigation.navigate('SharePreview', {codeId: store.codeId})
            }
          />
        </ButtonRow>
      </View>
    </>
  );
}

export function CodeLogScreen({navigation, route}: Props) {
  const store = useCodeLogStore(route.params.codeId);

  return (
    <ScreenFrame>
      {store ? (
        <CodeLogContent store={store} navigation={navigation} />
      ) : (
        <UnavailableCode onBack={navigation.goBack} />
      )}
    </ScreenFrame>
  );
}
