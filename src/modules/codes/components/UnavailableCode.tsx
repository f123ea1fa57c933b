import FileX from 'lucide-react-native/icons/file-x';
import {EmptyState} from '@components/EmptyState';
import {ScreenHeader} from '@components/ScreenHeader';
import {messages} from '@locales/messages';

const {header, title, detail} = messages.codeLog.unavailable;

/** The content of a screen whose code is deleted or unreadable. */
export function UnavailableCode({onBack}: {onBack: () => void}) {
  return (
    <>
      <ScreenHeader title={header} onBack={onBack} />
      <EmptyState icon={FileX} tone="muted" title={title} detail={detail} />
    </>
  );
}
