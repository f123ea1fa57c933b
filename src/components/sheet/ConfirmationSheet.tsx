import {messages} from '@locales/messages';
import {ActionButton} from '../ActionButton';
import {Typography} from '../Typography';
import {GuardedSheet} from './GuardedSheet';
import {SheetLayout} from './SheetLayout';
import {useSheet} from './useSheet';

type Props = {
  title: string;
  detail: string;
  confirmLabel: string;
  /** Runs after the sheet has closed. */
  onConfirm: () => void;
};

/** Asks before a destructive action. A double tap on the control that opens it cannot confirm it. */
export function ConfirmationSheet({
  title,
  detail,
  confirmLabel,
  onConfirm,
}: Props) {
  const {closeSheet} = useSheet();
  return (
    <GuardedSheet>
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
    </GuardedSheet>
  );
}
