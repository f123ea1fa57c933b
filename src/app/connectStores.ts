import {Subscription} from 'rxjs';
import {connectVoice} from '@modules/voice/observables/connectVoice';
import {connectVoiceGaps} from '@modules/voice/observables/connectVoiceGaps';
import {connectWatch} from '@modules/watch/observables/connectWatch';
import type {Services} from '@services/Services';
import {combineAlerts} from './alerts/combineAlerts';
import {connectNotifications} from './alerts/connectNotifications';
import {convertAlertTimes} from './clock/convertTimes';
import {connectCodeFeedback} from './connectCodeFeedback';
import type {Stores} from './createStores';

/** Starts everything that runs regardless of the screen shown. */
export function connectStores(
  services: Services,
  stores: Stores,
): Subscription {
  const {
    alertAnnouncer,
    bagStore,
    codeStore,
    crrtStore,
    reminderStore,
    steadyClock,
  } = stores;
  const dependencies = {...services, ...stores, clock: steadyClock};
  const alerts$ = combineAlerts(codeStore.alerts$, [
    bagStore.alerts$,
    crrtStore.alerts$,
    reminderStore.alerts$,
  ]);

  const subscription = new Subscription();
  subscription.add(alertAnnouncer.connectAlerts(alerts$));
  subscription.add(
    connectNotifications(services, convertAlertTimes(alerts$, steadyClock)),
  );
  subscription.add(connectCodeFeedback(services, codeStore));
  subscription.add(stores.metronome.connectMetronome());
  subscription.add(connectVoiceGaps(dependencies));
  subscription.add(connectVoice(dependencies));
  subscription.add(connectWatch(dependencies));
  // Last, so that whatever the end of a code flushes is still on that code's time.
  subscription.add(
    steadyClock.connectClock(codeStore.activeCode$, services.appLifecycle),
  );
  return subscription;
}
