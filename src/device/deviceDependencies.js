import { randomUUID } from 'expo-crypto';
import { openDatabaseAsync } from 'expo-sqlite';
import { fetch } from 'expo/fetch';
import { createHolidayProviders } from '../services/holidays/createHolidayProviders';
import { createHttpClient } from '../services/http/createHttpClient';
import { deviceClock } from './clock';
import { createConnectivity } from './connectivity';
import { getLocalePreferences } from './localePreferences';
import NativeDatePicker from './NativeDatePicker';

export function createDeviceDependencies() {
  const httpClient = createHttpClient(fetch);
  return {
    openConnection: () => openDatabaseAsync('sunlap.db'),
    clock: deviceClock,
    createId: randomUUID,
    connectivity: createConnectivity(),
    getLocalePreferences,
    httpClient,
    holidayProviders: createHolidayProviders(httpClient),
    DatePicker: NativeDatePicker,
  };
}
