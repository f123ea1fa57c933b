import {startOfMinute} from 'date-fns/startOfMinute';
import Plus from 'lucide-react-native/icons/plus';
import {ActionButton} from '@components/ActionButton';
import {useSheet} from '@components/sheet/useSheet';
import {useServices} from '@hooks/useServices';
import {messages} from '@locales/messages';
import {
  getNextDefaultDose,
  getNextEnergyJ,
} from '@modules/codes/helpers/defaultAmounts';
import {getEventBounds} from '@modules/codes/helpers/timeBounds';
import type {CodeLogStore} from '@modules/codes/observables/createCodeLogStore';
import {useSettings} from '@modules/settings/hooks/useSettings';
import {AddEventSheet} from './AddEventSheet';
import {createEventMenu} from './eventMenu';

export function AddPastEventButton({store}: {store: CodeLogStore}) {
  const {clock} = useServices();
  const {openSheet, closeSheet} = useSheet();
  const settings = useSettings();

  function openMenu() {
    const {code, state} = store.log$.value;
    const {earliest, latest} = getEventBounds(code, clock.getNowMs());
    // Whole minutes, so that picking an hour and a minute leaves no stray seconds.
    const epochMs = startOfMinute(latest.epochMs).getTime();
    const menu = createEventMenu({
      getDefaultDose: drugId => getNextDefaultDose(state, settings, drugId),
      energyJ: getNextEnergyJ(state),
    });
    openSheet(
      <AddEventSheet
        store={store}
        menu={menu}
        initialTime={
          epochMs < earliest.epochMs ? earliest : {...latest, epochMs}
        }
        onDone={closeSheet}
      />,
    );
  }

  return (
    <ActionButton
      variant="tonal"
      className="flex-1"
      icon={Plus}
      label={messages.codeLog.addPastEvent}
      onPress={openMenu}
    />
  );
}
