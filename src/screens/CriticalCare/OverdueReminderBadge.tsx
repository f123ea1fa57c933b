import BellRing from 'lucide-react-native/icons/bell-ring';
import {View} from 'react-native';
import {Badge} from '@components/Badge';
import {formatCount} from '@helpers/formatMessage';
import {MINUTE_MS} from '@helpers/timeUnits';
import {useNowMs} from '@hooks/useNowMs';
import {messages} from '@locales/messages';
import {getReminderStatus} from '@modules/reminders/helpers/reminderSchedule';
import {useBedReminders} from '@modules/reminders/hooks/useBedReminders';

export function OverdueReminderBadge({bedId}: {bedId: string}) {
  const nowMs = useNowMs(MINUTE_MS);
  const overdueCount = useBedReminders(bedId).filter(
    reminder => getReminderStatus(reminder, nowMs) === 'overdue',
  ).length;
  if (overdueCount === 0) {
    return null;
  }
  return (
    <View className="w-full flex-row pt-1">
      <Badge
        tone="danger"
        icon={BellRing}
        label={formatCount(
          messages.criticalCare.overdueReminders,
          overdueCount,
        )}
      />
    </View>
  );
}
