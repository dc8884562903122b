import { createStoredEntries, createStoredHistory } from '../../dev/sampleData/storedEntries';
import { DEFAULT_PROFILE } from '../../src/domain/profile';
import { getDetailKey, getSummaryKey } from '../../src/storage/storageKeys';
import { exportBackup, importBackup } from '../../src/workflows/backup';
import { createFakeKeyValueStore } from '../fakes/fakeKeyValueStore';
import { buildPayload } from '../support/builders';
import { launchSessionHarness } from '../support/sessionHarness';

const NOW_MS = Date.UTC(2027, 0, 10, 20);
const PROFILE = {
  ...DEFAULT_PROFILE,
  birthYear: 1990,
  handedness: 'left',
  healthSyncEnabled: true,
};
const REMINDER = { weekday: 2, time: '18:00', enabled: true, notificationId: 'reminder-2' };

const first = buildPayload({ startedAt: '2027-01-09T09:00:00.000Z', note: 'Doubles 🏸' });
const second = buildPayload({ healthSynced: true });
const firstId = first.session.id;
const ENTRIES = createStoredEntries([first, second]);

const launchPhone = (entries) =>
  launchSessionHarness({ keyValueStore: createFakeKeyValueStore(entries) });

const getEntries = (app) => Object.fromEntries(app.keyValueStore.entries);

const exportFrom = async (app) => {
  const options = { ...app, profile: PROFILE, reminders: [REMINDER], nowMs: NOW_MS };
  const incompleteCount = await exportBackup(options);
  return { incompleteCount, ...app.backupFiles.sharedFiles.at(-1) };
};

const exportText = async (entries = ENTRIES) => (await exportFrom(await launchPhone(entries))).text;

const settings = { restoreProfile: jest.fn(), replaceReminders: jest.fn() };

const importInto = (app, text) => {
  app.backupFiles.pickedText = text;
  return importBackup({ ...app, ...settings });
};

afterEach(() => jest.clearAllMocks());

describe('exportBackup', () => {
  it('names the file after the day', async () => {
    const { fileName } = await exportFrom(await launchPhone(ENTRIES));
    expect(fileName).toBe('Featherturn-backup-2027-01-10.json');
  });

  it('keeps the summary of a session whose detail is damaged, and counts it', async () => {
    const entries = { ...ENTRIES, [getDetailKey(firstId)]: '{' };
    const { text, incompleteCount } = await exportFrom(await launchPhone(entries));
    const newPhone = await launchPhone();
    await importInto(newPhone, text);

    expect(incompleteCount).toBe(1);
    expect(newPhone.state.sessions).toEqual([second.session, first.session]);
  });

  it('counts a session whose summary is damaged', async () => {
    const app = await launchPhone({ ...ENTRIES, [getSummaryKey(firstId)]: '{' });
    expect((await exportFrom(app)).incompleteCount).toBe(1);
  });

  it('shares no file when storage cannot be read', async () => {
    const app = await launchPhone(ENTRIES);
    app.keyValueStore.failReads();

    await expect(exportFrom(app)).rejects.toThrow('Injected');
    expect(app.backupFiles.sharedFiles).toEqual([]);
  });

  it.each([
    ['at the next launch', ({ backupFiles }) => launchSessionHarness({ backupFiles })],
    ['with all other data', (app) => app.deleteAllSessions()],
  ])('leaves a cached copy that is removed %s', async (_, runAction) => {
    const app = await launchPhone(ENTRIES);
    await exportFrom(app);
    await runAction(app);

    expect(app.backupFiles.hasCachedFile).toBe(false);
  });
});

