import {ScreenFrame} from '@components/ScreenFrame';
import {ScreenHeader} from '@components/ScreenHeader';
import {ScrollContent} from '@components/ScrollContent';
import {Section} from '@components/Section';
import {ListRow} from '@components/ListRow';
import {useSheet} from '@components/sheet/useSheet';
import {ToggleRow} from '@components/ToggleRow';
import {ChoiceGroup} from '@components/ChoiceGroup';
import {Syringe} from '@components/icons/pathIcons';
import {formatMessage} from '@helpers/formatMessage';
import {messages} from '@locales/messages';
import {LanguageSheet} from '@modules/settings/components/LanguageSheet';
import {NumberSettingSheet} from '@modules/settings/components/NumberSettingSheet';
import {PermissionRow} from '@modules/settings/components/PermissionRow';
import {usePermissions} from '@modules/settings/hooks/usePermissions';
import {
  useSettings,
  useSettingsStore,
} from '@modules/settings/hooks/useSettings';
import {EPINEPHRINE_INTERVALS_MIN} from '@modules/settings/types';
import {SpeechModelRow} from '@modules/voice/components/SpeechModelRow';
import {WatchLinkRow} from '@modules/watch/components/WatchLinkRow';
import Gauge from 'lucide-react-native/icons/gauge';
import Info from 'lucide-react-native/icons/info';
import IvBag from 'lucide-react-native/icons/iv-bag';
import Languages from 'lucide-react-native/icons/languages';
import Mic from 'lucide-react-native/icons/mic';
import Speech from 'lucide-react-native/icons/speech';
import Timer from 'lucide-react-native/icons/timer';
import {View} from 'react-native';
import type {TabScreenProps} from '../routes';
import {DeleteAllDataRow} from './DeleteAllDataRow';

const text = messages.settings;

const INTERVAL_CHOICES = EPINEPHRINE_INTERVALS_MIN.map(value => ({
  value,
  label: formatMessage(text.minutes, {count: value}),
}));

export function SettingsScreen({navigation}: TabScreenProps<'Settings'>) {
  const settings = useSettings();
  const {updateSettings} = useSettingsStore();
  const {openSheet} = useSheet();
  const {permissionStates, grantPermission} = usePermissions();

  return (
    <ScreenFrame isInTabs>
      <ScreenHeader title={text.title} />
      <ScrollContent>
        <Section title={text.sections.code}>
          <ListRow
            icon={Syringe}
            title={text.defaultDoses.title}
            detail={text.defaultDoses.detail}
            onPress={() => navigation.navigate('DefaultDoses')}
          />
          <View className="pb-3">
            <ListRow icon={Timer} title={text.epinephrineInterval} />
            <ChoiceGroup
              isLabelHidden
              label={text.epinephrineInterval}
              choices={INTERVAL_CHOICES}
              value={settings.epinephrineIntervalMin}
              onChange={epinephrineIntervalMin =>
                updateSettings({epinephrineIntervalMin})
              }
            />
          </View>
        </Section>

        <Section title={text.sections.voice}>
          <ToggleRow
            icon={Mic}
            title={text.voice.title}
            detail={text.voice.detail}
            value={settings.isVoiceEnabled}
            onChange={isVoiceEnabled => updateSettings({isVoiceEnabled})}
          />
          <ListRow
            icon={Languages}
            title={text.voice.language}
            detail={text.languages[settings.speechLanguage]}
            onPress={() => openSheet(<LanguageSheet />)}
          />
          <SpeechModelRow />
          <ListRow
            icon={Speech}
            title={text.voice.tryVoice}
            detail={text.voice.tryVoiceDetail}
            onPress={() => navigation.navigate('TryVoice')}
          />
        </Section>

        <Section title={text.sections.criticalCare}>
          <ListRow
            icon={IvBag}
            title={text.bagWarning.title}
            detail={formatMessage(text.bagWarning.detail, {
              minutes: settings.bagWarningMin,
            })}
            onPress={() =>
              openSheet(<NumberSettingSheet name="bagWarningMin" />)
            }
          />
          <ListRow
            icon={Gauge}
            title={text.pullLimit.title}
            detail={formatMessage(text.pullLimit.detail, {
              limit: settings.crrtPullLimitMlKgH,
            })}
            onPress={() =>
              openSheet(<NumberSettingSheet name="crrtPullLimitMlKgH" />)
            }
          />
        </Section>

        <Section title={text.sections.permissions}>
          {permissionStates.map(permission => (
            <PermissionRow
              key={permission.name}
              permission={permission}
              onGrant={grantPermission}
            />
          ))}
        </Section>

        <Section title={text.sections.watch}>
          <WatchLinkRow />
        </Section>

        <Section title={text.sections.data}>
          <ListRow
            icon={Info}
            title={text.about.title}
            onPress={() => navigation.navigate('About')}
          />
          <DeleteAllDataRow />
        </Section>
      </ScrollContent>
    </ScreenFrame>
  );
}
