import {View} from 'react-native';
import {Touchable} from '@components/Touchable';
import {Typography} from '@components/Typography';

type Props = {label: string; onPress: () => void};

/** A small pill inside a full-size target, for the end of a row. */
export function RowButton({label, onPress}: Props) {
  return (
    <Touchable className="h-12 justify-center px-2" onPress={onPress}>
      <View className="rounded-sheet bg-brandTint px-3 py-1.5">
        <Typography variant="labelLarge" color="brand">
          {label}
        </Typography>
      </View>
    </Touchable>
  );
}
