import {createTimestamp, type Timestamp} from '@helpers/timestamp';
import {SECOND_MS} from '@helpers/timeUnits';
import {EPINEPHRINE_ID} from '@modules/catalog/helpers/drugs';
import type {Settings} from '@modules/settings/types';
import type {EventContent} from '../eventContent';
import type {
  Code,
  CodeState,
  EventInput,
  Mention,
  ReviewReason,
} from '../types';
import {removeAmount} from './amounts';
import {getNextDefaultDose, getNextEnergyJ} from './defaultAmounts';
import {isArrestSign, isClinical, isDefibrillation} from './eventPredicates';
import {getEventContent} from './eventUpdates';

/** The clocks of the watch and the phone can differ by this much without a flag. */
const CLOCK_TOLERANCE_MS = 2 * SECOND_MS;

type MentionContext = {
  code: Code;
  /** The state at the mention's time. */
  state: CodeState;
  settings: Settings;
  nowMs: number;
};

type Statement = Pick<
  Mention,
  'content' | 'source' | 'hasUnconvertedAmount' | 'usesDefaultDose'
>;

function isParsed({source}: Statement): boolean {
  return source === 'voice' || source === 'noteConversion';
}

function isEpinephrineInRosc({content}: Statement, state: CodeState): boolean {
  return (
    content.type === 'drug' &&
    content.catalogId === EPINEPHRINE_ID &&
    state.roscEvent !== null
  );
}

/** The number beside an infusion is its rate or its bag's content, which `rawTranscript` keeps. */
export function getChartedContent(statement: Statement): EventContent {
  const {content} = statement;
  return content.type === 'drug' && content.isInfusion && isParsed(statement)
    ? removeAmount(content)
    : content;
}

/** True where a default would invent a dose. */
function isDefaultWithheld(statement: Statement, state: CodeState): boolean {
  const {content} = statement;
  return (
    content.type === 'drug' &&
    isParsed(statement) &&
    (content.isInfusion ||
      statement.hasUnconvertedAmount === true ||
      isEpinephrineInRosc(statement, state))
  );
}

/** A form's content is charted as entered, so a blank dose stays blank. */
export function getDefaultAmount(
  statement: Statement,
  state: CodeState,
  settings: Settings,
): number | null {
  const {content, source, usesDefaultDose} = statement;
  if (isDefibrillation(content) && source === 'watch') {
    return getNextEnergyJ(state);
  }
  const acceptsDefault =
    isParsed(statement) || source === 'watch' || usesDefaultDose;
  return content.type === 'drug' &&
    !content.isInfusion &&
    acceptsDefault &&
    !isDefaultWithheld(statement, state)
    ? getNextDefaultDose(state, settings, content.catalogId)
    : null;
}

function getContextReasons(
  statement: Statement,
  occurredAtMs: number,
  {code, state, nowMs}: MentionContext,
): ReviewReason[] {
  const {content, source} = statement;
  if (!isClinical(content)) {
    return [];
  }
  const reasons: ReviewReason[] = [];
  if (isDefaultWithheld(statement, state)) {
    reasons.push('missingDose');
  }
  const isHandsFree = source === 'voice' || source === 'watch';
  const contradictsRosc =
    (isHandsFree && isArrestSign(content) && !state.isPulseCheckPending) ||
    (source === 'watch' && isEpinephrineInRosc(statement, state));
  if (state.roscEvent !== null && contradictsRosc) {
    reasons.push('duringRosc');
  }
  if (
    occurredAtMs < code.startedAt.epochMs - CLOCK_TOLERANCE_MS ||
    occurredAtMs > (code.endedAt?.epochMs ?? nowMs) + CLOCK_TOLERANCE_MS
  ) {
    reasons.push('outsideCode');
  } else if (isHandsFree && code.status === 'ended') {
    reasons.push('afterEnd');
  }
  return reasons;
}

/** Throws if `input.content` is invalid, so that no unreadable record is written. */
export function createMention(
  input: EventInput & {id: string},
  occurredAt: Timestamp,
  context: MentionContext,
): Mention {
  const statement = {
    kind: 'completion' as const,
    ...input.cues,
    content: getEventContent(getChartedContent(input)),
    source: input.source,
    usesDefaultDose: input.usesDefaultDose,
  };
  return {
    ...statement,
    id: input.id,
    occurredAt,
    recordedAt: createTimestamp(context.nowMs),
    rawTranscript: input.rawTranscript ?? null,
    defaultAmount: getDefaultAmount(statement, context.state, context.settings),
    contextReasons: getContextReasons(statement, occurredAt.epochMs, context),
  };
}
