import {ScreenFrame} from '@components/ScreenFrame';
import type {StackScreenProps} from '../routes';

export function OnboardingScreen(_props: StackScreenProps<'Onboarding'>) {
  return <ScreenFrame>{null}</ScreenFrame>;
}
