import {startOfDay} from 'date-fns/startOfDay';
import {useFormContext} from 'react-hook-form';
import {DateTimeField} from '@components/form/DateTimeField';
import {Typography} from '@components/Typography';
import {useServices} from '@hooks/useServices';
import {messages} from '@locales/messages';
import {isUnchangedSinceHung} from '../helpers/bagTransitions';
import {SHIFT_MS} from '../helpers/describeBag';
import type {Bag} from '../types';

const {editHints, fields} = messages.bags;

/** The enclosing form's `hungAt`, with what an edit of `bag` can still change. */
export function HungAtField({bag}: {bag?: Bag}) {
  const {control} = useFormContext<{hungAt: Date}>();
  const nowMs = useServices().clock.getNowMs();
  const isEditable = !bag || isUnchangedSinceHung(bag);
  // A picked time is today's, unless it fell within the last shift: 23:00 picked at 01:00.
  const earliestMs = Math.min(startOfDay(nowMs).getTime(), nowMs - SHIFT_MS);
  const isRecent = !bag || bag.hungAt.epochMs >= earliestMs;

  return (
    <>
      {isEditable && (
        <DateTimeField
          control={control}
          name="hungAt"
          label={fields.hungAt}
          hasDate
          earliestMs={isRecent ? earliestMs : undefined}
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
