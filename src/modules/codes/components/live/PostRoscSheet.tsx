import {View} from 'react-native';
import {ActionButton} from '@components/ActionButton';
import {SheetLayout} from '@components/sheet/SheetLayout';
import {useSheet} from '@components/sheet/useSheet';
import {Touchable} from '@components/Touchable';
import {Typography} from '@components/Typography';
import {messages} from '@locales/messages';
import {getRhythmLabel} from '@modules/catalog/helpers/rhythms';
import {POST_ROSC_RHYTHMS} from '@modules/catalog/types';
import {createRhythmContent} from '../../helpers/createContent';
import type {CodeLogStore} from '../../observables/createCodeLogStore';
import {RhythmStrip} from '../RhythmStrip';
import {useRecordTap} from './useRecordTap';

const text = messages.liveCode.rosc;

export function PostRoscSheet({store}: {store: CodeLogStore}) {
  const {closeSheet} = useSheet();
  const recordTap = useRecordTap({store});
  return (
    <SheetLayout
      title={text.rhythmTitle}
      subtitle={text.rhythmSubtitle}
      footer={
        <ActionButton
          variant="secondary"
          label={text.skip}
          onPress={() => closeSheet()}
        />
      }>
      <View className="gap-2">
        {POST_ROSC_RHYTHMS.map(rhythm => (
          <Touchable
            key={rhythm}
            className="min-h-14 flex-row items-center gap-3 rounded-button bg-raised py-1 pl-4 pr-2"
            onPress={() => recordTap(createRhythmContent(rhythm))}>
            <Typography variant="titleMedium" className="flex-1">
              {getRhythmLabel(rhythm)}
            </Typography>
            <View className="h-12 w-28">
              <RhythmStrip rhythm={rhythm} color="success" />
            </View>
          </Touchable>
        ))}
      </View>
    </SheetLayout>
  );
}
