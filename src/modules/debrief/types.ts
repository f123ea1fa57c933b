import type {EventType} from '@modules/codes/eventContent';

/** Offsets are from the start of the code. */
export type Period = {
  /** `idle` precedes the first compression, or follows the last one before a death. */
  kind: 'compressions' | 'pause' | 'rosc' | 'idle';
  startMs: number;
  endMs: number;
};

/** Whether a measure met its target, or the reason that it cannot be judged. */
export type Assessment =
  | 'met'
  | 'missed'
  | 'unconfirmedOrder'
  | 'otherRhythm'
  | 'noInitialRhythm'
  | 'earlyRosc'
  | 'notLogged'
  | 'outsideCode'
  | 'clockChanged'
  | 'noCompressions'
  | 'noPauses'
  | 'roscNotLogged'
  | 'tooFewDoses';

export type Metric<Value> = {value: Value | null; assessment: Assessment};

export type Metrics = {
  firstShockMs: Metric<number>;
  firstEpinephrineMs: Metric<number> & {precedingShockCount?: number};
  epinephrineIntervalsMs: Metric<number[]>;
  /** From 0 to 1. */
  compressionFraction: Metric<number>;
  longestPauseMs: Metric<number>;
};

/** A metric as text. */
export type Measure = {
  title: string;
  value: string | null;
  assessment: Assessment;
  verdict: string;
};

export type Measures = Record<keyof Metrics, Measure>;

export const MARKER_LANES = [
  'shocks',
  'epinephrine',
  'drugs',
  'other',
] as const;
export type MarkerLane = (typeof MARKER_LANES)[number];
export type Marker = {offsetMs: number; isUnconfirmed: boolean};

export type Timeline = {
  durationMs: number;
  periods: Period[];
  markers: Record<MarkerLane, Marker[]>;
};

/** At least one of `given` and `unconfirmed` is non-null. */
export type TotalLine = {
  label: string;
  given: string | null;
  unconfirmed: string | null;
};

export type Debrief = {
  timeline: Timeline;
  metrics: Metrics;
  measures: Measures;
  totals: TotalLine[];
};

export type SummaryField = {label: string; value: string};

export type SummaryRow = {
  type: EventType;
  date: string;
  time: string;
  offsetMs: number;
  description: string;
  /** Null unless the dose, volume or energy was delivered. */
  amountGiven: {value: number; unit: string} | null;
  source: string;
  marks: string[];
  /** The text of a converted note, and when the event was added, edited or voided. */
  remarks: string[];
  isVoided: boolean;
};

/** The only input of the text, PDF and CSV exports. It holds no transcript. */
export type CodeSummary = {
  /** The start's date and time, which identify the code. */
  startLabel: string;
  fileName: string;
  details: SummaryField[];
  measures: SummaryField[];
  totals: SummaryField[];
  timeline: Timeline;
  rows: SummaryRow[];
  /** What the reader must know about the record's completeness. */
  notices: string[];
};

export const EXPORT_FORMATS = ['text', 'pdf', 'csv'] as const;
export type ExportFormat = (typeof EXPORT_FORMATS)[number];
