import {useEffect, useMemo, useState} from 'react';
import {AppNavigation} from '@app/components/AppNavigation';
import {PlatformProviders} from '@app/components/PlatformProviders';
import {StoreProviders} from '@app/components/StoreProviders';
import {connectStores} from '@app/connectStores';
import {createStores} from '@app/createStores';
import {removeBed} from '@app/removeBed';
import {SheetProvider} from '@components/sheet/SheetProvider';
import {ToastProvider} from '@components/ToastProvider';
import {ServicesContext} from '@hooks/useServices';
import {AppActionsContext, type AppActions} from '@screens/appActions';
import type {Services} from '@services/Services';

export function App({services}: {services: Services}) {
  const [stores, setStores] = useState(() => createStores(services));

  useEffect(() => {
    const subscription = connectStores(services, stores);
    return () => subscription.unsubscribe();
  }, [services, stores]);

  const actions = useMemo<AppActions>(
    () => ({
      removeBed: bedId => removeBed(stores, bedId),
      deleteAllData() {
        stores.repository.clearRecords();
        // A failure is harmless: connecting the empty stores cancels what is pending.
        services.alertScheduler.cancelAll().catch(() => {});
        setStores(createStores(services));
      },
    }),
    [services, stores],
  );

  return (
    <ServicesContext value={services}>
      <PlatformProviders>
        <StoreProviders stores={stores}>
          <AppActionsContext value={actions}>
            <ToastProvider>
              <SheetProvider>
                <AppNavigation stores={stores} />
              </SheetProvider>
            </ToastProvider>
          </AppActionsContext>
        </StoreProviders>
      </PlatformProviders>
    </ServicesContext>
  );
}
