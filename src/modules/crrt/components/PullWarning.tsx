import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {View} from 'react-native';
import {Glyph} from '@components/Glyph';
import {Typography} from '@components/Typography';
import type {PullMessage} from '../helpers/describePull';

/** The strip along the bottom of the result card. */
export function PullWarning({
  title,
  detail,
  isCompact,
}: PullMessage & {isCompact: boolean}) {
  return (
    <View
      accessible
      role="alert"
      className={`flex-row gap-2 bg-warningTint px-4 ${
        isCompact ? 'py-1' : 'py-2'
      }`}>
      <Glyph icon={TriangleAlert} color="warning" size={18} />
      <View className="flex-1">
        <Typography variant="labelLarge" color="warning">
          {title}
        </Typography>
        {detail !== undefined && (
          <Typography
            variant={isCompact ? 'bodySmall' : 'bodyMedium'}
            color="warning">
            {detail}
          </Typography>
        )}
      </View>
    </View>
  );
}
