import {useEffect, useMemo, useState} from 'react';
import {AppShell} from '@app/components/AppShell';
import {PlatformProviders} from '@app/components/PlatformProviders';
import {StoreProviders} from '@app/components/StoreProviders';
import {connectStores} from '@app/connectStores';
import {createStores} from '@app/createStores';
import {removeBed} from '@app/removeBed';
import {ServicesContext} from '@hooks/useServices';
import {AppActionsContext, type AppActions} from '@screens/appActions';
import type {Services} from '@services/Services';

export function App({services}: {services: Services}) {
  const [stores, setStores] = useState(() => createStores(services));
  // Remounts the shell, because a toast's Undo could write a deleted record back.
  const [deletionCount, setDeletionCount] = useState(0);

  useEffect(() => {
    const subscription = connectStores(services, stores);
    return () => subscription.unsubscribe();
  }, [services, stores]);

  const screenServices = useMemo(
    () => ({...services, clock: stores.steadyClock}),
    [services, stores],
  );

  const actions = useMemo<AppActions>(
    () => ({
      removeBed: bedId => removeBed(stores, bedId),
      deleteAllData() {
        stores.repository.clearRecords();
        // A failure is harmless: connecting the empty stores cancels what is pending.
        services.alertScheduler.cancelAll().catch(() => {});
        setStores(createStores(services));
        setDeletionCount(count => count + 1);
      },
    }),
    [services, stores],
  );

  return (
    <ServicesContext value={screenServices}>
      <PlatformProviders>
        <StoreProviders stores={stores}>
          <AppActionsContext value={actions}>
            <AppShell key={deletionCount} stores={stores} />
          </AppActionsContext>
        </StoreProviders>
      </PlatformProviders>
    </ServicesContext>
  );
}
