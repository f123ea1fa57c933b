import {useController, useFormContext} from 'react-hook-form';
import {View} from 'react-native';
import {ToggleRow} from '@components/ToggleRow';
import {Typography} from '@components/Typography';
import {describeVolumeStatus} from '../helpers/describeVolumeStatus';
import {describeVolume} from '../helpers/formatCrrt';
import {getOpenVolumes} from '../helpers/planTransitions';
import type {CrrtPlan} from '../types';

type Props = {plan: CrrtPlan; label: string; nowMs: number};

/** The `includedVolumeIds` of the enclosing FormProvider, as one switch per volume. */
export function IncludedVolumesField({plan, label, nowMs}: Props) {
  const {control} = useFormContext<{includedVolumeIds: string[]}>();
  const {field} = useController({control, name: 'includedVolumeIds'});
  const volumes = getOpenVolumes(plan);
  if (volumes.length === 0) {
    return null;
  }
  return (
    <View>
      <Typography variant="labelLarge" color="muted">
        {label}
      </Typography>
      {volumes.map(volume => (
        <ToggleRow
          key={volume.id}
          title={describeVolume(volume)}
          detail={describeVolumeStatus(volume, null, nowMs)}
          value={field.value.includes(volume.id)}
          onChange={isIncluded =>
            field.onChange(
              isIncluded
                ? [...field.value, volume.id]
                : field.value.filter(id => id !== volume.id),
            )
          }
        />
      ))}
    </View>
  );
}
