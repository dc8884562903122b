import { screen, within } from '@testing-library/react-native';
import { buildPayload } from '../support/builders';
import {
  advanceTime,
  openTab,
  pressButton,
  renderApp,
  returnToForeground,
} from '../support/renderApp';

const openCalendar = async (startTimes, options) => {
  const payloads = startTimes.map((startedAt) => buildPayload({ startedAt }));
  await renderApp({ payloads, ...options });
  await openTab('Calendar');
};

const getDay = (dateText) => screen.getByRole('button', { name: new RegExp(`${dateText},`) });

const countDots = (dateText) => within(getDay(dateText)).queryAllByTestId('session-dot').length;

describe('CalendarScreen', () => {
  test('acceptance check 8: sessions today and yesterday make a streak of 2 and dot both days', async () => {
    await openCalendar(['2027-01-09T10:00:00Z', '2027-01-10T10:00:00Z']);

    expect(screen.getByLabelText('Current streak: 2 days')).toBeOnTheScreen();
    expect(countDots('Saturday 9 January')).toBe(1);
    expect(countDots('Sunday 10 January')).toBe(1);
    expect(screen.getAllByTestId('session-dot')).toHaveLength(2);
  });

  test('invites a first session when there is none', async () => {
    await openCalendar([]);

    expect(screen.getByLabelText('Longest streak: 0 days')).toBeOnTheScreen();
    expect(screen.getByText(/Start one on your watch to begin a streak/)).toBeOnTheScreen();
  });

  test("shows the month's session count and duration", async () => {
    await openCalendar(['01', '05', '05'].map((date) => `2027-01-${date}T10:00:00Z`));

    expect(screen.getByText('3 sessions · 1 h 30 min')).toBeOnTheScreen();
  });

  test('lists the sessions of a pressed day and opens their report', async () => {
    await openCalendar(['2027-01-05T08:00:00Z', '2027-01-05T19:00:00Z', '2027-01-10T10:00:00Z']);

    await pressButton('Tuesday 5 January, 2 sessions');
    expect(screen.getAllByRole('button', { name: /15 swings/ })).toHaveLength(2);
    await pressButton(/^Tue 5 Jan 19:00/);

    expect(screen.getByRole('heading', { name: 'Tue 5 Jan, 19:00' })).toBeOnTheScreen();
  });

  test("goes back across the year's end and selects that month's last training day", async () => {
    await openCalendar(['2026-12-19T10:00:00Z']);

    await pressButton('Previous month');

    expect(screen.getByRole('heading', { name: 'December 2026' })).toBeOnTheScreen();
    expect(screen.getByText('1 session · 30 min')).toBeOnTheScreen();
    expect(getDay('Saturday 19 December')).toBeSelected();
  });

  test.each(['Next month', 'Go to today'])('returns to today with %s', async (buttonName) => {
    await openCalendar([]);
    await pressButton('Previous month');

    await pressButton(buttonName);

    expect(getDay('Today, Sunday 10 January')).toBeSelected();
    expect(screen.getByRole('button', { name: 'Next month' })).toBeDisabled();
  });

  test('moves today into the next month at midnight', async () => {
    await openCalendar(['2027-01-30T10:00:00Z'], { now: '2027-01-31T23:59:00Z' });
    expect(screen.getByLabelText('Current streak: 1 day')).toBeOnTheScreen();

    await advanceTime(60000);

    expect(getDay('Today, Monday 1 February')).toBeSelected();
    expect(screen.getByLabelText('Current streak: 0 days')).toBeOnTheScreen();
  });

  test('moves today on return to the foreground, although no timer ran', async () => {
    await openCalendar(['2027-01-10T10:00:00Z']);

    jest.setSystemTime(new Date('2027-01-13T08:00:00Z'));
    await returnToForeground();

    expect(getDay('Today, Wednesday 13 January')).toBeSelected();
    expect(screen.getByLabelText('Current streak: 0 days')).toBeOnTheScreen();
  });

  test('keeps a chosen day selected at midnight', async () => {
    await openCalendar([], { now: '2027-01-10T23:59:00Z' });
    await pressButton('Tuesday 5 January, no sessions');

    await advanceTime(60000);

    expect(getDay('Tuesday 5 January')).toBeSelected();
    expect(screen.getByText('No sessions on this day.')).toBeOnTheScreen();
  });
});
