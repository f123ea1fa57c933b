import {View} from 'react-native';
import {Touchable} from '@components/Touchable';
import {Typography} from '@components/Typography';
import {useIsCompact} from './screenSizes';

type Props = {label: string; onPress: () => void};

/** A small pill inside a full-size target, for the end of a row. */
export function RowButton({label, onPress}: Props) {
  const isCompact = useIsCompact();
  return (
    <Touchable className="h-12 justify-center px-1" onPress={onPress}>
      <View
        className={`rounded-sheet bg-brandTint py-1.5 ${
          isCompact ? 'px-2' : 'px-3'
        }`}>
        <Typography
          variant={isCompact ? 'labelMedium' : 'labelLarge'}
          color="brand">
          {label}
        </Typography>
      </View>
    </Touchable>
  );
}
