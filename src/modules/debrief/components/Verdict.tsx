import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import {View} from 'react-native';
import {Badge} from '@components/Badge';
import {Typography} from '@components/Typography';
import type {Measure} from '../types';

/** A badge for a met or missed target; otherwise the reason that there is neither. */
export function Verdict({measure: {assessment, verdict}}: {measure: Measure}) {
  if (assessment !== 'met' && assessment !== 'missed') {
    return (
      <Typography
        variant="bodyMedium"
        color={assessment === 'unconfirmedOrder' ? 'warning' : 'muted'}>
        {verdict}
      </Typography>
    );
  }
  const isMet = assessment === 'met';
  return (
    <View className="flex-row">
      <Badge
        label={verdict}
        tone={isMet ? 'success' : 'warning'}
        icon={isMet ? Check : CircleAlert}
      />
    </View>
  );
}
