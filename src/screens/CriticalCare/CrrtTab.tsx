import {memo} from 'react';
import {View} from 'react-native';
import {ScrollContent} from '@components/ScrollContent';
import {CrrtBags} from '@modules/bags/components/CrrtBags';
import type {Bed} from '@modules/beds/types';
import {BreakdownPanel} from '@modules/crrt/components/BreakdownPanel';
import {GoalPanel} from '@modules/crrt/components/GoalPanel';
import {IoPanel} from '@modules/crrt/components/IoPanel';
import {PlanActions} from '@modules/crrt/components/PlanActions';
import {PullCard} from '@modules/crrt/components/PullCard';
import {VolumesPanel} from '@modules/crrt/components/VolumesPanel';
import {usePlanEditor} from '@modules/crrt/hooks/usePlanEditor';

/** Render it with `key={bed.id}`: its form belongs to one bed. */
export const CrrtTab = memo(function CrrtTabView({bed}: {bed: Bed}) {
  const editor = usePlanEditor(bed);
  return (
    <View className="flex-1 gap-3">
      <View className="px-4">
        <PullCard editor={editor} />
      </View>
      <ScrollContent>
        <GoalPanel editor={editor} />
        <IoPanel editor={editor} />
        <VolumesPanel editor={editor} />
        <CrrtBags bed={bed} />
        <BreakdownPanel editor={editor} />
        <PlanActions editor={editor} />
      </ScrollContent>
    </View>
  );
});
