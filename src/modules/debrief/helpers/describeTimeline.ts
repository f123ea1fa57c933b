import {formatDuration} from '@helpers/formatDuration';
import {formatMessage} from '@helpers/formatMessage';
import {messages} from '@locales/messages';
import {MARKER_LANES, type Timeline} from '../types';

const {description} = messages.debrief.timeline;

/** A screen reader lists this many times of a lane; beyond it, the first and last. */
const MAX_LISTED_TIME_COUNT = 8;

function describeTimes(name: string, offsetsMs: readonly number[]): string[] {
  const [firstMs] = offsetsMs;
  if (firstMs === undefined) {
    return [];
  }
  return [
    offsetsMs.length > MAX_LISTED_TIME_COUNT
      ? formatMessage(description.range, {
          name,
          count: offsetsMs.length,
          first: formatDuration(firstMs),
          last: formatDuration(offsetsMs.at(-1) ?? firstMs),
        })
      : formatMessage(description.list, {
          name,
          times: offsetsMs.map(formatDuration).join(', '),
        }),
  ];
}

/** The text alternative of the timeline. Unconfirmed orders are left to the totals. */
export function describeTimeline({durationMs, periods, markers}: Timeline) {
  const getStartsMs = (kind: 'pause' | 'rosc') =>
    periods.filter(period => period.kind === kind).map(({startMs}) => startMs);
  return [
    formatMessage(description.duration, {duration: formatDuration(durationMs)}),
    ...describeTimes(description.pauses, getStartsMs('pause')),
    ...MARKER_LANES.flatMap(lane =>
      describeTimes(
        description[lane],
        markers[lane]
          .filter(marker => !marker.isUnconfirmed)
          .map(marker => marker.offsetMs),
      ),
    ),
    ...describeTimes(description.rosc, getStartsMs('rosc')),
  ].join(' ');
}
