import {Typography} from '@components/Typography';

export function Caption({children}: {children: string}) {
  return (
    <Typography variant="bodyMedium" color="muted">
      {children}
    </Typography>
  );
}
