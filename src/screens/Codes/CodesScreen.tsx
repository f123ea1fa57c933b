import {ScreenFrame} from '@components/ScreenFrame';
import type {TabScreenProps} from '../routes';

export function CodesScreen(_props: TabScreenProps<'Codes'>) {
  return <ScreenFrame>{null}</ScreenFrame>;
}
