// The timer and alert rules, restated from the product's behavior. It imports nothing from the app.

const CYCLE_MS = 120_000;
/** In the foreground, the app withdraws a notification this long before it is due. */
const WITHDRAWAL_LEAD_MS = 2000;

function getAnchors(events) {
  const anchors = {status: 'notStarted', isRosc: false, doseTimesMs: []};
  const liveEvents = events
    .filter(event => event.voidedAt === null)
    .sort(
      (first, second) =>
        first.occurredAt.epochMs - second.occurredAt.epochMs ||
        first.sequence - second.sequence,
    );
  for (const {type, action, catalogId, isInfusion, occurredAt} of liveEvents) {
    const sinceMs = occurredAt.epochMs;
    if (action === 'start') {
      Object.assign(anchors, {status: 'running', sinceMs, isRosc: false});
    } else if (action === 'pause' || type === 'rosc') {
      anchors.isRosc ||= type === 'rosc';
      if (anchors.status !== 'paused') {
        Object.assign(anchors, {status: 'paused', sinceMs});
      }
    } else if (catalogId === 'epinephrine' && !isInfusion) {
      anchors.doseTimesMs.push(sinceMs);
    }
  }
  return anchors;
}

/** What the timers read, and the delay until each pending notification, at `nowMs`. */
export function predictReadings({events, intervalMin, isForeground, nowMs}) {
  const {status, sinceMs, isRosc, doseTimesMs} = getAnchors(events);
  const hasDose = doseTimesMs.length > 0;
  const doseAgeMs = hasDose ? nowMs - doseTimesMs.at(-1) : null;
  const delaysMs = {
    compression: status === 'running' ? sinceMs + CYCLE_MS - nowMs : null,
    epinephrine: hasDose && !isRosc ? intervalMin * 60_000 - doseAgeMs : null,
  };
  return {
    status,
    cycleRemainingMs: delaysMs.compression,
    pausedMs: status === 'paused' ? nowMs - sinceMs : null,
    doseCount: doseTimesMs.length,
    doseAgeMs,
    isDoseDue: delaysMs.epinephrine !== null && delaysMs.epinephrine <= 0,
    notifications: Object.entries(delaysMs).filter(
      ([, delayMs]) => delayMs > (isForeground ? WITHDRAWAL_LEAD_MS : 0),
    ),
  };
}
