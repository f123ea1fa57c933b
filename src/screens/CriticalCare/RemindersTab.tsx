import Bell from 'lucide-react-native/icons/bell';
import Plus from 'lucide-react-native/icons/plus';
import {memo} from 'react';
import {FlatList, View} from 'react-native';
import {ActionButton} from '@components/ActionButton';
import {EmptyState} from '@components/EmptyState';
import {useSheet} from '@components/sheet/useSheet';
import {Typography} from '@components/Typography';
import {messages} from '@locales/messages';
import type {Bed} from '@modules/beds/types';
import {ReminderCard} from '@modules/reminders/components/ReminderCard';
import {ReminderSheet} from '@modules/reminders/components/ReminderSheet';
import {useBedReminders} from '@modules/reminders/hooks/useBedReminders';
import {useReminderActions} from '@modules/reminders/hooks/useReminderActions';
import type {Reminder} from '@modules/reminders/types';

const {reminders: text} = messages;

/** Fills the tallest phone. */
const INITIAL_CARD_COUNT = 7;

export const RemindersTab = memo(function RemindersTabView({bed}: {bed: Bed}) {
  const reminders = useBedReminders(bed.id);
  const actions = useReminderActions();
  const {openSheet} = useSheet();
  const doneReminders = reminders.filter(reminder => reminder.done);

  function openReminder(reminder?: Reminder) {
    openSheet(<ReminderSheet bed={bed} reminder={reminder} />);
  }

  return (
    <View className="flex-1">
      <FlatList
        data={reminders}
        initialNumToRender={INITIAL_CARD_COUNT}
        contentContainerClassName="grow gap-2 px-4 pb-2"
        ListEmptyComponent={
          <EmptyState
            icon={Bell}
            title={text.emptyTitle}
            detail={text.emptyDetail}
          />
        }
        renderItem={({item}) => (
          <>
            {item === doneReminders[0] && (
              <View className="flex-row items-center justify-between">
                <Typography role="heading" variant="labelLarge" color="muted">
                  {messages.common.done}
                </Typography>
                <ActionButton
                  variant="text"
                  label={text.clear}
                  aria-label={text.clearDone}
                  onPress={() => actions.clearReminders(doneReminders)}
                />
              </View>
            )}
            <ReminderCard
              reminder={item}
              actions={actions}
              onEdit={openReminder}
            />
          </>
        )}
      />
      <View className="px-4 pb-3 pt-2">
        <ActionButton
          isLarge
          icon={Plus}
          label={text.add}
          onPress={() => openReminder()}
        />
      </View>
    </View>
  );
});
