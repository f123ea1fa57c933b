import {zodResolver} from '@hookform/resolvers/zod';
import {useRef, useState} from 'react';
import {useForm} from 'react-hook-form';
import type {EventContent} from '../../eventContent';
import {createEventSchema} from './createEventSchema';
import {
  getDoseKey,
  getFormValues,
  getSelectedLabel,
  type EventFormValues,
} from './eventFormValues';

export type EventForm = ReturnType<typeof useEventForm>;

/** Returns false if it saved nothing, to allow another submission. */
type SaveContent = (content: EventContent) => boolean | void;

type Options = {
  /** The dose to prefill when the user switches to another drug or salt, in that drug's unit. */
  getDefaultDose?: (drugId: string) => number | null;
  /** Skips the second look for as long as the initial dose is unchanged. */
  isInitialDoseConfirmed?: boolean;
};

/**
 * The form of one event. `initialContent` fixes the event's type and prefills the
 * fields; later values of it are ignored. Render `<EventFields form={form} />`,
 * and give the main button `onPress={form.handleSubmit(content => ...)}`.
 */
export function useEventForm(
  initialContent: EventContent,
  {getDefaultDose, isInitialDoseConfirmed = false}: Options = {},
) {
  const [initial] = useState(initialContent);
  const {control, formState, handleSubmit, setValue, trigger, watch} = useForm<
    EventFormValues,
    unknown,
    EventContent
  >({
    defaultValues: {
      ...getFormValues(initial),
      confirmedDoseKey:
        isInitialDoseConfirmed && initial.type === 'drug'
          ? getDoseKey(initial)
          : null,
    },
    resolver: (formValues, ...parameters) =>
      zodResolver(createEventSchema(initial, formValues.catalogId))(
        formValues,
        ...parameters,
      ),
  });
  const hasSavedRef = useRef(false);
  const values = watch();
  const parsed = createEventSchema(initial, values.catalogId).safeParse(values);

  function updateValues(changes: Partial<EventFormValues>) {
    for (const name of Object.keys(changes) as (keyof EventFormValues)[]) {
      setValue(name, {...values, ...changes}[name], {
        shouldDirty: true,
        shouldTouch: true,
      });
    }
    if (formState.isSubmitted) {
      trigger();
    }
  }

  function createSubmitHandler(saveContent: SaveContent) {
    // Both taps of a double tap can arrive before the sheet ignores touches.
    function saveOnce(content: EventContent) {
      if (!hasSavedRef.current) {
        hasSavedRef.current = saveContent(content) !== false;
      }
    }
    // react-hook-form's `handleSubmit` renders the whole form twice, which would delay a valid entry's row.
    return parsed.success
      ? () => saveOnce(parsed.data)
      : handleSubmit(saveOnce);
  }

  return {
    initial,
    /** What submitting would give now, or null while a field is invalid. For a button's label. */
    content: parsed.data ?? null,
    /** The name of the selected drug, entry or rhythm, also while a field is invalid. */
    label: getSelectedLabel(initial, values),
    isDirty: formState.isDirty,
    /** False while the amount is only a prefill. Picking the prefilled value counts. */
    isAmountChosen: Boolean(
      formState.dirtyFields.amount || formState.touchedFields.amount,
    ),
    /** Shows the errors, or passes the content to its callback until that has saved it. */
    handleSubmit: createSubmitHandler,
    control,
    values,
    updateValues,
    getDefaultDose,
    /** Set from a rejected submission for as long as the dose is implausible and unconfirmed. */
    doseWarning: formState.isSubmitted
      ? parsed.error?.issues.find(({path}) => path[0] === 'confirmedDoseKey')
          ?.message
      : undefined,
  };
}
