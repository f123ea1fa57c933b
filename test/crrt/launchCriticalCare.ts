import {createStores} from '@app/createStores';
import {launchApp, openTab, tapControl} from '../support/appDriver';
import {createTestServices} from '../support/createTestServices';

export async function openCriticalCareTab(tabName) {
  await openTab('Critical Care');
  await tapControl(tabName, 'tab');
}

/** Lets `writeRecords` fill the stores, then launches the app on the pill tab `tabName`. */
export async function launchCriticalCare(
  tabName,
  writeRecords = _stores => {},
  serviceOptions = {},
) {
  const services = createTestServices(serviceOptions);
  writeRecords(createStores(services));
  await launchApp(services);
  await openCriticalCareTab(tabName);
  return services;
}
