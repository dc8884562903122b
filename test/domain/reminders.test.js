import { normalizeReminders, parseTime, remindersSchema } from '../../src/domain/reminders';

const TUESDAY = { weekday: 2, time: '07:05', enabled: true, notificationId: null };

describe('remindersSchema', () => {
  it.each(['00:00', '23:59'])('accepts the time %s', (time) => {
    expect(remindersSchema.safeParse([{ ...TUESDAY, time }]).success).toBe(true);
  });

  it.each([
    { weekday: 0 },
    { weekday: 8 },
    { time: '24:00' },
    { time: '7:05' },
    { time: '07:05:00' },
  ])('rejects %j', (fields) => {
    expect(remindersSchema.safeParse([{ ...TUESDAY, ...fields }]).success).toBe(false);
  });

  it('rejects two reminders on one weekday', () => {
    expect(remindersSchema.safeParse([TUESDAY, TUESDAY]).success).toBe(false);
  });
});

describe('normalizeReminders', () => {
  it('adds a disabled reminder for each missing weekday, Monday first', () => {
    const reminders = normalizeReminders([TUESDAY]);

    expect(reminders.map((reminder) => reminder.weekday)).toEqual([1, 2, 3, 4, 5, 6, 7]);
    expect(reminders.filter((reminder) => reminder.enabled)).toEqual([TUESDAY]);
  });
});

describe('parseTime', () => {
  it('reads leading zeros as decimal', () => {
    expect(parseTime('08:09')).toEqual({ hour: 8, minute: 9 });
  });
});
