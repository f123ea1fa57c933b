import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Clock from 'lucide-react-native/icons/clock';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Trash from 'lucide-react-native/icons/trash-2';
import {View} from 'react-native';
import {ListRow} from '@components/ListRow';
import {ConfirmationSheet} from '@components/sheet/ConfirmationSheet';
import {SheetLayout} from '@components/sheet/SheetLayout';
import {useSheet} from '@components/sheet/useSheet';
import {formatClockTimeWithSeconds} from '@helpers/formatTimestamp';
import {messages} from '@locales/messages';
import {DeleteCodeSheet} from '@modules/codes/components/DeleteCodeSheet';
import {useActiveCode} from '@modules/codes/hooks/useActiveCode';
import type {CodeLogStore} from '@modules/codes/observables/createCodeLogStore';
import type {Code} from '@modules/codes/types';
import {SEPARATOR} from '../describeEntry';
import {CodeDetailsSheet} from './CodeDetailsSheet';
import {CodeTimesSheet} from './CodeTimesSheet';

const text = messages.codeLog.menu;

type Props = {
  store: CodeLogStore;
  code: Code;
  /** Each runs after its confirmation, once the sheet has closed. */
  onReopen: () => void;
  onDelete: () => void;
};

export function CodeMenuSheet({store, code, onReopen, onDelete}: Props) {
  const {openSheet} = useSheet();
  const hasActiveCode = useActiveCode() !== null;
  const isEnded = code.status === 'ended';
  const {location, recorder} = code.details;
  const times = [code.startedAt, code.endedAt].filter(time => time !== null);

  return (
    <SheetLayout title={text.open}>
      <View>
        <ListRow
          icon={ClipboardList}
          title={text.details}
          detail={
            [location, recorder].filter(Boolean).join(SEPARATOR) ||
            text.detailsHint
          }
          onPress={() =>
            openSheet(<CodeDetailsSheet store={store} code={code} />)
          }
        />
        <ListRow
          icon={Clock}
          title={isEnded ? text.timesAndOutcome : text.start}
          detail={times.map(formatClockTimeWithSeconds).join(' – ')}
          onPress={() =>
            openSheet(<CodeTimesSheet store={store} code={code} />)
          }
        />
        {isEnded && (
          <ListRow
            icon={RotateCcw}
            title={text.reopen}
            detail={
              hasActiveCode
                ? messages.codes.errors.anotherCodeActive
                : undefined
            }
            disabled={hasActiveCode}
            onPress={() =>
              openSheet(
                <ConfirmationSheet
                  title={text.reopenTitle}
                  detail={text.reopenDetail}
                  confirmLabel={text.reopen}
                  onConfirm={onReopen}
                />,
              )
            }
          />
        )}
        <ListRow
          icon={Trash}
          tone="danger"
          title={text.delete}
          onPress={() =>
            openSheet(<DeleteCodeSheet code={code} onConfirm={onDelete} />)
          }
        />
      </View>
    </SheetLayout>
  );
}
