import BellRing from 'lucide-react-native/icons/bell-ring';
import Clock from 'lucide-react-native/icons/clock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useState, type ReactElement, type ReactNode} from 'react';
import {ErrorBoundary} from 'react-error-boundary';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {HasTopInsetContext} from '@components/ScreenFrame';
import {MaxFontScaleContext} from '@components/Typography';
import {formatCount} from '@helpers/formatMessage';
import {useSubjectSelector, useSubjectValue} from '@hooks/useSubjectValue';
import {messages} from '@locales/messages';
import type {AlertTarget} from '@services/AlertScheduler';
import type {Stores} from '../createStores';
import {Banner} from './Banner';
import {useDeferredSubjectValue} from './useDeferredSubjectValue';

const {clockChanged, storage} = messages.app;

type Props = {
  stores: Stores;
  /** Live Code and Pulse Check show the code's alerts and unsaved rows themselves. */
  isOnCodeScreen: boolean;
  onOpenTarget: (target: AlertTarget) => void;
  children: ReactNode;
};

/** Shows the most important app-wide message above `children`. */
export function Banners({
  stores,
  isOnCodeScreen,
  onOpenTarget,
  children,
}: Props) {
  const {alertAnnouncer, repository, steadyClock} = stores;
  const insets = useSafeAreaInsets();
  const alert = useSubjectSelector(alertAnnouncer.bannerAlerts$, alerts =>
    alerts.find(({target}) => !isOnCodeScreen || target.screen !== 'liveCode'),
  );
  const hasUnsavedRecords = useSubjectSelector(
    repository.unsavedKeys$,
    keys => keys.size > 0,
  );
  const unreadableRecords = useDeferredSubjectValue(
    repository.unreadableRecords$,
  );
  const [dismissedRecordCount, setDismissedRecordCount] = useState(0);
  const isStorageReadable = useDeferredSubjectValue(
    repository.isStorageReadable$,
  );
  const clockOffsetMs = useSubjectValue(steadyClock.offsetMs$);
  const [dismissedOffsetMs, setDismissedOffsetMs] = useState(0);

  function renderBanner(): ReactElement | null {
    if (alert) {
      return (
        <Banner
          tone="warning"
          icon={BellRing}
          title={alert.title}
          detail={alert.body}
          // On a code screen, a long reminder would cover the timers.
          maxLineCount={isOnCodeScreen ? 1 : undefined}
          onPress={() => {
            alertAnnouncer.dismissAlert(alert.id);
            onOpenTarget(alert.target);
          }}
          onDismiss={() => alertAnnouncer.dismissAlert(alert.id)}
        />
      );
    }
    if ((hasUnsavedRecords || !isStorageReadable) && !isOnCodeScreen) {
      return (
        <Banner
          tone="danger"
          icon={TriangleAlert}
          {...(isStorageReadable ? storage.unsaved : storage.unavailable)}
        />
      );
    }
    if (unreadableRecords.size > dismissedRecordCount) {
      const hasNewerRecord = [...unreadableRecords.values()].includes(
        'newerVersion',
      );
      const detail = hasNewerRecord
        ? storage.newerDetail
        : storage.corruptDetail;
      return (
        <Banner
          tone="danger"
          icon={TriangleAlert}
          title={formatCount(storage.unreadableTitle, unreadableRecords.size)}
          // On a code screen, the detail would cover the timers.
          detail={isOnCodeScreen ? undefined : detail}
          onDismiss={() => setDismissedRecordCount(unreadableRecords.size)}
        />
      );
    }
    if (clockOffsetMs !== 0 && clockOffsetMs !== dismissedOffsetMs) {
      return (
        <Banner
          tone="info"
          icon={Clock}
          {...clockChanged}
          onDismiss={() => setDismissedOffsetMs(clockOffsetMs)}
        />
      );
    }
    return null;
  }

  const banner = renderBanner();
  // A banner covers the header of a code screen, so that its buttons never move.
  const isInLayout = banner !== null && !isOnCodeScreen;

  return (
    <View className="flex-1 bg-background">
      {banner && (
        <View
          className={`z-10 bg-background px-4 ${
            isInLayout ? '' : 'absolute inset-x-0 top-0'
          }`}
          style={{paddingTop: insets.top + (isInLayout ? 4 : 0)}}>
          <ErrorBoundary fallback={null} resetKeys={[alert]}>
            <MaxFontScaleContext value={1.3}>{banner}</MaxFontScaleContext>
          </ErrorBoundary>
        </View>
      )}
      <HasTopInsetContext value={!isInLayout}>{children}</HasTopInsetContext>
    </View>
  );
}