describe('importBackup', () => {
  it('restores 1,000 sessions exactly', async () => {
    const entries = createStoredHistory({
      nowMs: NOW_MS,
      sessionCount: 1000,
      swingCount: 50,
      hrIntervalS: 60,
    });
    const app = await launchPhone();
    const result = await importInto(app, await exportText(entries));

    expect(result).toEqual({ sessionCount: 1000, addedCount: 1000 });
    expect(getEntries(app)).toEqual(entries);
  });

  it('restores the settings that are not tied to one phone', async () => {
    await importInto(await launchPhone(), await exportText());

    expect(settings.restoreProfile.mock.calls).toEqual([
      [{ birthYear: 1990, maxHrOverride: null, handedness: 'left' }],
    ]);
    expect(settings.replaceReminders.mock.calls).toEqual([
      [[{ ...REMINDER, notificationId: null }]],
    ]);
  });

  it('adds nothing the second time and keeps later changes', async () => {
    const text = await exportText();
    const app = await launchPhone();
    await importInto(app, text);
    await app.updateNote(firstId, 'Singles');
    await app.markHealthSynced([firstId]);

    expect(await importInto(app, text)).toEqual({ sessionCount: 2, addedCount: 0 });
    expect(app.state.sessions).toEqual([
      second.session,
      { ...first.session, note: 'Singles', healthSynced: true },
    ]);
  });

  it('restores the sessions after all data was deleted', async () => {
    const app = await launchPhone(ENTRIES);
    const { text } = await exportFrom(app);
    await app.deleteAllSessions();
    await importInto(app, text);

    expect(getEntries(app)).toEqual(ENTRIES);
  });

  it.each([getSummaryKey(firstId), getDetailKey(firstId)])('repairs a damaged %s', async (key) => {
    const app = await launchPhone({ ...ENTRIES, [key]: '{' });
    await importInto(app, await exportText());

    expect(getEntries(app)).toEqual(ENTRIES);
  });

  it('accepts a byte order mark', async () => {
    const result = await importInto(await launchPhone(), `\uFEFF${await exportText()}`);
    expect(result.addedCount).toBe(2);
  });

  it('resolves to null when the user cancels the picker', async () => {
    expect(await importInto(await launchPhone(), null)).toBeNull();
  });

  it('lists only whole sessions after a failed write, and finishes on a second import', async () => {
    const text = await exportText();
    const app = await launchPhone();
    app.keyValueStore.failWhen(({ keys }) => keys[0] === getDetailKey(second.session.id));
    await expect(importInto(app, text)).rejects.toThrow('Injected');
    expect(app.listSessionIds()).toEqual([firstId]);

    app.keyValueStore.clearFailures();
    await importInto(app, text);
    expect(getEntries(app)).toEqual(ENTRIES);
  });

  it.each([
    ['an empty file', 'foreign', () => ''],
    ['another JSON file', 'foreign', () => JSON.stringify(first)],
    ['a truncated file', 'damaged', (text) => text.slice(0, -1)],
    ['a newer version', 'newer', () => '{"format":"featherturn-backup","version":2}'],
    ['an invalid profile', 'damaged', (text) => text.replace('"left"', '"both"')],
    ['an invalid reminder', 'damaged', (text) => text.replace('"18:00"', '"25:00"')],
    [
      'an invalid last session',
      'damaged',
      (text) => text.replace('"healthSynced":true', '"healthSynced":1'),
    ],
    ['an invalid detail record', 'damaged', (text) => text.replace('[120,140,160]', '[120]')],
  ])('refuses %s as %s and changes nothing', async (_, reason, alterText) => {
    const app = await launchPhone();

    await expect(importInto(app, alterText(await exportText()))).rejects.toMatchObject({ reason });
    expect(getEntries(app)).toEqual({});
    expect(settings.restoreProfile).not.toHaveBeenCalled();
    expect(settings.replaceReminders).not.toHaveBeenCalled();
  });

  it('refuses a file over the size limit', async () => {
    const backupFiles = { pickFile: async () => ({ text: null }) };
    await expect(importBackup({ backupFiles })).rejects.toMatchObject({ reason: 'tooLarge' });
  });
});
