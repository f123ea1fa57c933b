import type {ReactNode} from 'react';
import {Panel} from '@components/Panel';
import {Typography} from '@components/Typography';

type Props = {title: string; children: ReactNode};

export function DebriefPanel({title, children}: Props) {
  return (
    <Panel className="gap-2 p-3">
      <Typography variant="labelLarge" color="muted" role="heading">
        {title}
      </Typography>
      {children}
    </Panel>
  );
}
