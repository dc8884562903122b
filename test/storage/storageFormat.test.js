import { parseBackup } from '../../src/domain/backup';
import { loadProfile } from '../../src/storage/profileStorage';
import { loadReminders } from '../../src/storage/remindersStorage';
import { createFakeKeyValueStore } from '../fakes/fakeKeyValueStore';
import backupV1 from '../fixtures/backup-v1.json';
import storageV1 from '../fixtures/storage-v1.json';
import { launchSessionHarness } from '../support/sessionHarness';

// The fixtures stand for data on users' phones. A format change adds a fixture and edits none.

const FULL_ID = '1f0c5a7e-0000-4000-8000-000000000001';
const MINIMAL_ID = '1f0c5a7e-0000-4000-8000-000000000002';

const expectFixtureSessions = async (app) => {
  expect(app.state.sessions).toEqual(backupV1.sessions.map(({ session }) => session).reverse());
  expect(await app.loadDetail(FULL_ID)).toEqual({
    swings: [
      {
        t: 4.25,
        side: 'forehand',
        speedKmh: 81,
        pronationOk: true,
        peakGyroRadS: 25,
        pronationRadS: 13.75,
      },
      {
        t: 6.75,
        side: 'backhand',
        speedKmh: 48.6,
        pronationOk: false,
        peakGyroRadS: 15,
        pronationRadS: 6.2,
      },
      {
        t: 130,
        side: 'forehand',
        speedKmh: 64.8,
        pronationOk: false,
        peakGyroRadS: 20,
        pronationRadS: -0.4,
      },
    ],
    hr: [
      { t: 0, bpm: 120 },
      { t: 75, bpm: 110 },
      { t: 150, bpm: 150 },
    ],
  });
  expect(await app.loadDetail(MINIMAL_ID)).toEqual({
    swings: [{ t: 10, side: 'forehand', speedKmh: 32.4, pronationOk: false, peakGyroRadS: 10 }],
    hr: [],
  });
};

describe('format version 1', () => {
  it('opens every stored key and changes none', async () => {
    const keyValueStore = createFakeKeyValueStore(storageV1);
    const app = await launchSessionHarness({ keyValueStore });

    await expectFixtureSessions(app);
    expect(app.state).toMatchObject({ status: 'ready', unreadableIds: [], hasImportFailed: true });
    expect(await loadProfile(keyValueStore)).toEqual({
      birthYear: 1994,
      maxHrOverride: 192,
      handedness: 'left',
      healthSyncEnabled: true,
      pronationFeedback: false,
      hasCompletedFirstRun: true,
    });
    expect((await loadReminders(keyValueStore)).filter(({ enabled }) => enabled)).toEqual([
      { weekday: 2, time: '19:30', enabled: true, notificationId: 'reminder-2' },
    ]);
    expect(Object.fromEntries(keyValueStore.entries)).toEqual(storageV1);
  });

  it('restores a backup file', async () => {
    const app = await launchSessionHarness();
    await app.restoreSessions(parseBackup(JSON.stringify(backupV1)).sessions);

    await expectFixtureSessions(app);
  });
});
