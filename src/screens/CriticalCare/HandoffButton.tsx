import Share from 'lucide-react-native/icons/share';
import {ActionButton} from '@components/ActionButton';
import {useSheet} from '@components/sheet/useSheet';
import {useShowToast} from '@components/ToastProvider';
import {formatMessage} from '@helpers/formatMessage';
import {useServices} from '@hooks/useServices';
import {messages} from '@locales/messages';
import {useBagStore} from '@modules/bags/hooks/useBagStore';
import type {Bed} from '@modules/beds/types';
import {useCrrtStore} from '@modules/crrt/hooks/useCrrtStore';
import {useReminderStore} from '@modules/reminders/hooks/useReminderStore';
import {useSettings} from '@modules/settings/hooks/useSettings';
import {formatHandoff} from './Handoff/formatHandoff';

export function HandoffButton({bed}: {bed: Bed}) {
  const {clock, sharing} = useServices();
  const bagStore = useBagStore();
  const crrtStore = useCrrtStore();
  const reminderStore = useReminderStore();
  const {crrtPullLimitMlKgH} = useSettings();
  const {closeSheet} = useSheet();
  const showToast = useShowToast();

  function shareHandoff() {
    const handoff = formatHandoff({
      bed,
      bags: bagStore.bags$.value,
      plan: crrtStore.getPlan(bed.id),
      reminders: reminderStore.reminders$.value,
      limitMlKgH: crrtPullLimitMlKgH,
      nowMs: clock.getNowMs(),
    });
    sharing
      .shareText(handoff)
      .catch(() => showToast({message: messages.common.shareFailed}));
  }

  return (
    <ActionButton
      isLarge
      variant="tonal"
      icon={Share}
      label={formatMessage(messages.handoff.share, {bed: bed.label})}
      onPress={() => closeSheet(shareHandoff)}
    />
  );
}
