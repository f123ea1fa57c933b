import {Glyph} from '@components/Glyph';
import {TrashCan} from '@components/icons/pathIcons';
import {Touchable} from '@components/Touchable';
import {formatMessage} from '@helpers/formatMessage';
import {formatClockTime} from '@helpers/formatTimestamp';
import {messages} from '@locales/messages';
import type {Code} from '@modules/codes/types';

type Props = {code: Code; onDelete: (code: Code) => void};

export function DeleteCodeButton({code, onDelete}: Props) {
  return (
    <Touchable
      aria-label={formatMessage(messages.codeList.deleteLabel, {
        time: formatClockTime(code.startedAt),
      })}
      className="h-12 w-12 items-center justify-center"
      onPress={() => onDelete(code)}>
      <Glyph icon={TrashCan} color="muted" size={18} />
    </Touchable>
  );
}
