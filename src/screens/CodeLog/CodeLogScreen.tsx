import {ScreenFrame} from '@components/ScreenFrame';
import type {StackScreenProps} from '../routes';

export function CodeLogScreen(_props: StackScreenProps<'CodeLog'>) {
  return <ScreenFrame>{null}</ScreenFrame>;
}
