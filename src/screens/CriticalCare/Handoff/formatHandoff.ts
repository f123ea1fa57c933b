import {formatMessage} from '@helpers/formatMessage';
import {formatQuantity} from '@helpers/formatNumber';
import {formatClockTime, formatIsoDate} from '@helpers/formatTimestamp';
import {createTimestamp} from '@helpers/timestamp';
import {messages} from '@locales/messages';
import {
  getRemainingMl,
  sortBagsByUrgency,
} from '@modules/bags/helpers/bagStatus';
import {
  describeBagContents,
  describeBagRate,
  describeFinishTime,
  describeRemainingVolume,
} from '@modules/bags/helpers/describeBag';
import type {BagKind} from '@modules/bags/types';
import {describeSchedule} from '@modules/reminders/helpers/formatReminder';
import {
  getReminderStatus,
  sortReminders,
} from '@modules/reminders/helpers/reminderSchedule';
import {formatCrrtSection} from './formatCrrtSection';
import {convertToAscii} from './convertToAscii';
import type {Handoff} from './types';

const {handoff: text} = messages;

function formatBags({bed, bags, nowMs}: Handoff, kind: BagKind): string[] {
  return sortBagsByUrgency(
    bags.filter(bag => bag.bedId === bed.id && bag.kind === kind),
  ).flatMap(bag => {
    const volume = describeRemainingVolume(bag, getRemainingMl(bag, nowMs));
    const finishTime = describeFinishTime(bag, nowMs);
    return [
      `- ${bag.name}: ${convertToAscii(describeBagContents(bag))}`,
      `  ${convertToAscii(describeBagRate(bag, bed.weightKg))}`,
      `  ${finishTime === null ? volume : `${volume}. ${finishTime}`}`,
    ];
  });
}

function formatReminders({bed, reminders, nowMs}: Handoff): string[] {
  return sortReminders(reminders)
    .filter(reminder => reminder.bedId === bed.id && !reminder.done)
    .map(reminder => {
      const parts = describeSchedule(reminder, nowMs);
      if (getReminderStatus(reminder, nowMs) === 'overdue') {
        parts.push(text.overdue);
      }
      return `- ${reminder.title}: ${parts.join(', ')}`;
    });
}

/** One bed as plain text. Everything but the users' own words is ASCII. */
export function formatHandoff(handoff: Handoff): {title: string; text: string} {
  const {label, weightKg} = handoff.bed;
  const now = createTimestamp(handoff.nowMs);
  const title = formatMessage(text.title, {bed: label});
  const header = [
    title,
    formatMessage(text.createdAt, {
      date: formatIsoDate(now),
      time: formatClockTime(now),
    }),
  ];
  if (weightKg !== null) {
    header.push(
      formatMessage(text.weight, {weight: formatQuantity(weightKg, 'kg')}),
    );
  }
  const sections = [
    [text.dripsHeading, ...formatBags(handoff, 'drip')],
    [text.crrtHeading, ...formatCrrtSection(handoff)],
    [text.crrtBagsHeading, ...formatBags(handoff, 'crrt')],
    [text.remindersHeading, ...formatReminders(handoff)],
  ].filter(lines => lines.length > 1);
  const blocks =
    sections.length > 0
      ? [header, ...sections, [text.footer]]
      : [header, [text.empty]];
  return {title, text: blocks.map(lines => lines.join('\n')).join('\n\n')};
}
