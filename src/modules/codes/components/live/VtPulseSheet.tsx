import HeartOff from 'lucide-react-native/icons/heart-off';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import {ActionButton} from '@components/ActionButton';
import {SheetLayout} from '@components/sheet/SheetLayout';
import {useSheet} from '@components/sheet/useSheet';
import {messages} from '@locales/messages';
import {
  createRhythmContent,
  createRoscContent,
} from '../../helpers/createContent';
import type {CodeLogStore} from '../../observables/createCodeLogStore';
import {ShockableRhythmSheet} from './ShockableRhythmSheet';
import {ShockSheet} from './ShockSheet';
import {useOpenedAtMs} from './useOpenedAtMs';
import {useOpenGuardedSheet} from './useOpenGuardedSheet';

const text = messages.liveCode.pulseCheck;

/** VT during ROSC: with a pulse it offers cardioversion, and without one it is a re-arrest. */
export function VtPulseSheet({store}: {store: CodeLogStore}) {
  const {closeSheet} = useSheet();
  const openSheet = useOpenGuardedSheet();
  const occurredAtMs = useOpenedAtMs();

  function confirmPulse() {
    const content = createRhythmContent('vt');
    store.recordEvent({content, source: 'tap', occurredAtMs});
    store.recordEvent({content: createRoscContent(), source: 'tap'});
    openSheet(
      <ShockSheet
        store={store}
        isSynchronized
        headerAction={
          <ActionButton
            variant="tonal"
            label={messages.liveCode.shock.noShock}
            onPress={() => closeSheet()}
          />
        }
      />,
    );
  }

  return (
    <SheetLayout title={text.vtQuestion}>
      <ActionButton
        isLarge
        variant="success"
        icon={HeartPulse}
        label={text.pulsePresent}
        onPress={confirmPulse}
      />
      <ActionButton
        isLarge
        variant="danger"
        icon={HeartOff}
        label={text.noPulse}
        onPress={() =>
          openSheet(
            <ShockableRhythmSheet
              store={store}
              rhythm="vt"
              tappedAtMs={occurredAtMs}
            />,
          )
        }
      />
    </SheetLayout>
  );
}
