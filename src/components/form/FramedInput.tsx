import {memo, useRef, useState, type ReactNode} from 'react';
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
import {useAutoFocus} from './useAutoFocus';

export type InputAppearance = Pick<
  TextInputProps,
  | 'autoCapitalize'
  | 'autoFocus'
  | 'inputMode'
  | 'multiline'
  | 'onSubmitEditing'
  | 'placeholder'
  | 'render'
  | 'returnKeyType'
  | 'selectTextOnFocus'
> & {
  label: string;
  /** Content after the value, such as a unit. */
  suffix?: ReactNode;
  /** Layout of the whole field, such as `flex-1` in a row. */
  className?: string;
};

type Props = InputAppearance & {
  value: string;
  isInvalid: boolean;
  errorMessage: string | undefined;
  onChangeText: (text: string) => void;
  onBlur: () => void;
  registerInput: (input: NativeTextInput | null) => void;
};

function getBorderClassName(hasError: boolean, isFocused: boolean): string {
  if (hasError) {
    return 'border-danger';
  }
  return isFocused ? 'border-brand' : 'border-outline';
}

/** The view of a `TextField`. Memoized, because each validation re-renders every field of a form. */
export const FramedInput = memo(function FramedInputView({
  label,
  suffix,
  className,
  autoFocus,
  isInvalid,
  errorMessage,
  onBlur,
  registerInput,
  ...inputProps
}: Props) {
  const inputRef = useRef<NativeTextInput | null>(null);
  const [isFocused, setIsFocused] = useState(false);
  const shouldAutoFocus = useAutoFocus(inputRef, autoFocus);

  return (
    <View className={className}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => inputRef.current?.focus()}
        className={`min-h-14 rounded-button border px-3 pb-1 pt-2 ${getBorderClassName(
          isInvalid,
          isFocused,
        )}`}>
        <Typography aria-hidden variant="bodySmall" color="muted">
          {label}
        </Typography>
        <View className="flex-row flex-wrap items-center gap-x-2">
          <TextInput
            ref={(input: NativeTextInput | null) => {
              inputRef.current = input;
              registerInput(input);
            }}
            aria-label={label}
            autoFocus={shouldAutoFocus}
            onFocus={() => setIsFocused(true)}
            onBlur={() => {
              setIsFocused(false);
              onBlur();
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
      <FieldError message={errorMessage} />
    </View>
  );
});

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
