import {useState} from 'react';
import {useServices} from '@hooks/useServices';

/** The time at which the calling sheet opened, which is the time of the tap that opened it. */
export function useOpenedAtMs(): number {
  const {clock} = useServices();
  const [openedAtMs] = useState(() => clock.getNowMs());
  return openedAtMs;
}
