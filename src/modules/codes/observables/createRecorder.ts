import {
  createTimestamp,
  timestampSchema,
  type Timestamp,
} from '@helpers/timestamp';
import {createCompressionsContent} from '../helpers/createContent';
import {createMention} from '../helpers/createMention';
import {
  findClockSegment,
  getLatestState,
  getStateAt,
  type LogTime,
} from '../helpers/eventHistory';
import {isLateEntry, isStateContent} from '../helpers/eventPredicates';
import {addMention, createEvent} from '../helpers/eventUpdates';
import {findMergeTarget} from '../helpers/findMergeTarget';
import {impliesCompressionStart} from '../helpers/impliesCompressionStart';
import {findDoubleTap, startsNewEvent} from '../helpers/startsNewEvent';
import type {EventInput, LogEvent, Mention, RecordedEvent} from '../types';
import type {LogContext, LogWriter} from './createLogWriter';

export type Recorder = ReturnType<typeof createRecorder>;

function createResult(
  event: LogEvent,
  {id, source}: Pick<Mention, 'id' | 'source'>,
  status: RecordedEvent['status'],
): RecordedEvent {
  return {event, mentionId: id, source, status};
}

/** The one write path: defaults, duplicate merging and implied events for every source. */
export function createRecorder(context: LogContext, writer: LogWriter) {
  const {clock, createId, settingsStore} = context;
  const storedEvents = writer.getHistory().events;
  let clockSegment = storedEvents.at(-1)?.clockSegment ?? 0;
  let lastRecordedAtMs = storedEvents
    .filter(event => event.clockSegment === clockSegment)
    .flatMap(event => event.mentions)
    .reduce((latest, {recordedAt}) => Math.max(latest, recordedAt.epochMs), 0);

  /** Starts a new clock segment, and returns true, if the clock has moved back since the last mention. */
  function detectClockChange(): boolean {
    const nowMs = clock.getNowMs();
    const hasMovedBack = nowMs < lastRecordedAtMs;
    clockSegment += hasMovedBack ? 1 : 0;
    lastRecordedAtMs = nowMs;
    return hasMovedBack;
  }

  function buildMention(input: EventInput, time: LogTime): Mention {
    return createMention(
      {...input, id: input.id ?? createId()},
      timestampSchema.parse(time.occurredAt),
      {
        code: writer.getCode(),
        state: getStateAt(writer.getHistory(), time),
        settings: settingsStore.settings$.value,
        nowMs: clock.getNowMs(),
      },
    );
  }

  function saveMention(mention: Mention, time: LogTime): RecordedEvent {
    const history = writer.getHistory();
    const state = getStateAt(history, time);
    const target = isLateEntry(mention)
      ? null
      : findMergeTarget(history.events, state, mention, time.clockSegment);
    const tappedEvent =
      target ?? (isStateContent(mention.content) ? null : state.latestEntry);
    const firstTap = tappedEvent && findDoubleTap(tappedEvent, mention);
    if (tappedEvent && firstTap) {
      return createResult(tappedEvent, firstTap, 'duplicate');
    }
    if (target && !startsNewEvent(target, mention)) {
      const event = writer.saveEvent(addMention(target, mention), target);
      return createResult(event, mention, 'merged');
    }
    const position = writer.getNextPosition(time.clockSegment);
    const event = writer.saveEvent(createEvent(mention, position), null);
    return createResult(event, mention, 'created');
  }

  /** Logs the compression start that the mention of `cause` implies. */
  function restartCompressions(cause: RecordedEvent, occurredAt: Timestamp) {
    const mention = buildMention(
      {content: createCompressionsContent('start'), source: cause.source},
      {occurredAt, clockSegment},
    );
    const event = createEvent(mention, {
      ...writer.getNextPosition(clockSegment),
      impliedByMentionId: cause.mentionId,
    });
    writer.saveEvent(event, null);
  }

  function saveInput(input: EventInput, occurredAt: Timestamp): RecordedEvent {
    const history = writer.getHistory();
    const isLate = isLateEntry(input);
    const hasClockChanged = !isLate && detectClockChange();
    const time = {
      occurredAt,
      clockSegment: isLate
        ? findClockSegment(history.events, occurredAt.epochMs)
        : clockSegment,
    };
    const mention = buildMention(input, time);
    if (hasClockChanged) {
      mention.contextReasons.push('clockChanged');
    }
    const result = saveMention(mention, time);
    if (
      writer.getCode().status === 'active' &&
      result.status !== 'duplicate' &&
      impliesCompressionStart(getLatestState(history), result.event, mention)
    ) {
      restartCompressions(result, occurredAt);
    }
    return result;
  }

  function recordEvent(
    input: EventInput,
    occurredAt = createTimestamp(input.occurredAtMs ?? clock.getNowMs()),
  ): RecordedEvent {
    const {id, source} = input;
    const owner = id === undefined ? undefined : writer.findMentionOwner(id);
    if (id !== undefined && owner) {
      return createResult(writer.getEvent(owner.id), {id, source}, 'duplicate');
    }
    const result = writer.batchChanges(() => saveInput(input, occurredAt));
    if (result.status !== 'duplicate') {
      context.onRecord(result);
    }
    return result;
  }

  return {recordEvent, buildMention, restartCompressions};
}
