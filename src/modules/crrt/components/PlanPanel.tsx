import type {ReactNode} from 'react';
import {View} from 'react-native';
import {Panel} from '@components/Panel';
import {Typography} from '@components/Typography';

type Props = {
  title: string;
  /** Content at the end of the title row. */
  accessory?: ReactNode;
  children: ReactNode;
};

export function PlanPanel({title, accessory, children}: Props) {
  return (
    <Panel className="gap-3 p-4">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Typography role="heading" variant="titleLarge" className="shrink">
          {title}
        </Typography>
        {accessory}
      </View>
      {children}
    </Panel>
  );
}
