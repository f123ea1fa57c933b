import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useSubjectSelector} from '@hooks/useSubjectValue';
import {useSettingsStore} from '@modules/settings/hooks/useSettings';
import {AboutScreen} from '@screens/About/AboutScreen';
import {CodeLogScreen} from '@screens/CodeLog/CodeLogScreen';
import {DefaultDosesScreen} from '@screens/DefaultDoses/DefaultDosesScreen';
import {DripPresetsScreen} from '@screens/DripPresets/DripPresetsScreen';
import {LiveCodeScreen} from '@screens/LiveCode/LiveCodeScreen';
import {OnboardingScreen} from '@screens/Onboarding/OnboardingScreen';
import {PulseCheckScreen} from '@screens/PulseCheck/PulseCheckScreen';
import type {StackParamList} from '@screens/routes';
import {SharePreviewScreen} from '@screens/SharePreview/SharePreviewScreen';
import {TryVoiceScreen} from '@screens/TryVoice/TryVoiceScreen';
import {renderScreenBoundary} from './ScreenBoundary';
import {TabNavigator} from './TabNavigator';

const Stack = createNativeStackNavigator<StackParamList>();

/** A gloved hand must not swipe the code away. */
const LIVE_CODE_OPTIONS = {gestureEnabled: false};
const PULSE_CHECK_OPTIONS = {gestureEnabled: false, animation: 'none'} as const;

export function RootNavigator() {
  const hasCompletedOnboarding = useSubjectSelector(
    useSettingsStore().settings$,
    settings => settings.hasCompletedOnboarding,
  );

  return (
    <Stack.Navigator
      screenLayout={renderScreenBoundary}
      screenOptions={{headerShown: false}}>
      {hasCompletedOnboarding ? (
        <>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen
            name="LiveCode"
            component={LiveCodeScreen}
            options={LIVE_CODE_OPTIONS}
          />
          <Stack.Screen
            name="PulseCheck"
            component={PulseCheckScreen}
            options={PULSE_CHECK_OPTIONS}
          />
          <Stack.Screen name="CodeLog" component={CodeLogScreen} />
          <Stack.Screen name="SharePreview" component={SharePreviewScreen} />
          <Stack.Screen name="DripPresets" component={DripPresetsScreen} />
          <Stack.Screen name="DefaultDoses" component={DefaultDosesScreen} />
          <Stack.Screen name="TryVoice" component={TryVoiceScreen} />
          <Stack.Screen name="About" component={AboutScreen} />
        </>
      ) : (
        <Stack.Screen name="Onboarding" component={OnboardingScreen} />
      )}
    </Stack.Navigator>
  );
}
