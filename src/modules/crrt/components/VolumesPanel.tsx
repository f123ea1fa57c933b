import Plus from 'lucide-react-native/icons/plus';
import {View} from 'react-native';
import {ActionButton} from '@components/ActionButton';
import {useSheet} from '@components/sheet/useSheet';
import {messages} from '@locales/messages';
import {isVolumeCounted} from '../helpers/calculatePull';
import {putVolume} from '../helpers/planTransitions';
import {useCrrtStore} from '../hooks/useCrrtStore';
import type {PlanEditor} from '../hooks/usePlanEditor';
import type {ScheduledVolume} from '../types';
import {Caption} from './Caption';
import {PlanPanel} from './PlanPanel';
import {VolumeRow} from './VolumeRow';
import {VolumeSheet} from './VolumeSheet';

const {volumes: text} = messages.crrt;

export function VolumesPanel({editor}: {editor: PlanEditor}) {
  const {plan, nowMs, changePlan} = editor;
  const store = useCrrtStore();
  const {openSheet} = useSheet();

  function openVolume(volume?: ScheduledVolume) {
    openSheet(<VolumeSheet volume={volume} onChangePlan={changePlan} />);
  }

  function markGiven(volume: ScheduledVolume) {
    const nextPlan = putVolume(plan, {...volume, status: 'given'});
    // A volume that already counts leaves the pull as it is, so it needs no new balance.
    if (plan.window && isVolumeCounted(volume, plan.window)) {
      store.savePlan(nextPlan);
    } else {
      changePlan(() => nextPlan);
    }
  }

  return (
    <PlanPanel
      title={text.title}
      accessory={
        <ActionButton
          variant="text"
          icon={Plus}
          label={messages.common.add}
          aria-label={text.add}
          onPress={() => openVolume()}
          className="-my-3 -mr-3"
        />
      }>
      {plan.scheduledVolumes.length === 0 ? (
        <Caption>{text.empty}</Caption>
      ) : (
        <View>
          {plan.scheduledVolumes.map(volume => (
            <VolumeRow
              key={volume.id}
              volume={volume}
              window={plan.window}
              nowMs={nowMs}
              onEdit={() => openVolume(volume)}
              onGiven={() => markGiven(volume)}
            />
          ))}
        </View>
      )}
    </PlanPanel>
  );
}
