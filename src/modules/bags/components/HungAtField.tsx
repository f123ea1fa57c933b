import {useFormContext} from 'react-hook-form';
import {DateTimeField} from '@components/form/DateTimeField';
import {Typography} from '@components/Typography';
import {messages} from '@locales/messages';
import {isUnchangedSinceHung} from '../helpers/bagTransitions';
import type {Bag} from '../types';

/** The enclosing form's `hungAt`, with what an edit of `bag` can still change. */
export function HungAtField({bag}: {bag?: Bag}) {
  const {control} = useFormContext<{hungAt: Date}>();
  const isEditable = !bag || isUnchangedSinceHung(bag);
  const {editHints, fields} = messages.bags;
  return (
    <>
      {isEditable && (
        <DateTimeField
          control={control}
          name="hungAt"
          label={fields.hungAt}
          hasDate
        />
      )}
      {bag && (
        <Typography variant="bodyMedium" color="muted">
          {isEditable ? editHints.unchanged : editHints.changed}
        </Typography>
      )}
    </>
  );
}
