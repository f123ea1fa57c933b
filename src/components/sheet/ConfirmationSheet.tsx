import {messages} from '@locales/messages';
import {ActionButton} from '../ActionButton';
import {Typography} from '../Typography';
import {SheetLayout} from './SheetLayout';
import {useSheet} from './useSheet';

type Props = {
  title: string;
  detail: string;
  confirmLabel: string;
  /** Runs after the sheet has closed. */
  onConfirm: () => void;
};

/** Asks before a destructive action. */
export function ConfirmationSheet({
  title,
  detail,
  confirmLabel,
  onConfirm,
}: Props) {
  const {closeSheet} = useSheet();
  return (
    <SheetLayout
      title={title}
      footer={
        <>
          <ActionButton
            isLarge
            variant="danger"
            label={confirmLabel}
            onPress={() => closeSheet(onConfirm)}
          />
          <ActionButton
            isLarge
            variant="secondary"
            label={messages.common.cancel}
            onPress={() => closeSheet()}
          />
        </>
      }>
      <Typography color="muted">{detail}</Typography>
    </SheetLayout>
  );
}
