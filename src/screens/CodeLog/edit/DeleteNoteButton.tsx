import {ActionButton} from '@components/ActionButton';
import {ConfirmationSheet} from '@components/sheet/ConfirmationSheet';
import {useSheet} from '@components/sheet/useSheet';
import {messages} from '@locales/messages';

const text = messages.codeLog.edit;

type Props = {
  /** The confirmation replaces the sheet, so cancelling it would lose unsaved text. */
  hasUnsavedText?: boolean;
  onDelete: () => void;
};

/** For a sheet's footer row. Asks before it calls `onDelete`. */
export function DeleteNoteButton({hasUnsavedText, onDelete}: Props) {
  const {openSheet} = useSheet();
  return (
    <ActionButton
      variant="dangerText"
      className="flex-1"
      label={text.deleteNote}
      disabled={hasUnsavedText}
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
