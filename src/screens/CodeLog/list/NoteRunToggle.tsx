import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import {Glyph} from '@components/Glyph';
import {Touchable} from '@components/Touchable';
import {Typography} from '@components/Typography';
import {formatCount} from '@helpers/formatMessage';
import {messages} from '@locales/messages';
import type {NoteRunItem} from './getListItems';

const {hideNotes, showNotes} = messages.codeLog.row;

type Props = {run: NoteRunItem; onPress: () => void};

export function NoteRunToggle({run, onPress}: Props) {
  const {earlierCount, isExpanded, isLeftOut} = run;
  const color = isLeftOut ? 'muted' : 'warning';
  return (
    <Touchable
      aria-expanded={isExpanded}
      onPress={onPress}
      className={`min-h-12 flex-row items-center gap-2 px-3 ${
        isLeftOut ? '' : 'bg-warningTint'
      }`}>
      <Glyph icon={isExpanded ? ChevronUp : ChevronDown} color={color} />
      <Typography variant="labelLarge" color={color} className="flex-1">
        {formatCount(isExpanded ? hideNotes : showNotes, earlierCount)}
      </Typography>
    </Touchable>
  );
}
