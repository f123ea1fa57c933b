import {ScreenFrame} from '@components/ScreenFrame';
import type {StackScreenProps} from '../routes';

export function LiveCodeScreen(_props: StackScreenProps<'LiveCode'>) {
  return <ScreenFrame>{null}</ScreenFrame>;
}
