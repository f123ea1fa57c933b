import {format} from 'date-fns/format';
import {isValid} from 'date-fns/isValid';
import {parse} from 'date-fns/parse';
import {set} from 'date-fns/set';
import {useState} from 'react';
import {StyleSheet, TextInput} from 'react-native';
import {useColors} from '@hooks/useColors';
import type {DateTimePickerProps} from '@services/DateTimePicker';
import {RADII, TYPE_SCALE} from '@styles/tokens';

const PATTERNS = {time: 'HH:mm', date: 'yyyy-MM-dd'};

/** A text input that stands in for the platform's picker: type `10:40` or `2027-01-10`. */
export function FakeDateTimePicker({
  mode,
  value,
  accessibilityLabel,
  onChange,
}: DateTimePickerProps) {
  const colors = useColors();
  const [draft, setDraft] = useState<string | null>(null);

  function changeText(text: string) {
    const typed = parse(text, PATTERNS[mode], value);
    const isComplete = isValid(typed) && text.length === PATTERNS[mode].length;
    setDraft(isComplete ? null : text);
    if (isComplete) {
      onChange(
        mode === 'time'
          ? typed
          : set(typed, {hours: value.getHours(), minutes: value.getMinutes()}),
      );
    }
  }

  return (
    <TextInput
      aria-label={accessibilityLabel}
      value={draft ?? format(value, PATTERNS[mode])}
      onChangeText={changeText}
      onBlur={() => setDraft(null)}
      style={[
        styles.input,
        styles[mode],
        {backgroundColor: colors.raised, color: colors.foreground},
      ]}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    ...TYPE_SCALE.titleMedium,
    minHeight: 48,
    borderRadius: RADII.button,
    textAlign: 'center',
  },
  time: {width: 96},
  date: {width: 144},
});
