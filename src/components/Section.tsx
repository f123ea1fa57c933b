import {Children, Fragment, type ReactNode} from 'react';
import {View} from 'react-native';
import {Divider} from 'react-native-paper';
import {Panel} from './Panel';
import {Typography} from './Typography';

type Props = {title?: string; children: ReactNode};

/** A titled card whose children are rows, separated by dividers. */
export function Section({title, children}: Props) {
  return (
    <View className="gap-2">
      {title !== undefined && (
        <Typography variant="labelLarge" color="muted" role="heading">
          {title}
        </Typography>
      )}
      <Panel className="px-4 py-1">
        {Children.toArray(children).map((row, index) => (
          <Fragment key={index}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </Panel>
    </View>
  );
}
