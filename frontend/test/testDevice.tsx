import AsyncStorage from '@react-native-async-storage/async-storage';
import { renderRouter } from 'expo-router/testing-library';
import path from 'node:path';

import { openDatabase } from '@/db/database';
import { ServicesContext } from '@/services/servicesContext';

import { flushAsyncWork } from './interactions';
import { createTestConnection, saveTestRecords } from './testDatabase';
import { createTestServices } from './testServices';

export const APP_DIRECTORY = path.join(__dirname, '../src/app');

/** Friday 8 January 2027, 21:00 local time. */
const TEST_NOW = new Date(2027, 0, 8, 21, 0);

/** An install with fake timers set to `now`, whose database holds `databaseDump` and `records`. */
export async function createTestDevice({ records = {}, now = TEST_NOW, databaseDump = '' } = {}) {
  const connection = await createTestConnection();
  await connection.executeStatement(databaseDump);
  jest.useFakeTimers({ now });
  await AsyncStorage.clear();
  const database = await openDatabase(connection);
  await saveTestRecords(database, records);
  const services = createTestServices(connection);
  let runningApp = null;

  return {
    connection,
    database,
    services,
    /** Starts the app at `url`. A second call restarts it with the same stored data. */
    async launchApp(url) {
      runningApp?.unmount();
      runningApp = renderRouter(APP_DIRECTORY, {
        initialUrl: url,
        wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
      });
      await flushAsyncWork();
    },
  };
}

/** Creates a test device and starts the app at `url`. */
export async function renderApp(url, deviceOptions?) {
  const device = await createTestDevice(deviceOptions);
  await device.launchApp(url);
  return device;
}
