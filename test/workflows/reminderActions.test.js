import * as fc from 'fast-check';
import { REMINDERS_KEY } from '../../src/storage/storageKeys';
import { createReminderActions } from '../../src/workflows/reminderActions';
import { createFakeKeyValueStore } from '../fakes/fakeKeyValueStore';
import { createFakeNotifications } from '../fakes/fakeNotifications';

const TUESDAY = { weekday: 2, time: '07:30', enabled: true, notificationId: null };

const createFixture = ({ storedText, permission } = {}) => {
  const keyValueStore = createFakeKeyValueStore(storedText ? { [REMINDERS_KEY]: storedText } : {});
  const notifications = createFakeNotifications({ permission });
  const state = {};
  const actions = createReminderActions(
    { keyValueStore, notifications, logger: { logError: jest.fn() } },
    (changes) => Object.assign(state, changes),
  );
  const listScheduledWeekdays = () => [...notifications.scheduled.keys()].sort();
  const readStoredReminders = () => JSON.parse(keyValueStore.entries.get(REMINDERS_KEY));
  return {
    keyValueStore,
    notifications,
    state,
    actions,
    listScheduledWeekdays,
    readStoredReminders,
  };
};

describe('updateReminder', () => {
  it('stores the weekday, time, enabled flag and notification id', async () => {
    const { actions, readStoredReminders } = createFixture();

    await actions.updateReminder(2, { enabled: true });

    expect(readStoredReminders()[1]).toEqual({
      weekday: 2,
      time: '18:00',
      enabled: true,
      notificationId: 'reminder-2',
    });
  });

  it('leaves exactly the enabled set after any burst of edits', async () => {
    const editArbitrary = fc.record({
      weekday: fc.integer({ min: 1, max: 7 }),
      enabled: fc.boolean(),
    });
    const property = fc.asyncProperty(fc.array(editArbitrary, { maxLength: 20 }), async (edits) => {
      const { actions, listScheduledWeekdays } = createFixture();

      await Promise.all(
        edits.map(({ weekday, enabled }) => actions.updateReminder(weekday, { enabled })),
      );

      const expectedWeekdays = [1, 2, 3, 4, 5, 6, 7].filter(
        (weekday) => edits.findLast((edit) => edit.weekday === weekday)?.enabled,
      );
      expect(listScheduledWeekdays()).toEqual(expectedWeekdays);
    });

    await fc.assert(property, { seed: 9, numRuns: 50 });
  });

  it('enables nothing if the user refuses notifications', async () => {
    const { actions, keyValueStore, state } = createFixture({ permission: 'denied' });

    expect(await actions.updateReminder(2, { enabled: true })).toBe(false);

    expect(state.permission).toBe('denied');
    expect(keyValueStore.entries.size).toBe(0);
  });

  it('cancels the new notification if the reminder cannot be stored', async () => {
    const { actions, keyValueStore, listScheduledWeekdays } = createFixture();
    keyValueStore.failWrites();

    await expect(actions.updateReminder(2, { enabled: true })).rejects.toThrow();

    expect(listScheduledWeekdays()).toEqual([]);
  });

  it('stores nothing if the notification cannot be scheduled', async () => {
    const { actions, keyValueStore, notifications } = createFixture();
    jest.spyOn(notifications, 'scheduleWeekly').mockRejectedValue(new Error('Scheduling failed'));

    await expect(actions.updateReminder(2, { enabled: true })).rejects.toThrow('Scheduling failed');

    expect(keyValueStore.entries.size).toBe(0);
  });

  it('does not overwrite reminders that it cannot read', async () => {
    const { actions, keyValueStore } = createFixture({ storedText: '[{' });

    await expect(actions.updateReminder(2, { enabled: true })).rejects.toThrow('valid JSON');

    expect(keyValueStore.entries.get(REMINDERS_KEY)).toBe('[{');
  });
});

describe('reload', () => {
  it('schedules the stored reminders again', async () => {
    const { actions, notifications } = createFixture({ storedText: JSON.stringify([TUESDAY]) });
    notifications.setPermission('granted');

    await actions.reload();

    expect([...notifications.scheduled.values()]).toMatchObject([
      { weekday: 2, hour: 7, minute: 30 },
    ]);
  });

  it('keeps the notifications if the reminders cannot be read', async () => {
    const { actions, keyValueStore, state, listScheduledWeekdays } = createFixture();
    await actions.updateReminder(2, { enabled: true });
    keyValueStore.failReads();

    await actions.reload();

    expect(state.status).toBe('error');
    expect(listScheduledWeekdays()).toEqual([2]);
  });

  it('writes nothing on a fresh install', async () => {
    const { actions, keyValueStore } = createFixture();

    await actions.reload();

    expect(keyValueStore.entries.size).toBe(0);
  });
});

describe('replaceReminders', () => {
  it('cancels the notifications of the replaced reminders', async () => {
    const { actions, listScheduledWeekdays } = createFixture();
    await actions.updateReminder(5, { enabled: true });

    await actions.replaceReminders([TUESDAY]);

    expect(listScheduledWeekdays()).toEqual([2]);
  });

  it("keeps the days but not another phone's notification ids without permission", async () => {
    const { actions, readStoredReminders } = createFixture({ permission: 'denied' });

    await actions.replaceReminders([{ ...TUESDAY, notificationId: 'other-phone' }]);

    expect(readStoredReminders()[1]).toEqual(TUESDAY);
  });
});
