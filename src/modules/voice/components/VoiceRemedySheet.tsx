import {ActionButton} from '@components/ActionButton';
import {SheetLayout} from '@components/sheet/SheetLayout';
import {useSheet} from '@components/sheet/useSheet';
import {Typography} from '@components/Typography';
import {messages} from '@locales/messages';
import {PermissionRow} from '@modules/settings/components/PermissionRow';
import {
  usePermissions,
  type PermissionState,
} from '@modules/settings/hooks/usePermissions';
import type {SpeechErrorCode} from '@services/SpeechRecognizer';
import {useVoiceSession} from '../hooks/useVoiceSession';
import {SpeechModelRow} from './SpeechModelRow';

export function VoiceRemedySheet({errorCode}: {errorCode: SpeechErrorCode}) {
  const {cause, remedy} = messages.voice.errors[errorCode];
  const {retryListening} = useVoiceSession();
  const {closeSheet} = useSheet();

  function retryAndClose() {
    retryListening();
    closeSheet();
  }

  return (
    <SheetLayout
      title={cause}
      footer={
        <ActionButton
          isLarge
          label={messages.voice.retry}
          onPress={retryAndClose}
        />
      }>
      <Typography color="muted">{remedy}</Typography>
      {errorCode === 'permissionDenied' && <VoicePermissionRows />}
      {errorCode === 'modelMissing' && <SpeechModelRow />}
    </SheetLayout>
  );
}

function VoicePermissionRows() {
  const {permissionStates, grantPermission} = usePermissions();
  const {retryListening} = useVoiceSession();
  const grantAndRetry = (permission: PermissionState) =>
    grantPermission(permission).then(retryListening);

  return permissionStates
    .filter(({name}) => name === 'microphone' || name === 'speechRecognition')
    .map(permission => (
      <PermissionRow
        key={permission.name}
        permission={permission}
        onGrant={grantAndRetry}
      />
    ));
}
