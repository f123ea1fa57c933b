import {ActionButton} from '@components/ActionButton';
import {ConfirmationSheet} from '@components/sheet/ConfirmationSheet';
import {useSheet} from '@components/sheet/useSheet';
import {messages} from '@locales/messages';

const text = messages.codeLog.edit;

/** For a sheet's footer row. Asks before it calls `onDelete`. */
export function DeleteNoteButton({onDelete}: {onDelete: () => void}) {
  const {openSheet} = useSheet();
  return (
    <ActionButton
      variant="dangerText"
      className="flex-1"
      label={text.deleteNote}
      onPress={() =>
        openSheet(
          <ConfirmationSheet
            title={text.deleteTitle}
            detail={text.deleteDetail}
            confirmLabel={text.deleteNote}
            onConfirm={onDelete}
          />,
        )
      }
    />
  );
}
