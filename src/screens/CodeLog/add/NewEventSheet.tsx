import type {ReactNode} from 'react';
import {ActionButton} from '@components/ActionButton';
import {SheetLayout} from '@components/sheet/SheetLayout';
import type {Timestamp} from '@helpers/timestamp';
import {messages} from '@locales/messages';
import {DoseSecondLook} from '@modules/codes/components/forms/DoseSecondLook';
import {EventFields} from '@modules/codes/components/forms/EventFields';
import {useEventForm} from '@modules/codes/components/forms/useEventForm';
import type {EventContent} from '@modules/codes/eventContent';
import {getEventBounds} from '@modules/codes/helpers/timeBounds';
import type {CodeLogStore} from '@modules/codes/observables/createCodeLogStore';
import {saveNewEntry} from '../saveEntry';
import {SavePreview} from '../SavePreview';
import {TimeField} from '../time/TimeField';
import {useTimeForm} from '../time/useTimeForm';
import {useEntryToasts} from '../useEntryToasts';

type Props = {
  store: CodeLogStore;
  title: string;
  initialContent: EventContent;
  initialTime: Timestamp;
  /** Shown while nothing has been changed. */
  backButton?: ReactNode;
  onDone: () => void;
};

export function NewEventSheet({
  store,
  title,
  initialContent,
  initialTime,
  backButton,
  onDone,
}: Props) {
  const {showLoggedToast} = useEntryToasts(store);
  const form = useEventForm(initialContent);
  const time = useTimeForm(initialTime, nowMs =>
    getEventBounds(store.log$.value.code, nowMs),
  );
  const isDirty = form.isDirty || time.isDirty;
  const isTitledByContent = title === initialContent.label;

  function addEvent(content: EventContent): boolean {
    const occurredAtMs = time.validateTime();
    if (occurredAtMs === null) {
      return false;
    }
    const result = saveNewEntry(store, content, occurredAtMs);
    if ('error' in result) {
      time.showError(result.error);
      return false;
    }
    showLoggedToast(result.value.events);
    onDone();
    return true;
  }

  return (
    <SheetLayout
      title={isTitledByContent ? form.label : title}
      subtitle={messages.codes.marks.lateEntry}
      hasUnsavedChanges={isDirty}
      headerAction={!isDirty && backButton}
      footer={
        <>
          <DoseSecondLook form={form} />
          <ActionButton
            isLarge
            label={messages.codeLog.add.submit}
            onPress={form.handleSubmit(addEvent)}
          />
        </>
      }>
      <TimeField form={time} />
      {form.content && (
        <SavePreview store={store} content={form.content} time={time} />
      )}
      <EventFields form={form} isCorrection />
    </SheetLayout>
  );
}
