import {SECOND_MS} from '@helpers/timeUnits';
import {messages} from '@locales/messages';
import {LONG_PAUSE_MS} from '@modules/codes/helpers/timers';
import type {ColorName} from '@styles/tokens';
import {
  MARKER_LANES,
  type Marker,
  type MarkerLane,
  type Period,
  type Timeline,
} from '../types';
import {getAxisTicks} from './getAxisTicks';
import {
  createBarPath,
  createBoltPath,
  createDiamondPath,
  createDotPath,
} from './svgPaths';

const {lanes, legend} = messages.debrief.timeline;

export const TIMELINE_FONT_SIZE = 12;
const LANE_HEIGHT = 28;
const BAR_HEIGHT = 18;
const PLOT_LEFT = 56;
/** Holds each lane's count. */
const RIGHT_MARGIN = 32;
const AXIS_Y = LANE_HEIGHT * (MARKER_LANES.length + 1);
const LEGEND_Y = AXIS_Y + 36;
const LEGEND_ITEM_WIDTH = 144;
const MIN_TICK_SPACING = 48;
const MIN_ROSC_LABEL_WIDTH = 42;
const MIN_PAUSE_WIDTH = 2;
/** With less room per marker, a lane is drawn as thin lines. */
const MIN_MARKER_SPACING = 14;

type Shape = {path: string; color: ColorName; isOutlined?: boolean};
type Label = {
  text: string;
  x: number;
  y: number;
  anchor: 'start' | 'middle' | 'end';
  color: ColorName;
};
type Drawing = {shapes: Shape[]; labels: Label[]};
type Plot = {width: number; getX: (offsetMs: number) => number};

const MARKER_STYLES: Record<
  MarkerLane,
  {color: ColorName; createPath: (x: number, y: number) => string}
> = {
  shocks: {color: 'danger', createPath: createBoltPath},
  epinephrine: {color: 'brand', createPath: (x, y) => createDotPath(x, y, 6)},
  drugs: {color: 'brand', createPath: createDiamondPath},
  other: {color: 'muted', createPath: (x, y) => createDotPath(x, y, 4)},
};

function createLabel(
  text: string,
  x: number,
  centerY: number,
  anchor: Label['anchor'] = 'start',
  color: ColorName = 'muted',
): Label {
  return {text, x, y: centerY + TIMELINE_FONT_SIZE / 3, anchor, color};
}

function isLongPause({kind, startMs, endMs}: Period): boolean {
  return kind === 'pause' && endMs - startMs >= LONG_PAUSE_MS;
}

function drawPeriods(periods: readonly Period[], {width, getX}: Plot): Drawing {
  const y = LANE_HEIGHT / 2;
  const paths = {compressions: '', rosc: '', longPause: ''};
  const labels = [createLabel(lanes.compressions, 0, y)];
  // A pause of seconds is narrower than a pixel, so it borrows width from the bar before it.
  const minGap = Math.min(MIN_PAUSE_WIDTH, width / periods.length / 2);
  periods.forEach((period, index) => {
    const left = getX(period.startMs);
    const right = getX(period.endMs);
    if (period.kind === 'compressions') {
      const next = periods[index + 1];
      const gap = next?.kind === 'pause' ? getX(next.endMs) - right : minGap;
      const barWidth = right - left - Math.max(0, minGap - gap);
      paths.compressions += createBarPath(left, y, barWidth, BAR_HEIGHT);
    } else if (period.kind === 'rosc') {
      const barWidth = Math.max(right - left, MIN_PAUSE_WIDTH);
      paths.rosc += createBarPath(left, y, barWidth, BAR_HEIGHT);
      if (barWidth >= MIN_ROSC_LABEL_WIDTH) {
        const x = (left + right) / 2;
        labels.push(createLabel(legend.rosc, x, y, 'middle', 'inverse'));
      }
    } else if (isLongPause(period)) {
      const barWidth = Math.max(right - left, 2 * minGap);
      const x = (left + right - barWidth) / 2;
      paths.longPause += createBarPath(x, LANE_HEIGHT - 1, barWidth, 4);
    }
  });
  return {
    shapes: [
      {path: paths.compressions, color: 'info'},
      {path: paths.rosc, color: 'success'},
      {path: paths.longPause, color: 'warning'},
    ],
    labels,
  };
}

