import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import IvBag from 'lucide-react-native/icons/iv-bag';
import Settings from 'lucide-react-native/icons/settings';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import type {IconComponent} from '@components/Glyph';
import {useColors} from '@hooks/useColors';
import {messages} from '@locales/messages';
import {CodesScreen} from '@screens/Codes/CodesScreen';
import {CriticalCareScreen} from '@screens/CriticalCare/CriticalCareScreen';
import type {TabParamList} from '@screens/routes';
import {SettingsScreen} from '@screens/Settings/SettingsScreen';
import {TYPE_SCALE} from '@styles/tokens';
import {renderScreenBoundary} from './ScreenBoundary';

const TAB_BAR_HEIGHT = 56;

const Tabs = createBottomTabNavigator<TabParamList>();

function createTabOptions(
  title: string,
  Icon: IconComponent,
): BottomTabNavigationOptions {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({color}) => <Icon size={24} color={color} />,
  };
}

const {tabs} = messages.app;
const CODES_OPTIONS = createTabOptions(tabs.codes, HeartPulse);
const CRITICAL_CARE_OPTIONS = createTabOptions(tabs.criticalCare, IvBag);
const SETTINGS_OPTIONS = createTabOptions(tabs.settings, Settings);

export function TabNavigator() {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <Tabs.Navigator
      screenLayout={renderScreenBoundary}
      screenOptions={{
        headerShown: false,
        tabBarAllowFontScaling: false,
        tabBarInactiveTintColor: colors.muted,
        tabBarLabelStyle: TYPE_SCALE.labelMedium,
        tabBarStyle: {height: TAB_BAR_HEIGHT + insets.bottom},
      }}>
      <Tabs.Screen
        name="Codes"
        component={CodesScreen}
        options={CODES_OPTIONS}
      />
      <Tabs.Screen
        name="CriticalCare"
        component={CriticalCareScreen}
        options={CRITICAL_CARE_OPTIONS}
      />
      <Tabs.Screen
        name="Settings"
        component={SettingsScreen}
        options={SETTINGS_OPTIONS}
      />
    </Tabs.Navigator>
  );
}
