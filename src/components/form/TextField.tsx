import {useRef, useState, type ReactNode} from 'react';
import {
  useController,
  type Control,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import {
  Pressable,
  StyleSheet,
  View,
  type TextInput as NativeTextInput,
} from 'react-native';
import {TextInput, type TextInputProps} from 'react-native-paper';
import {FONTS} from '@styles/tokens';
import {Typography} from '../Typography';
import {FieldError} from './FieldError';

export type TextFieldProps<Values extends FieldValues, Output> = Pick<
  TextInputProps,
  | 'autoCapitalize'
  | 'autoFocus'
  | 'inputMode'
  | 'multiline'
  | 'onSubmitEditing'
  | 'placeholder'
  | 'render'
  | 'selectTextOnFocus'
> & {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  label: string;
  /** Content after the value, such as a unit. */
  suffix?: ReactNode;
  /** Layout of the whole field, such as `flex-1` in a row. */
  className?: string;
};

function getBorderClassName(hasError: boolean, isFocused: boolean): string {
  if (hasError) {
    return 'border-danger';
  }
  return isFocused ? 'border-brand' : 'border-outline';
}

/** A react-hook-form text input with its label inside the frame and its error below. */
export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  suffix,
  className,
  ...inputProps
}: TextFieldProps<Values, Output>) {
  const {field, fieldState} = useController({control, name});
  const inputRef = useRef<NativeTextInput | null>(null);
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View className={className}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => inputRef.current?.focus()}
        className={`min-h-14 rounded-button border px-3 pb-1 pt-2 ${getBorderClassName(
          fieldState.invalid,
          isFocused,
        )}`}>
        <Typography aria-hidden variant="bodySmall" color="muted">
          {label}
        </Typography>
        <View className="flex-row flex-wrap items-center gap-x-2">
          <TextInput
            ref={(input: NativeTextInput | null) => {
              inputRef.current = input;
              field.ref(input);
            }}
            aria-label={label}
            value={field.value}
            onChangeText={field.onChange}
            onFocus={() => setIsFocused(true)}
            onBlur={() => {
              setIsFocused(false);
              field.onBlur();
            }}
            // Autocorrection rewrites drug names and abbreviations.
            autoCorrect={false}
            dense
            maxFontSizeMultiplier={2}
            underlineStyle={styles.underline}
            style={styles.input}
            contentStyle={
              inputProps.multiline ? styles.multilineContent : styles.content
            }
            {...inputProps}
          />
          {suffix}
        </View>
      </Pressable>
      <FieldError message={fieldState.error?.message} />
    </View>
  );
}

const INPUT_PADDING = {
  paddingLeft: 0,
  paddingRight: 0,
  paddingTop: 6,
  paddingBottom: 6,
};

const styles = StyleSheet.create({
  underline: {display: 'none'},
  input: {
    flex: 1,
    minWidth: 48,
    marginVertical: -6,
    backgroundColor: 'transparent',
  },
  content: {
    ...INPUT_PADDING,
    fontFamily: FONTS.semibold,
    fontSize: 18,
    fontVariant: ['tabular-nums'],
  },
  multilineContent: {
    ...INPUT_PADDING,
    minHeight: 88,
    maxHeight: 160,
    textAlignVertical: 'top',
  },
});
