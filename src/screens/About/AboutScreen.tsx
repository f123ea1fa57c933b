import {ScreenFrame} from '@components/ScreenFrame';
import type {StackScreenProps} from '../routes';

export function AboutScreen(_props: StackScreenProps<'About'>) {
  return <ScreenFrame>{null}</ScreenFrame>;
}
