import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useMemo} from 'react';
import {distinctUntilChanged, filter, map, merge} from 'rxjs';
import {DoubleTapGuard} from '@components/DoubleTapGuard';
import {ScreenFrame} from '@components/ScreenFrame';
import {useSheet} from '@components/sheet/useSheet';
import {MaxFontScaleContext} from '@components/Typography';
import {EndCodeSheet} from '@modules/codes/components/live/EndCodeSheet';
import {LatestEntries} from '@modules/codes/components/live/LatestEntries';
import {QuickButtons} from '@modules/codes/components/live/QuickButtons';
import {RunningTimers} from '@modules/codes/components/live/RunningTimers';
import {TimerCards} from '@modules/codes/components/live/TimerCards';
import {
  CODE_SCREEN_FONT_SCALE,
  useIsCompact,
} from '@modules/codes/components/live/screenSizes';
import {useOpenGuardedSheet} from '@modules/codes/components/live/useOpenGuardedSheet';
import {useCodeLogStore} from '@modules/codes/hooks/useCodeLogStore';
import {useCodeStore} from '@modules/codes/hooks/useCodeStore';
import type {CodeLogStore} from '@modules/codes/observables/createCodeLogStore';
import type {Outcome} from '@modules/codes/types';
import {TranscriptStrip} from '@modules/voice/components/TranscriptStrip';
import {useVoiceSession} from '@modules/voice/hooks/useVoiceSession';
import type {StackScreenProps} from '../routes';
import {LiveCodeHeader} from './LiveCodeHeader';
import {NoteSheet} from './NoteSheet';
import {usePulseCheck} from './usePulseCheck';

type Props = StackScreenProps<'LiveCode'>;

export function LiveCodeScreen({navigation, route}: Props) {
  const {codeId} = route.params;
  const {activeCode$} = useCodeStore();
  const store = useCodeLogStore(codeId);

  // The code can be ended or deleted on a screen above this one.
  useFocusEffect(
    useCallback(() => {
      if (activeCode$.value?.id !== codeId) {
        navigation.goBack();
      }
    }, [activeCode$, codeId, navigation]),
  );

  return (
    <ScreenFrame>
      <MaxFontScaleContext value={CODE_SCREEN_FONT_SCALE}>
        {store && <LiveCode store={store} navigation={navigation} />}
      </MaxFontScaleContext>
    </ScreenFrame>
  );
}

/** Subscribes to nothing that an event changes, so each part re-renders on its own. */
function LiveCode({
  store,
  navigation,
}: Pick<Props, 'navigation'> & {store: CodeLogStore}) {
  const {codeId} = store;
  const isCompact = useIsCompact();
  const {isMicrophoneOn$} = useVoiceSession();
  const {closeSheet, closings$} = useSheet();
  const openSheet = useOpenGuardedSheet();
  const checkPulse = usePulseCheck(store, navigation);

  // Emits when a sheet or Pulse Check leaves, and reveals the buttons under the finger.
  const reveals$ = useMemo(
    () =>
      merge(
        closings$,
        store.log$.pipe(
          map(log => log.state.isPulseCheckPending),
          distinctUntilChanged(),
          filter(isPending => !isPending && !navigation.isFocused()),
        ),
      ),
    [closings$, navigation, store],
  );
  const openNoteSheet = useCallback(
    () => openSheet(<NoteSheet store={store} />),
    [openSheet, store],
  );

  function endCode(outcome: Outcome) {
    // Stopping the microphone flushes a pending utterance into the still active code.
    isMicrophoneOn$.next(false);
    store.endCode(outcome);
    closeSheet(() => navigation.replace('CodeLog', {codeId}));
  }

  function openEndCodeSheet() {
    const initialOutcome = store.log$.value.state.roscEvent ? 'rosc' : null;
    openSheet(<EndCodeSheet initialOutcome={initialOutcome} onEnd={endCode} />);
  }

  return (
    <DoubleTapGuard
      triggers$={reveals$}
      className={`flex-1 ${isCompact ? 'gap-1.5 px-3' : 'gap-2 px-4'}`}>
      <LiveCodeHeader
        store={store}
        onBack={navigation.goBack}
        onEndCode={openEndCodeSheet}
      />
      <TimerCards store={store} onCheckPulse={checkPulse} />
      <TranscriptStrip />
      <RunningTimers store={store} />
      <LatestEntries
        store={store}
        onOpenLog={() => navigation.navigate('CodeLog', {codeId})}
      />
      <QuickButtons
        store={store}
        onCheckPulse={checkPulse}
        onAddNote={openNoteSheet}
      />
    </DoubleTapGuard>
  );
}
