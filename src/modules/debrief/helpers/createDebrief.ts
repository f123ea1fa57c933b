import type {CodeLog} from '@modules/codes/types';
import type {Debrief} from '../types';
import {calculateMetrics} from './calculateMetrics';
import {getLiveEvents} from './codeEvents';
import {createTimeline} from './createTimeline';
import {describeMeasures} from './describeMeasures';
import {describeTotals} from './describeTotals';

/** `nowMs` matters only while the code is active. */
export function createDebrief(log: CodeLog, nowMs: number): Debrief {
  const metrics = calculateMetrics(log, nowMs);
  return {
    timeline: createTimeline(log, nowMs),
    metrics,
    measures: describeMeasures(metrics),
    totals: describeTotals(getLiveEvents(log)),
  };
}
