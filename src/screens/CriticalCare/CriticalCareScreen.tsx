import {ScreenFrame} from '@components/ScreenFrame';
import type {TabScreenProps} from '../routes';

export function CriticalCareScreen(_props: TabScreenProps<'CriticalCare'>) {
  return <ScreenFrame>{null}</ScreenFrame>;
}
