import {useFocusEffect} from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import {useCallback} from 'react';
import {View} from 'react-native';
import {combineLatest, filter, take} from 'rxjs';
import {DoubleTapGuard} from '@components/DoubleTapGuard';
import {GlyphButton} from '@components/GlyphButton';
import {ScreenFrame} from '@components/ScreenFrame';
import {useSheet} from '@components/sheet/useSheet';
import {MaxFontScaleContext, Typography} from '@components/Typography';
import {messages} from '@locales/messages';
import {PulseCheckChoices} from '@modules/codes/components/live/PulseCheckChoices';
import {TimerCards} from '@modules/codes/components/live/TimerCards';
import {
  CODE_SCREEN_FONT_SCALE,
  useIsCompact,
} from '@modules/codes/components/live/screenSizes';
import {useCodeLogStore} from '@modules/codes/hooks/useCodeLogStore';
import {useCodeStore} from '@modules/codes/hooks/useCodeStore';
import {TranscriptStrip} from '@modules/voice/components/TranscriptStrip';
import type {StackScreenProps} from '../routes';

export function PulseCheckScreen({
  navigation,
  route,
}: StackScreenProps<'PulseCheck'>) {
  const {activeLog$} = useCodeStore();
  const store = useCodeLogStore(route.params.codeId);
  const {closings$, isSheetOpen$} = useSheet();
  const isCompact = useIsCompact();

  // Whatever resolves the check closes the screen: a tap, speech or the watch.
  useFocusEffect(
    useCallback(() => {
      const subscription = combineLatest([activeLog$, isSheetOpen$])
        .pipe(
          filter(
            ([log, isSheetOpen]) =>
              !log?.state.isPulseCheckPending && !isSheetOpen,
          ),
          take(1),
        )
        .subscribe(() => navigation.goBack());
      return () => subscription.unsubscribe();
    }, [activeLog$, isSheetOpen$, navigation]),
  );

  return (
    <ScreenFrame>
      <MaxFontScaleContext value={CODE_SCREEN_FONT_SCALE}>
        <DoubleTapGuard
          triggers$={closings$}
          className={`flex-1 ${isCompact ? 'gap-1.5 px-3' : 'gap-2 px-4'}`}>
          <View
            className={`flex-row items-center ${isCompact ? 'h-12' : 'h-14'}`}>
            <GlyphButton
              icon={X}
              label={messages.liveCode.pulseCheck.close}
              className="-ml-3"
              onPress={navigation.goBack}
            />
            <Typography
              role="heading"
              variant="titleLarge"
              numberOfLines={1}
              className="flex-1">
              {messages.liveCode.buttons.pulseCheck}
            </Typography>
          </View>
          {store && <TimerCards store={store} />}
          {!isCompact && <TranscriptStrip />}
          {store && <PulseCheckChoices store={store} />}
        </DoubleTapGuard>
      </MaxFontScaleContext>
    </ScreenFrame>
  );
}
