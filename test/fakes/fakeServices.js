import FakeTimePicker from '../../dev/standIns/FakeTimePicker';
import { createFakeWatchLink } from '../../dev/standIns/fakeWatchLink';
import { createFakeBackupFiles } from './fakeBackupFiles';
import { createFakeCardExporter } from './fakeCardExporter';
import { createFakeHealthStore } from './fakeHealthStore';
import { createFakeKeyValueStore } from './fakeKeyValueStore';
import { createFakeNotifications } from './fakeNotifications';

const createFakeLogger = () => {
  const entries = [];
  return { entries, logError: (message, error) => entries.push({ message, error }) };
};

const createFakeSystemSettings = () => {
  const systemSettings = {
    openCount: 0,
    open: async () => {
      systemSettings.openCount += 1;
    },
  };
  return systemSettings;
};

export const createFakeServices = (overrides) => ({
  keyValueStore: createFakeKeyValueStore(),
  watchLink: createFakeWatchLink(),
  healthStore: createFakeHealthStore(),
  notifications: createFakeNotifications(),
  TimePicker: FakeTimePicker,
  cardExporter: createFakeCardExporter(),
  backupFiles: createFakeBackupFiles(),
  systemSettings: createFakeSystemSettings(),
  haptics: { playSelection: () => {} },
  logger: createFakeLogger(),
  ...overrides,
});
