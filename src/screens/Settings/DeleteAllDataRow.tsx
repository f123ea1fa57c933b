import Trash from 'lucide-react-native/icons/trash';
import {ListRow} from '@components/ListRow';
import {ConfirmationSheet} from '@components/sheet/ConfirmationSheet';
import {useSheet} from '@components/sheet/useSheet';
import {useShowToast} from '@components/ToastProvider';
import {useSubjectSelector} from '@hooks/useSubjectValue';
import {messages} from '@locales/messages';
import {useCodeStore} from '@modules/codes/hooks/useCodeStore';
import {useAppActions} from '../appActions';

const text = messages.settings.deleteAll;

export function DeleteAllDataRow() {
  const {deleteAllData} = useAppActions();
  const {openSheet} = useSheet();
  const showToast = useShowToast();
  const hasActiveCode = useSubjectSelector(
    useCodeStore().activeCode$,
    code => code !== null,
  );

  function deleteData() {
    try {
      deleteAllData();
    } catch {
      showToast({message: text.failed});
    }
  }

  function confirmDeletion() {
    openSheet(
      <ConfirmationSheet
        title={text.confirmTitle}
        detail={text.confirmDetail}
        confirmLabel={text.confirm}
        onConfirm={deleteData}
      />,
    );
  }

  return (
    <ListRow
      icon={Trash}
      tone={hasActiveCode ? 'muted' : 'danger'}
      title={text.title}
      detail={hasActiveCode ? text.blocked : text.detail}
      onPress={hasActiveCode ? undefined : confirmDeletion}
    />
  );
}
