import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Circle from 'lucide-react-native/icons/circle';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import {View} from 'react-native';
import {ActionButton} from '@components/ActionButton';
import {Badge} from '@components/Badge';
import {GlyphButton} from '@components/GlyphButton';
import {Panel} from '@components/Panel';
import {Touchable} from '@components/Touchable';
import {Typography} from '@components/Typography';
import {formatMessage} from '@helpers/formatMessage';
import {MINUTE_MS} from '@helpers/timeUnits';
import {useNowMs} from '@hooks/useNowMs';
import {messages} from '@locales/messages';
import {describeSchedule, formatCountdown} from '../helpers/formatReminder';
import {
  getAlertTimeMs,
  getReminderStatus,
  SNOOZE_DURATION_MIN,
} from '../helpers/reminderSchedule';
import type {ReminderActions} from '../hooks/useReminderActions';
import type {Reminder} from '../types';

const {reminders: text} = messages;

type Props = {
  reminder: Reminder;
  actions: ReminderActions;
  onEdit: (reminder: Reminder) => void;
};

export function ReminderCard({reminder, actions, onEdit}: Props) {
  const {title, done, dueAt} = reminder;
  const alertTimeMs = getAlertTimeMs(reminder);
  const nowMs = useNowMs(MINUTE_MS, alertTimeMs);
  const isOverdue = getReminderStatus(reminder, nowMs) === 'overdue';

  return (
    <Panel className="py-2 pl-2 pr-4">
      <View className="flex-row items-start gap-1">
        <GlyphButton
          role="checkbox"
          aria-checked={done}
          label={formatMessage(text.markDone, {title})}
          icon={done ? CircleCheck : Circle}
          color={done ? 'success' : 'muted'}
          onPress={() => actions.toggleDone(reminder)}
        />
        <Touchable
          accessibilityHint={text.edit}
          onPress={() => onEdit(reminder)}
          className="min-h-12 flex-1 gap-1 pb-2 pt-3">
          <Typography
            variant="titleMedium"
            color={done ? 'muted' : 'foreground'}>
            {title}
          </Typography>
          <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
            {!done && (
              <Badge
                tone={isOverdue ? 'danger' : 'muted'}
                icon={isOverdue ? CircleAlert : Clock}
                // A snooze does not reduce how overdue the task is.
                label={formatCountdown(
                  isOverdue ? dueAt.epochMs : alertTimeMs,
                  nowMs,
                )}
              />
            )}
            <Typography variant="bodyMedium" color="muted" className="shrink">
              {describeSchedule(reminder, nowMs).join(' · ')}
            </Typography>
          </View>
        </Touchable>
      </View>
      {isOverdue && (
        <View className="flex-row flex-wrap gap-2 pb-2 pl-2">
          <ActionButton
            variant="secondary"
            icon={AlarmClock}
            label={formatMessage(text.snooze, {minutes: SNOOZE_DURATION_MIN})}
            onPress={() => actions.snoozeReminder(reminder)}
            className="grow"
          />
          <ActionButton
            label={messages.common.done}
            onPress={() => actions.toggleDone(reminder)}
            className="grow"
          />
        </View>
      )}
    </Panel>
  );
}
