import {ActionButton} from '@components/ActionButton';
import {useSheet} from '@components/sheet/useSheet';
import {formatMessage} from '@helpers/formatMessage';
import {messages} from '@locales/messages';
import {getRhythmLabel} from '@modules/catalog/helpers/rhythms';
import type {Rhythm} from '@modules/catalog/types';
import {createRhythmContent} from '../../helpers/createContent';
import {ShockSheet} from './ShockSheet';
import {useOpenedAtMs} from './useOpenedAtMs';
import type {TapSheetProps} from './useRecordTap';

const text = messages.liveCode.shock;

type Props = TapSheetProps & {rhythm: Rhythm};

/** Logs `rhythm` at the time of its tap, with a shock or without one. */
export function ShockableRhythmSheet({store, rhythm, tappedAtMs}: Props) {
  const {closeSheet} = useSheet();
  const openedAtMs = useOpenedAtMs();
  const occurredAtMs = tappedAtMs ?? openedAtMs;

  function recordRhythm() {
    const content = createRhythmContent(rhythm);
    store.recordEvent({content, source: 'tap', occurredAtMs});
  }

  return (
    <ShockSheet
      store={store}
      titleTemplate={formatMessage(text.rhythmTitle, {
        rhythm: getRhythmLabel(rhythm),
      })}
      onDeliver={recordRhythm}
      headerAction={
        <ActionButton
          variant="tonal"
          label={text.noShock}
          onPress={() => {
            store.recordRhythmWithoutShock(rhythm, occurredAtMs);
            closeSheet();
          }}
        />
      }
    />
  );
}
