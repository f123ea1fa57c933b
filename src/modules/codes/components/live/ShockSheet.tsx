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
import {getActiveMentions} from '../../helpers/eventPredicates';
import {getAmountMentions} from '../../helpers/resolveMentions';
import {getShockNumber} from '../../helpers/sheetDefaults';
import type {CodeLogStore} from '../../observables/createCodeLogStore';
import {EnergyPicker} from '../forms/EnergyPicker';
import {useEventForm} from '../forms/useEventForm';
import {useHandsFreeShock} from './useHandsFreeShock';
import {useOpenedAtMs} from './useOpenedAtMs';

const text = messages.liveCode.shock;

type Props = {
  store: CodeLogStore;
  isSynchronized?: boolean;
  /** Replaces "Shock {number}". */
  titleTemplate?: string;
  headerAction?: ReactNode;
  /** Runs when the shock is delivered, before a tapped one is logged. */
  onDeliver?: () => void;
};

/** The energy picker. The shock takes the time of "Shock delivered", whether tapped or spoken. */
export function ShockSheet({
  store,
  isSynchronized = false,
  titleTemplate = text.title,
  headerAction,
  onDeliver,
}: Props) {
  const {closeSheet} = useSheet();
  const openedAtMs = useOpenedAtMs();
  // Frozen, so that the title does not count this shock while the sheet closes.
  const [log] = useState(store.log$.value);
  const {state} = log;
  const form = useEventForm(
    createShockContent(getNextEnergyJ(state), {isSynchronized}),
  );

  function recordShock(content: EventContent) {
    onDeliver?.();
    store.recordEvent({content, source: 'tap'});
    closeSheet();
  }

  useHandsFreeShock(openedAtMs, isSynchronized, shock => {
    onDeliver?.();
    // An energy that the user picked is charted, unless another was spoken. A mere prefill is not.
    const isEnergySpoken =
      getAmountMentions(getActiveMentions(shock)).length > 0;
    if (form.isAmountChosen && form.content && !isEnergySpoken) {
      store.recordEvent({
        content: form.content,
        source: 'tap',
        occurredAtMs: shock.occurredAt.epochMs,
      });
    }
    closeSheet();
  });

  const defibrillationSubtitle = state.roscEvent ? text.endsRosc : undefined;
  return (
    <SheetLayout
      title={
        isSynchronized
          ? messages.codes.labels.cardioversion
          : formatMessage(titleTemplate, {
              number: getShockNumber(log, openedAtMs),
            })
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
