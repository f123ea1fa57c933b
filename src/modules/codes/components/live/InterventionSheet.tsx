import type {EventContent} from '../../eventContent';
import {useEventForm} from '../forms/useEventForm';
import {EventFormSheet} from './EventFormSheet';
import {useRecordTap, type TapSheetProps} from './useRecordTap';

type Props = TapSheetProps & {title: string; initialContent: EventContent};

/** The form of a fluid, a line, a diagnostic or a vital sign. */
export function InterventionSheet({title, initialContent, ...tap}: Props) {
  const form = useEventForm(initialContent);
  const recordTap = useRecordTap(tap);
  return <EventFormSheet title={title} form={form} onSubmit={recordTap} />;
}
