import CircleAlert from 'lucide-react-native/icons/circle-alert';
import {View} from 'react-native';
import {Glyph} from '../Glyph';
import {Typography} from '../Typography';

export function FieldError({message}: {message: string | undefined}) {
  if (message === undefined) {
    return null;
  }
  return (
    <View accessible role="alert" className="flex-row gap-1 px-1 pt-1">
      <View className="pt-0.5">
        <Glyph icon={CircleAlert} color="danger" size={16} />
      </View>
      <Typography variant="bodyMedium" color="danger" className="flex-1">
        {message}
      </Typography>
    </View>
  );
}
