import type {Rhythm} from '@modules/catalog/types';

export const STRIP_WIDTH = 150;
export const STRIP_HEIGHT = 70;
const GRID_STEP = 10;
const BASELINE_Y = 45;

// Relative SVG segments that start and end on the baseline. Negative y is upward.
const P_WAVE = 'c1.5 -5.5 4.5 -5.5 6 0';
const NARROW_QRS = 'l1 3l2 -35l2 42l1.5 -10';
const WIDE_QRS = 'l1 2l3 -28l4 40l3.5 -14';
const T_WAVE = 'c3 -1 4 -8 6.5 -8s3 7 5.5 8';
const SHORT_T_WAVE = 'c2 -1 2.5 -7 4 -7s2 6 3.5 7';
const PACED_COMPLEX = 'v-34v34h2l4 20l6 -20c3 -13 9 -13 13 0';
const VT_COMPLEX = 'c1.5 -30 4 -50 8 -50c5 0 7.5 22 10.5 50';

const SINUS_BEAT = `${P_WAVE}h3${NARROW_QRS}h3${T_WAVE}`;

/** Smooth half-waves of the given widths and heights. */
function createWaves(waves: readonly [width: number, height: number][]) {
  return waves
    .map(([width, height]) => `q${width / 2} ${-2 * height} ${width} 0`)
    .join('');
}

function createFibrillatoryBaseline(waveCount: number): string {
  const heights = [1.5, -1, 2, -1.5, 1, -2];
  return createWaves(
    Array.from({length: waveCount}, (_, index) => [
      2 + (index % 3) / 2,
      heights[index % heights.length] ?? 0,
    ]),
  );
}

/** Peaks of irregular height and spacing, joined without an isoelectric line. */
function createFibrillation(): string {
  const peakYs = [
    18, 52, 12, 58, 24, 44, 30, 50, 22, 40, 32, 43, 26, 55, 10, 60, 17, 46, 29,
    41, 21, 51, 27, 39,
  ];
  const widths = [5, 7, 6, 8, 6, 5, 4, 7, 6, 5, 4, 5];
  let x = 1;
  let y = 38;
  const segments = peakYs.map((peakY, index) => {
    const width = 1.09 * (widths[index % widths.length] ?? 0);
    const middleX = (x + width / 2).toFixed(1);
    const segment = `C${middleX} ${y} ${middleX} ${peakY} ${(x + width).toFixed(
      1,
    )} ${peakY}`;
    x += width;
    y = peakY;
    return segment;
  });
  return `M1 38${segments.join('')}`;
}

function createTrace(segments: string): string {
  return `M1 ${BASELINE_Y}${segments}H${STRIP_WIDTH - 1}`;
}

const RHYTHM_PATHS: Record<Rhythm, string> = {
  vf: createFibrillation(),
  vt: `M1 60${VT_COMPLEX.repeat(8)}`,
  pea: createTrace(
    `h12${P_WAVE}h4${WIDE_QRS}h4${T_WAVE}h40${P_WAVE}h4${WIDE_QRS}h4${T_WAVE}`,
  ),
  asystole: `M1 37${createWaves([
    [42, 1.2],
    [50, -1],
    [56, 0.8],
  ])}`,
  sinus: createTrace(`h6${SINUS_BEAT}h18${SINUS_BEAT}h18${SINUS_BEAT}`),
  sinusTachycardia: createTrace(
    `h1${P_WAVE}h2${NARROW_QRS}h1.5${SHORT_T_WAVE}`.repeat(6),
  ),
  sinusBradycardia: createTrace(`h14${SINUS_BEAT}h58${SINUS_BEAT}`),
  atrialFibrillation: createTrace(
    [3, 6, 13, 4, 9]
      .map(waveCount => createFibrillatoryBaseline(waveCount) + NARROW_QRS)
      .join('') + createFibrillatoryBaseline(10),
  ),
  // Third degree: the P waves are regular and unrelated to the slow, wide complexes.
  heartBlock: createTrace(
    `h4${P_WAVE}h8${WIDE_QRS}h2${T_WAVE}h0.5${P_WAVE}h14${P_WAVE}h14${P_WAVE}h14${P_WAVE}h1${WIDE_QRS}h2${T_WAVE}h7.5${P_WAVE}`,
  ),
  paced: createTrace(
    `h10${PACED_COMPLEX}h22${PACED_COMPLEX}h22${PACED_COMPLEX}`,
  ),
  // Bigeminy stands for any rhythm outside the list.
  other: createTrace(
    `h4${SINUS_BEAT}h3l5 20l6 -20${T_WAVE}h20${SINUS_BEAT}h3l5 20l6 -20${T_WAVE}`,
  ),
};

function createGridLines(
  length: number,
  createLine: (offset: number) => string,
) {
  return Array.from({length: length / GRID_STEP + 1}, (_, index) =>
    createLine(index * GRID_STEP),
  ).join('');
}

export const GRID_PATH =
  createGridLines(STRIP_WIDTH, x => `M${x} 0V${STRIP_HEIGHT}`) +
  createGridLines(STRIP_HEIGHT, y => `M0 ${y}H${STRIP_WIDTH}`);

export function getRhythmPath(rhythm: Rhythm): string {
  return RHYTHM_PATHS[rhythm];
}
