import Check from 'lucide-react-native/icons/check';
import Download from 'lucide-react-native/icons/download';
import {useCallback, useState} from 'react';
import {Badge} from '@components/Badge';
import {ListRow} from '@components/ListRow';
import {useDeviceStatus} from '@hooks/useDeviceStatus';
import {useServices} from '@hooks/useServices';
import {messages} from '@locales/messages';
import {useSettings} from '@modules/settings/hooks/useSettings';
import {useVoiceSession} from '../hooks/useVoiceSession';

const text = messages.voice.model;

/** The state of the offline model of the chosen language, and its download. */
export function SpeechModelRow() {
  const {speechRecognizer} = useServices();
  const {retryListening} = useVoiceSession();
  const {speechLanguage} = useSettings();
  const [downloadState, setDownloadState] = useState<
    'idle' | 'downloading' | 'failed'
  >('idle');
  const [status, refreshStatus] = useDeviceStatus(
    useCallback(
      () => speechRecognizer.getModelStatus(speechLanguage),
      [speechLanguage, speechRecognizer],
    ),
  );

  async function downloadModel() {
    setDownloadState('downloading');
    try {
      await speechRecognizer.downloadModel(speechLanguage);
      setDownloadState('idle');
      refreshStatus();
      retryListening();
    } catch {
      setDownloadState('failed');
    }
  }

  if (status === undefined) {
    return <ListRow icon={Download} title={text.title} />;
  }
  const isInstalled = status === 'installed';
  const isDownloading = downloadState === 'downloading';
  return (
    <ListRow
      icon={Download}
      title={text.title}
      detail={
        downloadState === 'failed' && !isInstalled
          ? text.failed
          : text.details[status]
      }
      onPress={
        status === 'downloadable' && !isDownloading ? downloadModel : undefined
      }>
      <Badge
        tone={isInstalled ? 'success' : 'warning'}
        icon={isInstalled ? Check : undefined}
        label={isDownloading ? text.downloading : text.statuses[status]}
      />
    </ListRow>
  );
}
