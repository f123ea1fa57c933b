import Lock from 'lucide-react-native/icons/lock';
import Mic from 'lucide-react-native/icons/mic';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import {useState} from 'react';
import {View} from 'react-native';
import {ActionButton} from '@components/ActionButton';
import {BrandMark} from '@components/BrandMark';
import {ListRow} from '@components/ListRow';
import {ScreenFrame} from '@components/ScreenFrame';
import {ScrollContent} from '@components/ScrollContent';
import {Section} from '@components/Section';
import {Typography} from '@components/Typography';
import {useServices} from '@hooks/useServices';
import {messages} from '@locales/messages';
import {requestPermissions} from '@modules/settings/helpers/requestPermissions';
import {useSettingsStore} from '@modules/settings/hooks/useSettings';

const text = messages.onboarding;

export function OnboardingScreen() {
  const {permissions} = useServices();
  const {updateSettings} = useSettingsStore();
  const [isRequesting, setIsRequesting] = useState(false);

  const finishOnboarding = () => updateSettings({hasCompletedOnboarding: true});

  async function allowAndFinish() {
    setIsRequesting(true);
    await requestPermissions(permissions);
    finishOnboarding();
  }

  return (
    <ScreenFrame>
      <View className="min-h-16 flex-row items-center justify-between px-4">
        <BrandMark />
        <ActionButton
          variant="text"
          label={text.skip}
          onPress={finishOnboarding}
        />
      </View>
      <ScrollContent>
        <View className="grow justify-center gap-6 py-2">
          <Typography
            variant="headlineLarge"
            role="heading"
            maxFontSizeMultiplier={1.3}>
            {text.title}
          </Typography>
          <Section>
            <ListRow icon={Mic} {...text.voice} />
            <ListRow icon={Lock} tone="success" {...text.privacy} />
            <ListRow icon={Stethoscope} tone="info" {...text.judgment} />
          </Section>
        </View>
        <Typography variant="bodyMedium" color="muted" className="text-center">
          {text.permissions}
        </Typography>
      </ScrollContent>
      <View className="px-4 pb-2">
        <ActionButton
          isLarge
          label={text.allow}
          disabled={isRequesting}
          onPress={allowAndFinish}
        />
      </View>
    </ScreenFrame>
  );
}
