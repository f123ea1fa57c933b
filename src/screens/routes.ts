import type {BottomTabScreenProps} from '@react-navigation/bottom-tabs';
import type {
  CompositeScreenProps,
  NavigatorScreenParams,
} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import type {CriticalCareTab} from '@services/AlertScheduler';

export type TabParamList = {
  Codes: undefined;
  CriticalCare: {tab: CriticalCareTab} | undefined;
  Settings: undefined;
};

export type StackParamList = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  LiveCode: {codeId: string};
  PulseCheck: {codeId: string};
  CodeLog: {codeId: string};
  SharePreview: {codeId: string};
  DripPresets: undefined;
  DefaultDoses: undefined;
  TryVoice: undefined;
  About: undefined;
};

export type StackScreenProps<Name extends keyof StackParamList> =
  NativeStackScreenProps<StackParamList, Name>;

export type TabScreenProps<Name extends keyof TabParamList> =
  CompositeScreenProps<
    BottomTabScreenProps<TabParamList, Name>,
    StackScreenProps<'Tabs'>
  >;
