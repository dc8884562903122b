import * as fc from 'fast-check';
import { createSamplePayload } from '../../dev/sampleData/samplePayload';
import { BackupError, formatBackup } from '../../src/domain/backup';
import { encodeDetail } from '../../src/domain/detailRecord';
import { parsePayload } from '../../src/domain/payload';
import { DEFAULT_PROFILE } from '../../src/domain/profile';
import { DEFAULT_REMINDERS } from '../../src/domain/reminders';
import { parseOrNull } from '../../src/domain/validation';
import { IMPORT_FAILURE_KEY } from '../../src/storage/storageKeys';
import { importBackup } from '../../src/workflows/backup';
import { launchSessionHarness } from '../support/sessionHarness';

const FUZZ_OPTIONS = { seed: 1, numRuns: process.env.CI ? 3000 : 500 };

const payloadArbitrary = fc
  .record({
    seed: fc.nat(1e6),
    activeSeconds: fc.integer({ min: 30, max: 90 }),
    swingCount: fc.nat(4),
    hrIntervalS: fc.constantFrom(null, 30),
    pauses: fc.constantFrom([], [{ startT: 10, endT: 20 }]),
  })
  .map(createSamplePayload);

const mutationArbitrary = fc.record({
  type: fc.constantFrom('replaceValue', 'replaceValue', 'truncate', 'splice'),
  offset: fc.noBias(fc.nat(1e6)),
  value: fc.oneof(
    fc.jsonValue({ maxDepth: 2 }),
    fc.nat(30),
    fc.constantFrom(undefined, -1, 0.5, 1e308, '', { toString: 1 }, [null]),
  ),
  insertedText: fc.string({ unit: 'binary', maxLength: 2 }),
});

const listProperties = (parent) =>
  Object.entries(parent).flatMap(([key, child]) => [
    { parent, key },
    ...(typeof child === 'object' && child !== null ? listProperties(child) : []),
  ]);

const mutateJson = (json, { type, offset, value, insertedText }) => {
  const index = offset % json.length;
  if (type === 'truncate') return json.slice(0, index);
  if (type === 'splice') return json.slice(0, index) + insertedText + json.slice(index + 1);
  const root = JSON.parse(json);
  const properties = listProperties(root);
  const { parent, key } = properties[offset % properties.length];
  parent[key] = value;
  return JSON.stringify(root);
};

/** Expects a restarted app to open `sessionCount` sessions, each with all of its swings. */
const expectWholeSessions = async ({ keyValueStore }, sessionCount) => {
  const app = await launchSessionHarness({ keyValueStore });
  expect(app.state.unreadableIds).toEqual([]);
  expect(app.state.sessions).toHaveLength(sessionCount);
  for (const { id, swingCount } of app.state.sessions) {
    expect((await app.loadDetail(id)).swings).toHaveLength(swingCount);
  }
};

describe('a mutated payload', () => {
  it('is stored whole, or rejected with a validation error and no session key', async () => {
    const receiptCounts = { stored: 0, rejected: 0 };

    await fc.assert(
      fc.asyncProperty(payloadArbitrary, mutationArbitrary, async (payload, mutation) => {
        const sessionId = payload.session.id;
        const json = mutateJson(JSON.stringify(payload), mutation);
        const isValid = parseOrNull((text) => parsePayload(text, sessionId), json) !== null;
        const receipt = isValid ? 'stored' : 'rejected';
        const app = await launchSessionHarness();
        await app.sendJson(json, sessionId);

        expect(app.watchLink.receipts).toEqual([{ sessionId, receipt }]);
        if (isValid) await expectWholeSessions(app, 1);
        else expect([...app.keyValueStore.entries.keys()]).toEqual([IMPORT_FAILURE_KEY]);
        receiptCounts[receipt] += 1;
      }),
      FUZZ_OPTIONS,
    );

    expect(Math.min(receiptCounts.stored, receiptCounts.rejected)).toBeGreaterThan(10);
  });
});

describe('a mutated backup', () => {
  const createBackupText = (payloads) =>
    formatBackup({
      exportedAt: '2027-01-10T20:00:00.000Z',
      profile: DEFAULT_PROFILE,
      reminders: DEFAULT_REMINDERS,
      sessions: payloads.map((payload) => ({
        session: payload.session,
        detail: encodeDetail(payload),
      })),
    });

  const backupArbitrary = fc
    .uniqueArray(payloadArbitrary, { maxLength: 3, selector: ({ session }) => session.id })
    .map(createBackupText);

  it('is restored whole, or refused with a backup error and no write', async () => {
    const statusCounts = { fulfilled: 0, rejected: 0 };

    await fc.assert(
      fc.asyncProperty(backupArbitrary, mutationArbitrary, async (text, mutation) => {
        const app = await launchSessionHarness();
        const saveSettings = jest.fn();
        app.backupFiles.pickedText = mutateJson(text, mutation);
        const [result] = await Promise.allSettled([
          importBackup({ ...app, restoreProfile: saveSettings, replaceReminders: saveSettings }),
        ]);

        if (result.status === 'fulfilled') {
          await expectWholeSessions(app, result.value.addedCount);
        } else {
          expect(result.reason).toBeInstanceOf(BackupError);
          expect(app.keyValueStore.entries.size).toBe(0);
          expect(saveSettings).not.toHaveBeenCalled();
        }
        statusCounts[result.status] += 1;
      }),
      FUZZ_OPTIONS,
    );

    expect(Math.min(statusCounts.fulfilled, statusCounts.rejected)).toBeGreaterThan(10);
  });
});
