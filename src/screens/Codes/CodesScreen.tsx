import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Play from 'lucide-react-native/icons/play';
import {useCallback} from 'react';
import {FlatList, StyleSheet, View} from 'react-native';
import {ActionButton} from '@components/ActionButton';
import {EmptyState} from '@components/EmptyState';
import {ScreenFrame} from '@components/ScreenFrame';
import {ScreenHeader} from '@components/ScreenHeader';
import {useSheet} from '@components/sheet/useSheet';
import {formatIsoDate} from '@helpers/formatTimestamp';
import {useSubjectValue} from '@hooks/useSubjectValue';
import {messages} from '@locales/messages';
import {DeleteCodeSheet} from '@modules/codes/components/DeleteCodeSheet';
import {useActiveCode} from '@modules/codes/hooks/useActiveCode';
import {useCodeStore} from '@modules/codes/hooks/useCodeStore';
import type {Code} from '@modules/codes/types';
import type {TabScreenProps} from '../routes';
import {ActiveCodeCard} from './ActiveCodeCard';
import {EndedCodeRow} from './EndedCodeRow';

const text = messages.codeList;

/** Fills the tallest phone. */
const INITIAL_ROW_COUNT = 8;
/** In screen heights. */
const WINDOW_SIZE = 5;

function isFirstOfDay(code: Code, previous: Code | undefined): boolean {
  return (
    !previous ||
    formatIsoDate(previous.startedAt) !== formatIsoDate(code.startedAt)
  );
}

export function CodesScreen({navigation}: TabScreenProps<'Codes'>) {
  const codeStore = useCodeStore();
  const {openSheet} = useSheet();
  const activeCode = useActiveCode();
  const endedCodes = useSubjectValue(codeStore.codeList$).codes.filter(
    code => code.status === 'ended',
  );

  const openLiveCode = (codeId: string) =>
    navigation.navigate('LiveCode', {codeId});
  const openLog = useCallback(
    (code: Code) => navigation.navigate('CodeLog', {codeId: code.id}),
    [navigation],
  );
  const confirmDeletion = useCallback(
    (code: Code) =>
      openSheet(
        <DeleteCodeSheet
          code={code}
          onConfirm={() => codeStore.deleteCode(code.id)}
        />,
      ),
    [codeStore, openSheet],
  );

  return (
    <ScreenFrame isInTabs>
      <ScreenHeader title={messages.app.tabs.codes} />
      <FlatList
        data={endedCodes}
        keyExtractor={code => code.id}
        contentContainerClassName="grow px-4 pb-2"
        initialNumToRender={INITIAL_ROW_COUNT}
        windowSize={WINDOW_SIZE}
        onEndReached={codeStore.loadMoreCodes}
        ListHeaderComponent={
          activeCode && (
            <ActiveCodeCard
              key={activeCode.id}
              code={activeCode}
              onResume={() => openLiveCode(activeCode.id)}
              onDelete={confirmDeletion}
            />
          )
        }
        ListEmptyComponent={
          activeCode ? null : (
            <EmptyState
              icon={HeartPulse}
              title={text.emptyTitle}
              detail={text.emptyDetail}
            />
          )
        }
        renderItem={({item, index}) => (
          <EndedCodeRow
            code={item}
            hasDayHeading={isFirstOfDay(item, endedCodes[index - 1])}
            onOpen={openLog}
            onDelete={confirmDeletion}
          />
        )}
      />
      {!activeCode && (
        <View className="px-4 pb-4 pt-2">
          <ActionButton
            isLarge
            icon={Play}
            label={text.start}
            style={styles.startButton}
            onPress={() => openLiveCode(codeStore.startCode().codeId)}
          />
        </View>
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({startButton: {minHeight: 64}});
