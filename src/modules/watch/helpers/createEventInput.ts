import {SECOND_MS} from '@helpers/timeUnits';
import {messages} from '@locales/messages';
import {EPINEPHRINE_ID} from '@modules/catalog/helpers/drugs';
import type {EventContent} from '@modules/codes/eventContent';
import {
  createDrugContent,
  createNamedProcedureContent,
  createPulseCheckContent,
  createShockContent,
} from '@modules/codes/helpers/createContent';
import type {CodeLog, EventInput} from '@modules/codes/types';
import type {WatchEvent} from '../types';

/** A pulse check lasts about 10 s, so an older one is already over. */
const MAX_PULSE_CHECK_AGE_MS = 10 * SECOND_MS;

/** True if pausing at `occurredAt` would misstate what the team is doing at `nowMs`. */
function isPulseCheckLate(
  {occurredAt}: WatchEvent,
  {code, state: {compressions, roscEvent}}: CodeLog,
  nowMs: number,
): boolean {
  const hasRestartedSince =
    compressions.status === 'running' && compressions.sinceMs > occurredAt;
  const hasRoscSince =
    roscEvent !== null && roscEvent.occurredAt.epochMs > occurredAt;
  return (
    code.status === 'ended' ||
    // A time far ahead would sort after the restart, and keep the timer paused.
    Math.abs(nowMs - occurredAt) > MAX_PULSE_CHECK_AGE_MS ||
    hasRestartedSince ||
    hasRoscSince
  );
}

function createContent(
  event: WatchEvent,
  log: CodeLog,
  nowMs: number,
): EventContent {
  switch (event.action) {
    case 'epinephrine':
      return createDrugContent(EPINEPHRINE_ID);
    case 'shock':
      return createShockContent();
    case 'pulseCheck':
      // A procedure is charted without affecting the compression timer.
      return isPulseCheckLate(event, log, nowMs)
        ? createNamedProcedureContent(messages.codes.labels.pulseCheck)
        : createPulseCheckContent();
  }
}

/** The dose and energy are left blank: `recordEvent` applies the defaults. */
export function createEventInput(
  event: WatchEvent,
  log: CodeLog,
  nowMs: number,
): EventInput {
  return {
    id: event.id,
    source: 'watch',
    occurredAtMs: event.occurredAt,
    content: createContent(event, log, nowMs),
  };
}
