import {ScreenFrame} from '@components/ScreenFrame';
import type {TabScreenProps} from '../routes';

export function SettingsScreen(_props: TabScreenProps<'Settings'>) {
  return <ScreenFrame>{null}</ScreenFrame>;
}
