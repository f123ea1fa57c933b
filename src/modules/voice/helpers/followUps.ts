import {SECOND_MS} from '@helpers/timeUnits';
import type {EventContent} from '@modules/codes/eventContent';
import {applyAmount, getAmount} from '@modules/codes/helpers/amounts';
import {getSpokenMentions} from '@modules/codes/helpers/spokenMentions';
import type {LogEvent} from '@modules/codes/types';
import type {RecordCommand, SpokenDose} from '../types';
import {
  isEnergy,
  isPlausibleDose,
  isVolume,
  STATED_DOSE_TOLERANCE,
} from './matching/plausibility';

/** How long a dose and its drug, or a mention and its correction, may be apart. */
export const FOLLOW_UP_WINDOW_MS = 10 * SECOND_MS;
/** How long "it's in" or "scratch that" refers to the last mention. */
export const REFERENCE_WINDOW_MS = 30 * SECOND_MS;
/** A defibrillator disarms itself after about a minute. */
const CHARGE_WINDOW_MS = 90 * SECOND_MS;
/** No window spans more entries, so the cost does not grow with the log. */
export const RECENT_EVENT_COUNT = 100;

type NamedDrugs = {drugIds: string[]; spokenAtMs: number};

/** What earlier speech left open for the next event. */
export type PendingContext = {
  dose?: {dose: SpokenDose; spokenAtMs: number};
  charge?: {energyJ: number; spokenAtMs: number};
  /** Drugs that were named and not logged, to which the next number may belong. */
  unloggedDrugs?: NamedDrugs;
  /** The drugs of the last question, which the next report may answer. */
  question?: NamedDrugs;
  /** The order that was cancelled last. */
  cancellation?: {eventId: string; spokenAtMs: number};
};

export function hasAmountField({type}: EventContent): boolean {
  return type === 'drug' || type === 'fluid' || type === 'shock';
}

/** Newest first. */
export function getRecentMentions(
  events: readonly LogEvent[],
  spokenAtMs: number,
  windowMs: number,
) {
  return getSpokenMentions(
    events.slice(-RECENT_EVENT_COUNT),
    spokenAtMs,
    windowMs,
  );
}

/** Keeps a stray number ("thirty", a room number) from becoming a dose. */
export function canTakeDose(
  content: EventContent,
  dose: SpokenDose,
  isCorrection = false,
): boolean {
  const quantity = {value: dose.value, unit: dose.unit ?? undefined};
  switch (content.type) {
    case 'drug':
      return (
        !content.isInfusion &&
        isPlausibleDose(
          content.catalogId,
          quantity,
          isCorrection ? STATED_DOSE_TOLERANCE : 1,
        )
      );
    case 'shock':
      return isEnergy(quantity);
    case 'fluid':
      return isVolume(quantity);
    default:
      return false;
  }
}

export function isRecent(spokenAtMs: number, nowMs: number, windowMs: number) {
  return nowMs >= spokenAtMs && nowMs - spokenAtMs <= windowMs;
}

/** After "draw up amio", "150 milligrams" is not the dose of any other drug. */
export function isAboutOtherDrug(
  {unloggedDrugs}: PendingContext,
  lastContent: EventContent | undefined,
  nowMs: number,
): boolean {
  return (
    unloggedDrugs !== undefined &&
    isRecent(unloggedDrugs.spokenAtMs, nowMs, FOLLOW_UP_WINDOW_MS) &&
    !(
      lastContent?.type === 'drug' &&
      unloggedDrugs.drugIds.includes(lastContent.catalogId)
    )
  );
}

/** Gives an event without an amount the charge energy, or the dose spoken just before it. */
export function applyPendingAmount(
  {content, cues}: RecordCommand,
  {dose, charge}: PendingContext,
  nowMs: number,
): EventContent {
  if (getAmount(content) || cues.hasUnconvertedAmount) {
    return content;
  }
  if (
    content.type === 'shock' &&
    charge &&
    isRecent(charge.spokenAtMs, nowMs, CHARGE_WINDOW_MS)
  ) {
    return {...content, energyJ: charge.energyJ};
  }
  const isApplicable =
    dose &&
    isRecent(dose.spokenAtMs, nowMs, FOLLOW_UP_WINDOW_MS) &&
    canTakeDose(content, dose.dose);
  return (
    (isApplicable && applyAmount(content, dose.dose.value, dose.dose.unit)) ||
    content
  );
}
