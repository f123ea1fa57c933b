import {ScreenFrame} from '@components/ScreenFrame';
import type {StackScreenProps} from '../routes';

export function PulseCheckScreen(_props: StackScreenProps<'PulseCheck'>) {
  return <ScreenFrame>{null}</ScreenFrame>;
}
