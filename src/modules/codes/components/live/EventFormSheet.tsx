import type {ReactNode} from 'react';
import {ActionButton} from '@components/ActionButton';
import {SheetLayout} from '@components/sheet/SheetLayout';
import {formatMessage} from '@helpers/formatMessage';
import {messages} from '@locales/messages';
import type {EventContent} from '../../eventContent';
import {describeEvent} from '../../helpers/describeEvent';
import {EventFields} from '../forms/EventFields';
import type {EventForm} from '../forms/useEventForm';

const text = messages.liveCode.sheets;

type Props = {
  title: string;
  subtitle?: string;
  form: EventForm;
  onSubmit: (content: EventContent) => void;
  /** Defaults to a label that states what will be charted. */
  submitLabel?: string;
  /** Content above the fields. */
  children?: ReactNode;
};

export function EventFormSheet({
  title,
  subtitle,
  form,
  onSubmit,
  submitLabel,
  children,
}: Props) {
  const entryLabel = form.content
    ? formatMessage(text.logEntry, {entry: describeEvent(form.content)})
    : text.log;
  return (
    <SheetLayout
      title={title}
      subtitle={subtitle}
      hasUnsavedChanges={form.isDirty}
      footer={
        <ActionButton
          isLarge
          label={submitLabel ?? entryLabel}
          onPress={form.handleSubmit(onSubmit)}
        />
      }>
      {children}
      <EventFields form={form} />
    </SheetLayout>
  );
}
