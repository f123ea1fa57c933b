import {ConfirmationSheet} from '@components/sheet/ConfirmationSheet';
import {formatMessage} from '@helpers/formatMessage';
import {formatClockTime} from '@helpers/formatTimestamp';
import {messages} from '@locales/messages';
import type {Code} from '../types';

const text = messages.codeList;

type Props = {code: Code; onConfirm: () => void};

export function DeleteCodeSheet({code, onConfirm}: Props) {
  return (
    <ConfirmationSheet
      title={formatMessage(text.deleteTitle, {
        time: formatClockTime(code.startedAt),
      })}
      detail={
        code.status === 'active' ? text.deleteActiveDetail : text.deleteDetail
      }
      confirmLabel={text.deleteConfirm}
      onConfirm={onConfirm}
    />
  );
}
