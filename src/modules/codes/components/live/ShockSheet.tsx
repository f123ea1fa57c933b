import Zap from 'lucide-react-native/icons/zap';
import {useState, type ReactNode} from 'react';
import {ActionButton} from '@components/ActionButton';
import {SheetLayout} from '@components/sheet/SheetLayout';
import {useSheet} from '@components/sheet/useSheet';
import {formatMessage} from '@helpers/formatMessage';
import {messages} from '@locales/messages';
import type {EventContent} from '../../eventContent';
import {createShockContent} from '../../helpers/createContent';
import {getNextEnergyJ} from '../../helpers/defaultAmounts';
import type {CodeLogStore} from '../../observables/createCodeLogStore';
import {EnergyPicker} from '../forms/EnergyPicker';
import {useEventForm} from '../forms/useEventForm';

const text = messages.liveCode.shock;

type Props = {
  store: CodeLogStore;
  isSynchronized?: boolean;
  /** Replaces "Shock {number}". */
  titleTemplate?: string;
  headerAction?: ReactNode;
  /** Runs before the shock is logged. */
  onDeliver?: () => void;
};

/** The energy picker. The shock takes the time of "Shock delivered". */
export function ShockSheet({
  store,
  isSynchronized = false,
  titleTemplate = text.title,
  headerAction,
  onDeliver,
}: Props) {
  const {closeSheet} = useSheet();
  // Frozen, so that the title does not count this shock while the sheet closes.
  const [state] = useState(store.log$.value.state);
  const form = useEventForm(
    createShockContent(getNextEnergyJ(state), {isSynchronized}),
  );

  function recordShock(content: EventContent) {
    onDeliver?.();
    store.recordEvent({content, source: 'tap'});
    closeSheet();
  }

  const defibrillationSubtitle = state.roscEvent ? text.endsRosc : undefined;
  return (
    <SheetLayout
      title={
        isSynchronized
          ? messages.codes.labels.cardioversion
          : formatMessage(titleTemplate, {number: state.shockCount + 1})
      }
      subtitle={isSynchronized ? text.synchronized : defibrillationSubtitle}
      headerAction={headerAction}
      footer={
        <ActionButton
          isLarge
          variant="danger"
          icon={Zap}
          label={text.delivered}
          onPress={form.handleSubmit(recordShock)}
        />
      }>
      <EnergyPicker form={form} />
    </SheetLayout>
  );
}
