import {useShowToast} from '@components/ToastProvider';
import {formatMessage} from '@helpers/formatMessage';
import {messages} from '@locales/messages';
import type {CodeLogStore} from '@modules/codes/observables/createCodeLogStore';
import type {LogEvent} from '@modules/codes/types';
import {describeEvents} from './describeEntry';

const text = messages.codeLog.edit;

/** The toasts that report a change to the log and offer to undo it. */
export function useEntryToasts(store: CodeLogStore) {
  const showToast = useShowToast();

  function showUndoToast(
    message: string,
    eventId: string | undefined,
    undoChange: (eventId: string) => void,
  ) {
    function undoIfPresent() {
      // The toast outlives its sheet, so the event may have been deleted since.
      const event = store.log$.value.events.find(({id}) => id === eventId);
      if (event) {
        undoChange(event.id);
      }
    }
    showToast({
      message,
      action: {label: messages.common.undo, onPress: undoIfPresent},
    });
  }

  return {
    showLoggedToast: (events: readonly LogEvent[]) =>
      showUndoToast(
        formatMessage(text.logged, {
          events: events.some(({type}) => type === 'note')
            ? text.aNote
            : describeEvents(events),
        }),
        events[0]?.id,
        store.undoEvent,
      ),
    showVoidedToast: (eventId: string) =>
      showUndoToast(text.voided, eventId, store.restoreEvent),
  };
}
