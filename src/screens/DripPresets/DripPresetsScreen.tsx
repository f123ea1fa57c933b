import {ScreenFrame} from '@components/ScreenFrame';
import type {StackScreenProps} from '../routes';

export function DripPresetsScreen(_props: StackScreenProps<'DripPresets'>) {
  return <ScreenFrame>{null}</ScreenFrame>;
}
