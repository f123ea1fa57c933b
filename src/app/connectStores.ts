import {Subscription} from 'rxjs';
import {connectVoice} from '@modules/voice/observables/connectVoice';
import {connectVoiceGaps} from '@modules/voice/observables/connectVoiceGaps';
import {connectWatch} from '@modules/watch/observables/connectWatch';
import type {Services} from '@services/Services';
import {combineAlerts} from './alerts/combineAlerts';
import {connectNotifications} from './alerts/connectNotifications';
import {connectCodeFeedback} from './connectCodeFeedback';
import type {Stores} from './createStores';

/** Starts everything that runs regardless of the screen shown. */
export function connectStores(
  services: Services,
  stores: Stores,
): Subscription {
  const {alertAnnouncer, bagStore, codeStore, crrtStore, reminderStore} =
    stores;
  const alerts$ = combineAlerts(codeStore.alerts$, [
    bagStore.alerts$,
    crrtStore.alerts$,
    reminderStore.alerts$,
  ]);

  const subscription = new Subscription();
  subscription.add(alertAnnouncer.connectAlerts(alerts$));
  subscription.add(connectNotifications(services, alerts$));
  subscription.add(connectCodeFeedback(services, codeStore));
  subscription.add(stores.metronome.connect());
  subscription.add(connectVoiceGaps({...services, ...stores}));
  subscription.add(connectVoice({...services, ...stores}));
  subscription.add(connectWatch({...services, ...stores}));
  return subscription;
}
