import {View, type ViewProps} from 'react-native';

/** A rounded card on the screen's background. The caller sets the padding. */
export function Panel({className = '', ...viewProps}: ViewProps) {
  return (
    <View
      className={`overflow-hidden rounded-card bg-surface ${className}`}
      {...viewProps}
    />
  );
}
