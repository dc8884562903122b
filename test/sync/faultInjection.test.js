import * as fc from 'fast-check';
import { flushPromises } from '../support/sessionHarness';
import { createSyncSystem } from './support/syncSystem';

jest.mock('expo', () => ({ requireNativeModule: () => null }));

const SCHEDULE_COUNT = process.env.CI ? 500 : 100;

const STEP_WEIGHTS = {
  playSession: 8,
  playSwings: 2,
  pauseSession: 1,
  advanceTime: 4,
  setLink: 1,
  deliverPayload: 14,
  deliverReceipt: 8,
  losePayload: 1,
  loseReceipt: 3,
  restartWatch: 2,
  restartPhone: 2,
  crashWatchAtWrite: 4,
  crashPhoneAtWrite: 5,
  failPhoneRead: 3,
  fillWatchDisk: 2,
  fillPhoneDisk: 3,
  editNote: 3,
  deleteSession: 3,
  deleteAllSessions: 1,
};

const stepArbitrary = fc.record({
  type: fc.oneof(
    ...Object.entries(STEP_WEIGHTS).map(([type, weight]) => ({
      arbitrary: fc.constant(type),
      weight,
    })),
  ),
  index: fc.nat(8),
  sides: fc.array(fc.constantFrom('forehand', 'backhand'), { minLength: 1, maxLength: 4 }),
  isEnabled: fc.boolean(),
  isDuplicated: fc.boolean(),
  isAwaited: fc.boolean(),
});

const expectNothingLost = async ({ watch, phone, record }) => {
  const app = phone.getApp();
  const listedIds = app.listSessionIds();
  expect(record.droppedUnstoredIds).toEqual([]);
  expect(watch.countFiles()).toBe(0);
  expect(phone.inbox.size).toBe(0);
  expect(new Set(listedIds).size).toBe(listedIds.length);
  expect(listedIds.filter((id) => record.confirmedDeletionIds.has(id))).toEqual([]);
  expect(app.state).toMatchObject({ hasImportFailed: false, unsavedIds: [], unreadableIds: [] });

  for (const [id, swingCount] of watch.endedSwingCounts) {
    const session = app.state.sessions.find((candidate) => candidate.id === id);
    if (!session && record.requestedDeletionIds.has(id)) continue;
    expect(session).toMatchObject({ id, swingCount });
    expect((await app.loadDetail(id)).swings).toHaveLength(swingCount);
    if (record.confirmedNoteIds.has(id)) expect(session.note).not.toBe('');
  }

  phone.launch();
  await flushPromises();
  expect(phone.getApp().state.sessions).toEqual(app.state.sessions);
};

const runSchedule = async (steps) => {
  const system = createSyncSystem();
  for (const step of steps) {
    system.runStep(step);
    if (step.isAwaited) await flushPromises();
  }
  await system.recover();
  await expectNothingLost(system);
  return system;
};

describe('sync under injected faults', () => {
  it('stores every ended session exactly once unless the user deleted it', async () => {
    const scheduleArbitrary = fc.array(stepArbitrary, {
      minLength: 20,
      maxLength: 80,
      size: 'max',
    });
    let endedCount = 0;

    await fc.assert(
      fc.asyncProperty(scheduleArbitrary, async (steps) => {
        endedCount += (await runSchedule(steps)).watch.endedSwingCounts.size;
      }),
      { seed: 1, numRuns: SCHEDULE_COUNT },
    );

    expect(endedCount).toBeGreaterThan(2 * SCHEDULE_COUNT);
  });

  // The session exists from the watch's first write, and 6 more follow. The phone makes 4 writes,
  // each with a crash point before and after it.
  const crashPoints = [
    ...Array.from({ length: 6 }, (_, index) => ['crashWatchAtWrite', index + 1]),
    ...Array.from({ length: 8 }, (_, index) => ['crashPhoneAtWrite', index]),
  ];

  it.each(crashPoints)('keeps a session through %s %i', async (type, index) => {
    const { phone } = await runSchedule([
      { type, index },
      { type: 'playSession', sides: ['forehand', 'backhand', 'forehand', 'forehand'] },
      { type: 'deliverPayload', index: 0, isAwaited: true },
      { type: 'deliverReceipt', index: 0, isAwaited: true },
    ]);

    expect(phone.getApp().state.sessions).toHaveLength(1);
  });
});
