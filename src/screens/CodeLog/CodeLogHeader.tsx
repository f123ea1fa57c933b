import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import {GlyphButton} from '@components/GlyphButton';
import {ScreenHeader} from '@components/ScreenHeader';
import {useSheet} from '@components/sheet/useSheet';
import {useShowToast} from '@components/ToastProvider';
import {formatClockTime, formatDay} from '@helpers/formatTimestamp';
import {MINUTE_MS} from '@helpers/timeUnits';
import {useNowMs} from '@hooks/useNowMs';
import {messages} from '@locales/messages';
import {formatCodeDuration} from '@modules/codes/components/formatCodeDuration';
import {getOutcomeLabel} from '@modules/codes/helpers/describeEvent';
import {useCodeStore} from '@modules/codes/hooks/useCodeStore';
import type {CodeLogStore} from '@modules/codes/observables/createCodeLogStore';
import type {Code} from '@modules/codes/types';
import type {StackScreenProps} from '../routes';
import {SEPARATOR} from './describeEntry';
import {CodeMenuSheet} from './menu/CodeMenuSheet';

const text = messages.codeLog;

type Props = Pick<StackScreenProps<'CodeLog'>, 'navigation'> & {
  store: CodeLogStore;
  code: Code;
};

export function CodeLogHeader({store, code, navigation}: Props) {
  const codeStore = useCodeStore();
  const {openSheet} = useSheet();
  const showToast = useShowToast();
  const {startedAt, endedAt, outcome} = code;
  const nowMs = useNowMs(MINUTE_MS, startedAt.epochMs);

  function reopenCode() {
    const result = store.reopenCode();
    if ('error' in result) {
      showToast({message: result.error});
    } else {
      navigation.replace('LiveCode', {codeId: code.id});
    }
  }

  function deleteCode() {
    navigation.popToTop();
    codeStore.deleteCode(code.id);
  }

  return (
    <ScreenHeader
      title={`${formatDay(startedAt, nowMs)}, ${formatClockTime(startedAt)}`}
      subtitle={[
        formatCodeDuration(startedAt, endedAt?.epochMs ?? nowMs),
        outcome ? getOutcomeLabel(outcome) : text.inProgress,
      ].join(SEPARATOR)}
      onBack={navigation.goBack}>
      <GlyphButton
        icon={EllipsisVertical}
        label={text.menu.open}
        className="-mr-3"
        onPress={() =>
          openSheet(
            <CodeMenuSheet
              store={store}
              code={code}
              onReopen={reopenCode}
              onDelete={deleteCode}
            />,
          )
        }
      />
    </ScreenHeader>
  );
}
