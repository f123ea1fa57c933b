import {ScreenFrame} from '@components/ScreenFrame';
import type {StackScreenProps} from '../routes';

export function DefaultDosesScreen(_props: StackScreenProps<'DefaultDoses'>) {
  return <ScreenFrame>{null}</ScreenFrame>;
}
