import {Panel} from '@components/Panel';
import {Typography} from '@components/Typography';
import {describeResult} from '../helpers/describeMeasures';
import type {Measure} from '../types';
import {Verdict} from './Verdict';

export function MeasureCard({measure}: {measure: Measure}) {
  const {title, value} = measure;
  return (
    <Panel
      accessible
      aria-label={`${title}: ${describeResult(measure)}`}
      className="flex-auto gap-1 p-3">
      <Typography variant="labelLarge" color="muted">
        {title}
      </Typography>
      <Typography
        variant="headlineLarge"
        color={value === null ? 'outline' : 'foreground'}
        isTabular>
        {value ?? '–'}
      </Typography>
      <Verdict measure={measure} />
    </Panel>
  );
}
