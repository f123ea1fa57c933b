import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Pencil from 'lucide-react-native/icons/pencil';
import {View} from 'react-native';
import {ActionButton} from '@components/ActionButton';
import {Glyph} from '@components/Glyph';
import {GlyphButton} from '@components/GlyphButton';
import {Touchable} from '@components/Touchable';
import {formatOffset} from '@helpers/formatDuration';
import {HOUR_MS} from '@helpers/timeUnits';
import {useNowMs} from '@hooks/useNowMs';
import {useSubjectSelector} from '@hooks/useSubjectValue';
import {messages} from '@locales/messages';
import {ElapsedTime} from '@modules/codes/components/live/ElapsedTime';
import {StartTimeSheet} from '@modules/codes/components/live/StartTimeSheet';
import {useIsCompact} from '@modules/codes/components/live/screenSizes';
import {useOpenGuardedSheet} from '@modules/codes/components/live/useOpenGuardedSheet';
import type {CodeLogStore} from '@modules/codes/observables/createCodeLogStore';
import {WatchLinkIndicator} from '@modules/watch/components/WatchLinkIndicator';

const text = messages.liveCode;

const CLOCK_VARIANTS = {
  compact: {withoutHours: 'displaySmall', withHours: 'headlineSmall'},
  regular: {withoutHours: 'displayMedium', withHours: 'headlineLarge'},
} as const;

type Props = {store: CodeLogStore; onBack: () => void; onEndCode: () => void};

export function LiveCodeHeader({store, onBack, onEndCode}: Props) {
  const isCompact = useIsCompact();
  const openSheet = useOpenGuardedSheet();
  const startedAtMs = useSubjectSelector(
    store.log$,
    log => log.code.startedAt.epochMs,
  );
  const hasHours = useNowMs(HOUR_MS, startedAtMs) - startedAtMs >= HOUR_MS;
  const variants = CLOCK_VARIANTS[isCompact ? 'compact' : 'regular'];

  return (
    <View className={`flex-row items-center ${isCompact ? 'h-12' : 'h-14'}`}>
      <GlyphButton
        icon={ChevronLeft}
        label={messages.common.back}
        className="-ml-3"
        onPress={onBack}
      />
      <Touchable
        accessibilityHint={text.start.hint}
        className="h-full flex-1 flex-row items-center gap-1.5"
        onPress={() => openSheet(<StartTimeSheet store={store} />)}>
        <ElapsedTime
          sinceMs={startedAtMs}
          formatElapsed={formatOffset}
          variant={hasHours ? variants.withHours : variants.withoutHours}
          maxFontSizeMultiplier={1}
          numberOfLines={1}
          adjustsFontSizeToFit
          className="shrink"
        />
        <Glyph icon={Pencil} color="muted" size={14} />
      </Touchable>
      <WatchLinkIndicator />
      <ActionButton
        variant="outline"
        label={text.end.button}
        className="ml-2"
        onPress={onEndCode}
      />
    </View>
  );
}
