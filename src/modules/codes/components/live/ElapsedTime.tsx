import type {ComponentProps} from 'react';
import {Typography} from '@components/Typography';
import {formatDuration} from '@helpers/formatDuration';
import {SECOND_MS} from '@helpers/timeUnits';
import {useNowMs} from '@hooks/useNowMs';
import {getElapsedMs} from '../../helpers/timers';

type Props = ComponentProps<typeof Typography> & {
  sinceMs: number;
  formatElapsed?: (elapsedMs: number) => string;
};

/** Text that counts up from `sinceMs`. A tick re-renders nothing else. */
export function ElapsedTime({
  sinceMs,
  formatElapsed = formatDuration,
  ...textProps
}: Props) {
  const nowMs = useNowMs(SECOND_MS, sinceMs);
  return (
    <Typography isTabular {...textProps}>
      {formatElapsed(getElapsedMs(sinceMs, nowMs))}
    </Typography>
  );
}