function drawMarkers(
  lane: MarkerLane,
  markers: readonly Marker[],
  {width, getX}: Plot,
): Drawing {
  const y = LANE_HEIGHT * (MARKER_LANES.indexOf(lane) + 1.5);
  const {color, createPath} = MARKER_STYLES[lane];
  const isDense = markers.length * MIN_MARKER_SPACING > width;
  const given = markers.filter(marker => !marker.isUnconfirmed);
  const unconfirmed = markers.filter(marker => marker.isUnconfirmed);
  const getPositions = (group: readonly Marker[]) => [
    ...new Set(group.map(({offsetMs}) => Math.round(getX(offsetMs)))),
  ];
  const givenPaths = getPositions(given).map(x =>
    isDense ? createBarPath(x - 1, y, 2, 14) : createPath(x, y),
  );
  const unconfirmedPaths = getPositions(unconfirmed).map(x => createPath(x, y));
  const countX = PLOT_LEFT + width + RIGHT_MARGIN;
  return {
    shapes: [
      {path: createBarPath(PLOT_LEFT, y, width, 1), color: 'border'},
      {path: unconfirmedPaths.join(''), color, isOutlined: true},
      {path: givenPaths.join(''), color},
    ],
    labels: [
      createLabel(lanes[lane], 0, y),
      createLabel(String(given.length), countX, y, 'end', 'foreground'),
    ],
  };
}

function drawAxis(durationMs: number, {width, getX}: Plot): Drawing {
  const minStepMs = (durationMs * MIN_TICK_SPACING) / width;
  const ticks = getAxisTicks(durationMs, minStepMs);
  const gridPaths = ticks.map(({offsetMs}) =>
    createBarPath(getX(offsetMs) - 0.5, AXIS_Y / 2 + 2, 1, AXIS_Y - 4),
  );
  return {
    shapes: [{path: gridPaths.join(''), color: 'raised'}],
    labels: ticks.map(({offsetMs, label}) =>
      createLabel(label, getX(offsetMs), AXIS_Y + 12, 'middle'),
    ),
  };
}

/** Explains only the symbols in use that no lane label explains. */
function drawLegend({periods, markers}: Timeline): Drawing {
  const drawing: Drawing = {shapes: [], labels: []};
  const getItemX = () => drawing.labels.length * LEGEND_ITEM_WIDTH;
  if (periods.some(isLongPause)) {
    const path = createBarPath(getItemX(), LEGEND_Y, 10, 4);
    drawing.shapes.push({path, color: 'warning'});
    drawing.labels.push(
      createLabel(legend.longPause, getItemX() + 16, LEGEND_Y),
    );
  }
  if (
    Object.values(markers)
      .flat()
      .some(marker => marker.isUnconfirmed)
  ) {
    const path = createDotPath(getItemX() + 6, LEGEND_Y, 4.5);
    drawing.shapes.push({path, color: 'muted', isOutlined: true});
    drawing.labels.push(
      createLabel(legend.unconfirmed, getItemX() + 16, LEGEND_Y),
    );
  }
  return drawing;
}

/** The shapes and labels of a timeline `width` wide, shared by the screen and the PDF. */
export function layOutTimeline(timeline: Timeline, width: number) {
  const durationMs = Math.max(timeline.durationMs, SECOND_MS);
  const plotWidth = Math.max(width - PLOT_LEFT - RIGHT_MARGIN, 1);
  const plot: Plot = {
    width: plotWidth,
    getX: offsetMs => PLOT_LEFT + (offsetMs / durationMs) * plotWidth,
  };
  const legendDrawing = drawLegend(timeline);
  const drawings = [
    drawAxis(durationMs, plot),
    drawPeriods(timeline.periods, plot),
    ...MARKER_LANES.map(lane =>
      drawMarkers(lane, timeline.markers[lane], plot),
    ),
    legendDrawing,
  ];
  return {
    height: legendDrawing.labels.length > 0 ? LEGEND_Y + 8 : AXIS_Y + 20,
    shapes: drawings.flatMap(({shapes}) => shapes).filter(({path}) => path),
    labels: drawings.flatMap(({labels}) => labels),
  };
}
