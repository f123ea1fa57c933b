import {formatMessage} from '@helpers/formatMessage';
import type {Timestamp} from '@helpers/timestamp';
import {messages} from '@locales/messages';
import {
  describeEvent,
  getOutcomeLabel,
} from '@modules/codes/helpers/describeEvent';
import {
  isDefibrillation,
  isUnconfirmedOrder,
} from '@modules/codes/helpers/eventPredicates';
import type {CodeLog} from '@modules/codes/types';
import {
  findInitialRhythm,
  getLiveEvents,
  isAdvancedAirway,
  isEpinephrineBolus,
} from './codeEvents';

const {milestones} = messages.debrief;

type Milestone = {title: string; time: Timestamp; offsetMs: number};

/** The start, the first of each key intervention, every ROSC and re-arrest, and the end. */
export function getMilestones(log: CodeLog): Milestone[] {
  const {code} = log;
  const liveEvents = getLiveEvents(log);
  const events = liveEvents.filter(event => !isUnconfirmedOrder(event));
  const initialRhythm = findInitialRhythm(liveEvents);
  const firstEvents = [
    initialRhythm,
    events.find(isDefibrillation),
    events.find(isEpinephrineBolus),
    events.find(({type}) => type === 'access'),
    events.find(isAdvancedAirway),
  ];
  const createMilestone = (title: string, time: Timestamp) => ({
    title,
    time,
    offsetMs: time.epochMs - code.startedAt.epochMs,
  });
  const eventMilestones = events
    .filter(
      event =>
        event.type === 'rosc' ||
        event.isRearrest ||
        firstEvents.includes(event),
    )
    .map(event =>
      createMilestone(
        event === initialRhythm
          ? formatMessage(milestones.initialRhythm, {rhythm: event.label})
          : describeEvent(event),
        event.occurredAt,
      ),
    );
  const endMilestones =
    code.status === 'ended'
      ? [
          createMilestone(
            formatMessage(milestones.ended, {
              outcome: getOutcomeLabel(code.outcome),
            }),
            code.endedAt,
          ),
        ]
      : [];
  return [
    createMilestone(milestones.started, code.startedAt),
    ...eventMilestones,
    ...endMilestones,
  ];
}
