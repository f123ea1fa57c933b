import {useController} from 'react-hook-form';
import {TextInput, View} from 'react-native';
import {FieldError} from '@components/form/FieldError';
import {Typography} from '@components/Typography';
import {formatMessage} from '@helpers/formatMessage';
import {useColors} from '@hooks/useColors';
import {useServices} from '@hooks/useServices';
import {messages} from '@locales/messages';
import {TYPE_SCALE} from '@styles/tokens';
import type {TimeForm} from './useTimeForm';

const text = messages.codeLog.time;

type Props = {form: TimeForm; label?: string};

/** The platform's time picker, which has no seconds, followed by a seconds input. */
export function TimeField({form, label = text.label}: Props) {
  const {DateTimePicker} = useServices();
  const {foreground} = useColors();
  const {control, error, showErrors} = form;
  const pickedTime = useController({control, name: 'pickedTime'}).field;
  const seconds = useController({control, name: 'seconds'}).field;

  return (
    <View>
      <View className="flex-row flex-wrap items-center gap-1">
        <Typography variant="titleMedium" className="grow">
          {label}
        </Typography>
        <View className="flex-row items-center gap-1">
          <DateTimePicker
            mode="time"
            accessibilityLabel={label}
            value={pickedTime.value}
            onChange={value => {
              pickedTime.onChange(value);
              showErrors();
            }}
          />
          <Typography variant="titleMedium" aria-hidden>
            :
          </Typography>
          <TextInput
            aria-label={formatMessage(text.secondsOfField, {label})}
            inputMode="numeric"
            selectTextOnFocus
            maxFontSizeMultiplier={2}
            value={seconds.value}
            onChangeText={value => {
              seconds.onChange(value);
              showErrors();
            }}
            className="min-h-12 w-16 rounded-button bg-raised text-center"
            style={[TYPE_SCALE.titleMedium, {color: foreground}]}
          />
        </View>
      </View>
      <FieldError message={error} />
    </View>
  );
}
