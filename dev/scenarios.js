import { Platform } from 'react-native';
import { DEFAULT_PROFILE } from '../src/domain/profile';
import {
  getDetailKey,
  PROFILE_KEY,
  REMINDERS_KEY,
  SUMMARY_KEY_PREFIX,
} from '../src/storage/storageKeys';
import { createFakeCardExporter } from '../test/fakes/fakeCardExporter';
import { createFakeHealthStore } from '../test/fakes/fakeHealthStore';
import { createFakeKeyValueStore } from '../test/fakes/fakeKeyValueStore';
import { createFakeNotifications } from '../test/fakes/fakeNotifications';
import { createFakeServices } from '../test/fakes/fakeServices';
import { createEdgeCases } from './sampleData/edgeCases';
import { createSampleHistory } from './sampleData/sampleHistory';
import { createSamplePayload } from './sampleData/samplePayload';
import { createStoredEntries, createStoredHistory } from './sampleData/storedEntries';
import { createBrowserBackupFiles } from './standIns/browserBackupFiles';
import { createBrowserCardExporter } from './standIns/browserCardExporter';
import { createFakeWatchLink } from './standIns/fakeWatchLink';

const SAMPLE_PROFILE = {
  ...DEFAULT_PROFILE,
  birthYear: 1994,
  healthSyncEnabled: true,
  hasCompletedFirstRun: true,
};

const TEN_WEEKS_MS = 70 * 24 * 60 * 60 * 1000;

const createHistoryPayloads = (nowMs) => createSampleHistory({ nowMs }).reverse();

const configureImportFailure = (nowMs) => {
  const payloads = createHistoryPayloads(nowMs);
  const unknownVersionPayload = { ...createSamplePayload({ swingCount: 10 }), version: 7 };
  return { payloads: [unknownVersionPayload, ...payloads, payloads.at(-1)] };
};

const configureEdgeCases = (nowMs) => {
  const edgeCases = createEdgeCases({ nowMs });
  const entries = createStoredEntries(edgeCases.map(({ payload }) => payload));
  for (const { payload, isDetailUnreadable } of edgeCases) {
    if (isDetailUnreadable) entries[getDetailKey(payload.session.id)] = '{"swings":';
  }
  return { entries };
};

const configureUnreadableSessions = (nowMs) => {
  const entries = createStoredHistory({ nowMs, sessionCount: 5 });
  const summaryKeys = Object.keys(entries).filter((key) => key.startsWith(SUMMARY_KEY_PREFIX));
  for (const key of summaryKeys.slice(0, 2)) entries[key] = '{"id":';
  return { entries };
};

/** `entries` are already stored at launch; `payloads` wait in the link's inbox. */
const SCENARIOS = {
  history: (nowMs) => ({ payloads: createHistoryPayloads(nowMs) }),
  firstRun: () => ({ profile: null }),
  empty: () => ({}),
  inactive: (nowMs) => ({
    entries: createStoredHistory({ nowMs: nowMs - TEN_WEEKS_MS, sessionCount: 5 }),
  }),
  loading: () => ({ isLoadPending: true }),
  notPaired: () => ({ pairingStatus: 'notPaired' }),
  appNotInstalled: () => ({ pairingStatus: 'appNotInstalled' }),
  denied: (nowMs) => ({ payloads: createHistoryPayloads(nowMs), permission: 'denied' }),
  storageFailure: (nowMs) => ({
    entries: createStoredHistory({ nowMs, sessionCount: 3 }),
    areSummariesUnreadable: true,
  }),
  writeFailure: (nowMs) => ({
    entries: createStoredHistory({ nowMs, sessionCount: 3, healthSynced: true }),
    payloads: [createSamplePayload({ swingCount: 10 })],
    isStorageFull: true,
  }),
  unreadableSessions: configureUnreadableSessions,
  settingsFailure: () => ({ profile: null, entries: { [PROFILE_KEY]: '{', [REMINDERS_KEY]: '{' } }),
  healthUnavailable: () => ({ healthPermission: 'unavailable' }),
  healthWriteFailure: (nowMs) => ({
    entries: createStoredHistory({ nowMs, sessionCount: 3 }),
    isHealthStoreFailing: true,
  }),
  importFailure: configureImportFailure,
  longHistory: (nowMs) => ({
    entries: createStoredHistory({ nowMs, sessionCount: 1000, healthSynced: true }),
  }),
  edgeCases: configureEdgeCases,
};

export const SCENARIO_NAMES = Object.keys(SCENARIOS);

const createStore = ({
  profile = SAMPLE_PROFILE,
  entries,
  areSummariesUnreadable,
  isStorageFull,
  isLoadPending,
}) => {
  const keyValueStore = createFakeKeyValueStore(entries);
  if (profile) keyValueStore.entries.set(PROFILE_KEY, JSON.stringify(profile));
  if (areSummariesUnreadable) {
    keyValueStore.failWhen(({ keys }) => keys.some((key) => key.startsWith(SUMMARY_KEY_PREFIX)));
  }
  if (isLoadPending) keyValueStore.getAllKeys = () => new Promise(() => {});
  if (isStorageFull) keyValueStore.failWrites();
  return keyValueStore;
};

const createHealthStore = ({ permission, healthPermission = permission, isHealthStoreFailing }) => {
  const healthStore = createFakeHealthStore({ permission: healthPermission });
  if (isHealthStoreFailing) healthStore.isFailing = true;
  return healthStore;
};

const createFileServices = (permission) =>
  Platform.OS === 'web'
    ? {
        cardExporter: createBrowserCardExporter({ permission }),
        backupFiles: createBrowserBackupFiles(),
      }
    : { cardExporter: createFakeCardExporter({ permission }) };

/** Resolves to the `services` of the app for `?scenario=name`. */
export const createScenarioServices = async (name = 'history') => {
  if (!SCENARIO_NAMES.includes(name)) {
    throw new RangeError(`name must be one of ${SCENARIO_NAMES.join(', ')}, got ${name}`);
  }
  const scenario = SCENARIOS[name](Date.now());
  const { payloads, pairingStatus, permission } = scenario;
  return createFakeServices({
    keyValueStore: createStore(scenario),
    watchLink: createFakeWatchLink({ payloads, pairingStatus }),
    healthStore: createHealthStore(scenario),
    notifications: createFakeNotifications({ permission }),
    ...createFileServices(permission),
  });
};
