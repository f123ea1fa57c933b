import {useMemo, type ComponentProps} from 'react';
import type {FieldValues} from 'react-hook-form';
import MaskInput from 'react-native-mask-input';
import {Typography} from '../Typography';
import {TextField, type TextFieldProps} from './TextField';

/**
 * Drops leading spaces and nothing else. Dropping any other character changes
 * the number (`1/2` to `12`, `-5` to `5`), so the schema rejects it instead.
 */
function createDecimalMask(text = ''): RegExp[] {
  return text
    .trimStart()
    .split('')
    .map((_, index) => (index === 0 ? /\S/ : /[^]/));
}

function renderMaskedInput(inputProps: ComponentProps<typeof MaskInput>) {
  return <MaskInput {...inputProps} mask={createDecimalMask} />;
}

type Props<Values extends FieldValues, Output> = TextFieldProps<
  Values,
  Output
> & {unit?: string};

/** Holds text; convert it with `createNumberSchema` and prefill it with `formatNumberInput`. */
export function NumberField<Values extends FieldValues, Output>({
  unit,
  ...fieldProps
}: Props<Values, Output>) {
  const suffix = useMemo(
    () =>
      unit !== undefined && (
        <Typography variant="bodyMedium" color="muted">
          {unit}
        </Typography>
      ),
    [unit],
  );
  return (
    <TextField
      inputMode="decimal"
      // The iOS number pads have no return key; this adds a Done button above them.
      returnKeyType="done"
      selectTextOnFocus
      render={renderMaskedInput}
      suffix={suffix}
      {...fieldProps}
    />
  );
}
