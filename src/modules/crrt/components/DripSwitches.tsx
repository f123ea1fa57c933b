import {View} from 'react-native';
import {ToggleRow} from '@components/ToggleRow';
import {formatMessage} from '@helpers/formatMessage';
import {messages} from '@locales/messages';
import {getBagStatus} from '@modules/bags/helpers/bagStatus';
import {describeBagStatus} from '@modules/bags/helpers/describeBag';
import type {Bag} from '@modules/bags/types';
import {formatRate} from '@modules/bags/helpers/formatInfusion';
import {setDripCounted} from '../helpers/planTransitions';
import type {PlanEditor} from '../hooks/usePlanEditor';
import {Caption} from './Caption';

const {io: text} = messages.crrt;

function describeIntake(bag: Bag, isSwitchedOn: boolean, nowMs: number) {
  const isRunning = getBagStatus(bag, nowMs).state === 'running';
  const status = isRunning
    ? formatRate(bag.rateMlH)
    : describeBagStatus(bag, nowMs);
  return isRunning && isSwitchedOn
    ? `+${status}`
    : formatMessage(text.notCounted, {status});
}

/** The bed's drips, each of which counts as intake while it runs and is switched on. */
export function DripSwitches({editor}: {editor: PlanEditor}) {
  const {drips, plan, nowMs, changePlan} = editor;
  if (drips.length === 0) {
    return null;
  }
  return (
    <View>
      <Caption>{text.dripsHint}</Caption>
      {drips.map(bag => {
        const isSwitchedOn = !plan.excludedBagIds.includes(bag.id);
        return (
          <ToggleRow
            key={bag.id}
            title={bag.name}
            detail={describeIntake(bag, isSwitchedOn, nowMs)}
            value={isSwitchedOn}
            onChange={isCounted =>
              changePlan(savedPlan =>
                setDripCounted(savedPlan, bag.id, isCounted),
              )
            }
          />
        );
      })}
    </View>
  );
}
