import {ChoiceField} from '@components/form/ChoiceField';
import {TextField} from '@components/form/TextField';
import {messages} from '@locales/messages';
import {getRhythmLabel} from '@modules/catalog/helpers/rhythms';
import {
  NON_SHOCKABLE_RHYTHMS,
  POST_ROSC_RHYTHMS,
  SHOCKABLE_RHYTHMS,
} from '@modules/catalog/types';
import {DrugFields} from './DrugFields';
import {EnergyPicker} from './EnergyPicker';
import {
  AccessFields,
  EntryChoices,
  FluidFields,
  ReadingFields,
} from './interventionFields';
import type {EventForm} from './useEventForm';

const text = messages.eventForms;

const SHOCK_MODE_CHOICES = [
  {value: false, label: text.shock.defibrillation},
  {value: true, label: messages.codes.labels.cardioversion},
];

const RHYTHM_GROUPS = [
  {
    label: text.rhythm.arrest,
    rhythms: [...SHOCKABLE_RHYTHMS, ...NON_SHOCKABLE_RHYTHMS],
  },
  {label: text.rhythm.postRosc, rhythms: POST_ROSC_RHYTHMS},
].map(({label, rhythms}) => ({
  label,
  choices: rhythms.map(value => ({value, label: getRhythmLabel(value)})),
}));

type Props = {
  form: EventForm;
  /**
   * Adds "Change drug" and the shock type. Such a form scrolls, so the caller
   * renders `DoseSecondLook` in its footer, where it cannot be out of view.
   */
  isCorrection?: boolean;
};

/**
 * The fields for the form's event type, as siblings for a parent with a gap,
 * such as `SheetLayout`. ROSC, compressions and reversible causes have none.
 */
export function EventFields({form, isCorrection = false}: Props) {
  const {control, initial} = form;
  switch (initial.type) {
    case 'drug':
      return <DrugFields form={form} isCorrection={isCorrection} />;
    case 'shock':
      return (
        <>
          <EnergyPicker form={form} />
          {isCorrection && (
            <ChoiceField
              control={control}
              name="isSynchronized"
              label={text.shock.mode}
              isLabelHidden
              choices={SHOCK_MODE_CHOICES}
            />
          )}
        </>
      );
    case 'rhythm':
      return RHYTHM_GROUPS.map(group => (
        <ChoiceField
          key={group.label}
          control={control}
          name="rhythm"
          {...group}
        />
      ));
    case 'airway':
      return <EntryChoices form={form} />;
    case 'access':
      return <AccessFields form={form} />;
    case 'fluid':
      return <FluidFields form={form} isCorrection={isCorrection} />;
    case 'diagnostic':
    case 'observation':
      return <ReadingFields form={form} />;
    case 'procedure':
      return initial.catalogId === null ? (
        <TextField control={control} name="text" label={text.procedureName} />
      ) : (
        <EntryChoices form={form} />
      );
    case 'note':
      return (
        <TextField
          control={control}
          name="text"
          label={text.note}
          multiline
          autoFocus={initial.label === ''}
        />
      );
    default:
      return null;
  }
}
