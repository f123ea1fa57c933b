import type {ReactNode} from 'react';
import {View} from 'react-native';
import {Typography} from '@components/Typography';

type Props = {title: string; children: ReactNode};

export function SheetSection({title, children}: Props) {
  return (
    <View className="gap-2 border-t border-border pt-3">
      <Typography variant="labelLarge" color="muted" role="heading">
        {title}
      </Typography>
      {children}
    </View>
  );
}
