import {ScreenFrame} from '@components/ScreenFrame';
import type {StackScreenProps} from '../routes';

export function SharePreviewScreen(_props: StackScreenProps<'SharePreview'>) {
  return <ScreenFrame>{null}</ScreenFrame>;
}
