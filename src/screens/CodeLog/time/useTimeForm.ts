import {zodResolver} from '@hookform/resolvers/zod';
import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {z} from 'zod';
import {formatClockTimeWithSeconds} from '@helpers/formatTimestamp';
import type {Timestamp} from '@helpers/timestamp';
import {useServices} from '@hooks/useServices';
import {messages} from '@locales/messages';
import {resolvePickedTime} from '@modules/codes/helpers/resolvePickedTime';
import type {TimeBounds} from '@modules/codes/types';

export type TimeForm = ReturnType<typeof useTimeForm>;

/** The picker's date is irrelevant. This one has no daylight-saving change. */
const PICKER_DATE = '2001-01-15';

function getTimeValues(timestamp: Timestamp) {
  const clockTime = formatClockTimeWithSeconds(timestamp);
  return {
    pickedTime: new Date(`${PICKER_DATE}T${clockTime}`),
    seconds: clockTime.slice(-2),
  };
}

const secondsSchema = z
  .string()
  .trim()
  .regex(/^([0-5]?\d)?$/, messages.codeLog.time.invalidSeconds)
  .transform(Number);

/** An unchanged time is always valid, and keeps its milliseconds. */
function createTimeSchema(initial: Timestamp, getBounds: () => TimeBounds) {
  const initialTime = getTimeValues(initial).pickedTime;
  return z
    .object({pickedTime: z.date(), seconds: secondsSchema})
    .transform(({pickedTime, seconds: second}, context) => {
      const hour = pickedTime.getHours();
      const minute = pickedTime.getMinutes();
      const isUnchanged =
        hour === initialTime.getHours() &&
        minute === initialTime.getMinutes() &&
        second === initialTime.getSeconds();
      const result = isUnchanged
        ? {value: initial.epochMs}
        : resolvePickedTime(
            {hour, minute, second},
            getBounds(),
            initial.epochMs,
          );
      if ('error' in result) {
        context.addIssue({
          code: 'custom',
          path: ['pickedTime'],
          message: result.error,
        });
        return z.NEVER;
      }
      return {epochMs: result.value};
    });
}

/** The form of a `TimeField`. `getBounds` runs at each validation, because an active code's end moves. */
export function useTimeForm(
  initialTime: Timestamp,
  getBounds: (nowMs: number) => TimeBounds,
) {
  const {clock} = useServices();
  const [initial] = useState(initialTime);
  const schema = createTimeSchema(initial, () => getBounds(clock.getNowMs()));
  const {control, formState, getValues, setError, trigger} = useForm({
    defaultValues: getTimeValues(initial),
    resolver: zodResolver(schema),
  });
  const {errors, isDirty} = formState;

  /** The resolved time, or null while it is invalid. */
  const getTimeMs = () => schema.safeParse(getValues()).data?.epochMs ?? null;

  return {
    getTimeMs,
    control,
    isDirty,
    error: errors.seconds?.message ?? errors.pickedTime?.message,
    showErrors: () => trigger(),
    /** Shows a store's refusal of the time. */
    showError: (message: string) => setError('pickedTime', {message}),

    /** Returns the resolved time. If it is invalid, shows the error and returns null. */
    validateTime(): number | null {
      trigger();
      return getTimeMs();
    },
  };
}
