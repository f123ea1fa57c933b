import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Share from 'lucide-react-native/icons/share-2';
import {useState} from 'react';
import {View} from 'react-native';
import {ActionButton} from '@components/ActionButton';
import {Notice} from '@components/Notice';
import {PillTabs} from '@components/PillTabs';
import {ScreenFrame} from '@components/ScreenFrame';
import {ScreenHeader} from '@components/ScreenHeader';
import {MaxFontScaleContext} from '@components/Typography';
import {useSubjectValue} from '@hooks/useSubjectValue';
import {messages} from '@locales/messages';
import {UnavailableCode} from '@modules/codes/components/UnavailableCode';
import {useCodeLogStore} from '@modules/codes/hooks/useCodeLogStore';
import type {CodeLogStore} from '@modules/codes/observables/createCodeLogStore';
import {ExportPreview} from '@modules/debrief/components/preview/ExportPreview';
import {useShareSummary} from '@modules/debrief/hooks/useShareSummary';
import {EXPORT_FORMATS, type ExportFormat} from '@modules/debrief/types';
import type {StackScreenProps} from '../routes';
import {ShareOptions} from './ShareOptions';

const text = messages.debrief.share;

/** Only the preview scrolls, so the controls around it must leave it room. */
const MAX_CONTROL_TEXT_SCALE = 1.3;

const TABS = EXPORT_FORMATS.map(value => ({
  value,
  label: text.formats[value].tab,
}));

type ContentProps = {store: CodeLogStore; onBack: () => void};

function ShareContent({store, onBack}: ContentProps) {
  const log = useSubjectValue(store.log$);
  const [format, setFormat] = useState<ExportFormat>('text');
  const [includesVoiceNotes, setIncludesVoiceNotes] = useState(false);
  const {status, shareAs} = useShareSummary(log, includesVoiceNotes);
  const isSharing = status === 'sharing';

  return (
    <>
      <ScreenHeader
        title={text.title}
        subtitle={text.formats[format].purpose}
        onBack={onBack}
      />
      <View className="flex-1 gap-2 px-4">
        <PillTabs tabs={TABS} value={format} onChange={setFormat} />
        <MaxFontScaleContext value={MAX_CONTROL_TEXT_SCALE}>
          <ShareOptions
            log={log}
            includesVoiceNotes={includesVoiceNotes}
            onChangeVoiceNotes={setIncludesVoiceNotes}
            store={store}
          />
        </MaxFontScaleContext>
        <ExportPreview
          log={log}
          format={format}
          includesVoiceNotes={includesVoiceNotes}
        />
        {status === 'failed' && (
          <MaxFontScaleContext value={MAX_CONTROL_TEXT_SCALE}>
            <Notice
              tone="danger"
              icon={CircleAlert}
              title={messages.common.shareFailed}
            />
          </MaxFontScaleContext>
        )}
        <ActionButton
          isLarge
          icon={Share}
          label={isSharing ? text.sharing : text.formats[format].action}
          disabled={isSharing}
          onPress={() => shareAs(format)}
        />
      </View>
    </>
  );
}

export function SharePreviewScreen({
  navigation,
  route,
}: StackScreenProps<'SharePreview'>) {
  const store = useCodeLogStore(route.params.codeId);

  return (
    <ScreenFrame>
      {store ? (
        <ShareContent store={store} onBack={navigation.goBack} />
      ) : (
        <UnavailableCode onBack={navigation.goBack} />
      )}
    </ScreenFrame>
  );
}
