import { screen } from '@testing-library/react-native';
import { getDetailKey, PROFILE_KEY, REMINDERS_KEY } from '../../src/storage/storageKeys';
import { createFakeBackupFiles } from '../fakes/fakeBackupFiles';
import { createFakeKeyValueStore } from '../fakes/fakeKeyValueStore';
import backupV1 from '../fixtures/backup-v1.json';
import { buildPayload } from '../support/builders';
import { openTab, pressButton, renderApp } from '../support/renderApp';

// Two sessions, of which the first is already in the health store, and a reminder on Tuesday.
const BACKUP_TEXT = JSON.stringify(backupV1);

const pressExport = () => pressButton(/Export backup/);
const pressImport = () => pressButton(/Import backup/);

const openSettings = async ({ pickedText, services: overrides, ...options } = {}) => {
  const backupFiles = createFakeBackupFiles({ pickedText });
  const services = await renderApp({ ...options, services: { backupFiles, ...overrides } });
  await openTab('Settings');
  return services;
};

const readStoredValue = ({ keyValueStore }, key) => JSON.parse(keyValueStore.entries.get(key));

const readSharedBackup = ({ backupFiles }) => JSON.parse(backupFiles.sharedFiles[0].text);

describe('Export backup', () => {
  it('shares the sessions, their notes and the profile', async () => {
    const payloads = [buildPayload({ note: 'Doubles 🏸' })];
    const services = await openSettings({ payloads, profile: { birthYear: 1990 } });
    await pressExport();

    expect(readSharedBackup(services)).toMatchObject({
      profile: { birthYear: 1990 },
      sessions: [{ session: payloads[0].session }],
    });
  });

  it('says when a session could not be read in full', async () => {
    const payload = buildPayload();
    const { keyValueStore } = await openSettings({ payloads: [payload] });
    keyValueStore.entries.delete(getDetailKey(payload.session.id));
    await pressExport();

    expect(screen.getByText(/incomplete: 1 session could not be read/)).toBeOnTheScreen();
  });

  it('does not export defaults in place of settings that could not be read', async () => {
    const keyValueStore = createFakeKeyValueStore({ [PROFILE_KEY]: '{', [REMINDERS_KEY]: '{' });
    const services = await openSettings({ profile: null, services: { keyValueStore } });
    await pressExport();

    expect(readSharedBackup(services)).toMatchObject({ profile: null, reminders: null });
  });

  it('says when the backup could not be made', async () => {
    const { keyValueStore } = await openSettings();
    keyValueStore.failReads();
    await pressExport();

    expect(screen.getByText(/The backup could not be made/)).toBeOnTheScreen();
  });
});

describe('Import backup', () => {
  it('lists the restored sessions', async () => {
    await openSettings({ pickedText: BACKUP_TEXT });
    await pressImport();
    expect(screen.getByText('Backup imported: 2 sessions added.')).toBeOnTheScreen();

    await openTab('Sessions');
    expect(screen.getAllByRole('button', { name: /\d swings?, / })).toHaveLength(2);
  });

  it('restores the profile and the reminders', async () => {
    const services = await openSettings({ pickedText: BACKUP_TEXT });
    await pressImport();

    expect(readStoredValue(services, PROFILE_KEY)).toMatchObject(backupV1.profile);
    expect(readStoredValue(services, REMINDERS_KEY)[1]).toEqual({
      weekday: 2,
      time: '19:30',
      enabled: true,
      notificationId: expect.any(String),
    });
  });

  it('replaces a damaged profile and stays past first run', async () => {
    const keyValueStore = createFakeKeyValueStore({ [PROFILE_KEY]: '{' });
    const services = await openSettings({
      pickedText: BACKUP_TEXT,
      profile: null,
      services: { keyValueStore },
    });
    await pressImport();

    expect(screen.getByText('Backup imported: 2 sessions added.')).toBeOnTheScreen();
    expect(readStoredValue(services, PROFILE_KEY)).toMatchObject({
      ...backupV1.profile,
      hasCompletedFirstRun: true,
    });
  });

  it('writes only the unsynced session to the health store, once, when imported twice', async () => {
    const profile = { healthSyncEnabled: true };
    const { healthStore } = await openSettings({ pickedText: BACKUP_TEXT, profile });
    await pressImport();
    await pressImport();

    expect(screen.getByText(/All of its sessions were already here/)).toBeOnTheScreen();
    expect(healthStore.writeCount).toBe(1);
    expect(healthStore.workouts[0].sessionId).toBe(backupV1.sessions[1].session.id);
  });

  it.each([
    ['foreign', 'name,score', /not a Featherturn backup/],
    ['truncated', BACKUP_TEXT.slice(0, -100), /incomplete or damaged/],
    ['newer', JSON.stringify({ ...backupV1, version: 2 }), /from a newer Featherturn/],
  ])('explains a %s file and changes nothing', async (_, pickedText, expectedMessage) => {
    const { keyValueStore } = await openSettings({ pickedText });
    const entriesBefore = new Map(keyValueStore.entries);
    await pressImport();

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(keyValueStore.entries).toEqual(entriesBefore);
  });

  it('says when the import did not finish', async () => {
    const { keyValueStore } = await openSettings({ pickedText: BACKUP_TEXT });
    keyValueStore.failWrites();
    await pressImport();

    expect(screen.getByText(/The import did not finish/)).toBeOnTheScreen();
  });
});
