import type {ComponentType} from 'react';
import type * as NativePicker from '@react-native-community/datetimepicker';
import {format} from 'date-fns/format';
import {set} from 'date-fns/set';
import {View} from 'react-native';
import {Touchable} from '@components/Touchable';
import {Typography} from '@components/Typography';
import {useColors} from '@hooks/useColors';
import {messages} from '@locales/messages';
import type {DateTimePickerProps} from '@services/DateTimePicker';
import type {DevicePlatform} from './DevicePlatform';

/** UIDatePicker has no 24-hour option; its locale selects the hour cycle. */
const IOS_24_HOUR_LOCALE = 'en_GB';

const ANDROID_MODES = {
  time: {pattern: 'HH:mm', hint: messages.device.changeTimeHint},
  date: {pattern: 'EEE d MMM', hint: messages.device.changeDateHint},
};

/** The platforms differ in which of the other fields they reset. */
function mergePickedDate(
  {mode, value}: DateTimePickerProps,
  picked: Date,
): Date {
  return mode === 'time'
    ? set(value, {hours: picked.getHours(), minutes: picked.getMinutes()})
    : set(value, {
        year: picked.getFullYear(),
        month: picked.getMonth(),
        date: picked.getDate(),
      });
}

export function createDateTimePicker(
  library: typeof NativePicker,
  platform: DevicePlatform,
): ComponentType<DateTimePickerProps> {
  const {default: NativeDateTimePicker, DateTimePickerAndroid} = library;

  function CompactPicker(props: DateTimePickerProps) {
    const colors = useColors();
    return (
      <View className="min-h-12 justify-center">
        <NativeDateTimePicker
          display="compact"
          locale={IOS_24_HOUR_LOCALE}
          accentColor={colors.brand}
          accessibilityLabel={props.accessibilityLabel}
          mode={props.mode}
          value={props.value}
          onValueChange={(_event, picked) =>
            props.onChange(mergePickedDate(props, picked))
          }
        />
      </View>
    );
  }

  function DialogPicker(props: DateTimePickerProps) {
    const {pattern, hint} = ANDROID_MODES[props.mode];
    const valueText = format(props.value, pattern);
    return (
      <Touchable
        className="min-h-12 min-w-20 items-center justify-center rounded-button bg-raised px-4"
        accessibilityLabel={props.accessibilityLabel}
        accessibilityValue={{text: valueText}}
        accessibilityHint={hint}
        onPress={() =>
          DateTimePickerAndroid.open({
            mode: props.mode,
            value: props.value,
            is24Hour: true,
            onValueChange: (_event, picked) =>
              props.onChange(mergePickedDate(props, picked)),
          })
        }>
        <Typography variant="titleMedium" isTabular>
          {valueText}
        </Typography>
      </Touchable>
    );
  }

  return platform.os === 'ios' ? CompactPicker : DialogPicker;
}
