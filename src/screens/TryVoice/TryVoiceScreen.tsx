import {ScreenFrame} from '@components/ScreenFrame';
import type {StackScreenProps} from '../routes';

export function TryVoiceScreen(_props: StackScreenProps<'TryVoice'>) {
  return <ScreenFrame>{null}</ScreenFrame>;
}
