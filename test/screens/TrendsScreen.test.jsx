import { fireEvent, screen } from '@testing-library/react-native';
import { buildPayload, buildSwings } from '../support/builders';
import {
  advanceTime,
  openTab,
  renderApp,
  sendPayloads,
  simulateLayout,
} from '../support/renderApp';

const LAST_WEEK = '2026-12-30T18:00:00Z';

const openTrends = async (options) => {
  const services = await renderApp(options);
  await openTab('Trends');
  await simulateLayout();
  return services;
};

const getChart = (title) => screen.getByRole('adjustable', { name: new RegExp(`^${title} chart`) });

const adjustChart = (title, actionName) =>
  fireEvent(getChart(title), 'accessibilityAction', { nativeEvent: { actionName } });

const buildTwoWeeks = () => [
  buildPayload({ startedAt: LAST_WEEK, swings: buildSwings(10, { speedKmh: 60 }) }),
  buildPayload({ swings: buildSwings(25, { speedKmh: 70 }), hr: [{ t: 0, bpm: 135 }] }),
];

describe('TrendsScreen', () => {
  test('shows four charts, each with its change against last week in words', async () => {
    await openTrends({ payloads: buildTwoWeeks() });

    expect(screen.getAllByRole('adjustable')).toHaveLength(4);
    expect(screen.getByText('15 more than last week')).toBeOnTheScreen();
    expect(screen.getByText('10 km/h faster than last week')).toBeOnTheScreen();
    expect(screen.getByText('5 bpm lower than last week')).toBeOnTheScreen();
    expect(screen.getByText('Same as last week')).toBeOnTheScreen();
  });

  test('summarizes all eight weeks in text, with gaps rather than zeros', async () => {
    await openTrends({ payloads: buildTwoWeeks() });

    const emptyWeeks = ['16 Nov', '23 Nov', '30 Nov', '7 Dec', '14 Dec', '21 Dec'].map(
      (date) => `Week of ${date}: no sessions`,
    );
    expect(getChart('Swings per week')).toHaveAccessibleName(
      ['Swings per week chart', ...emptyWeeks, 'Week of 28 Dec: 10', 'This week: 25'].join('. '),
    );
    expect(screen.queryByText('0')).not.toBeOnTheScreen();
  });

  test('shows 1 of 1 and 50 of 100 as a pronation rate of 50.5%', async () => {
    const halfCorrect = [...buildSwings(50), ...buildSwings(50, { pronationOk: false })];
    await openTrends({
      payloads: [buildPayload({ swings: buildSwings(1) }), buildPayload({ swings: halfCorrect })],
    });

    expect(screen.getByLabelText('This week: 50.5 %')).toBeOnTheScreen();
  });

  test('selects an earlier week on every chart when a screen reader adjusts one', async () => {
    await openTrends({ payloads: buildTwoWeeks() });

    adjustChart('Swings per week', 'decrement');

    expect(screen.getByLabelText('Week of 28 Dec: 10')).toBeOnTheScreen();
    expect(screen.getByLabelText('Week of 28 Dec: 60 km/h')).toBeOnTheScreen();
  });

  test('does not select a week after the current one', async () => {
    await openTrends({ payloads: buildTwoWeeks() });

    adjustChart('Swings per week', 'increment');

    expect(screen.getByLabelText('This week: 25')).toBeOnTheScreen();
  });

  test('replaces the heart-rate chart with a sentence when nothing was measured', async () => {
    await openTrends({ payloads: [buildPayload({ hr: [] })] });

    expect(screen.getByText('No heart-rate data in the last 8 weeks.')).toBeOnTheScreen();
    expect(screen.getAllByRole('adjustable')).toHaveLength(3);
  });

  test('says so when every session is older than eight weeks', async () => {
    await openTrends({ payloads: [buildPayload({ startedAt: '2026-11-15T18:00:00Z' })] });

    expect(screen.getByText('No sessions in the last 8 weeks')).toBeOnTheScreen();
  });

  test('replaces the empty state when the first session arrives', async () => {
    const services = await openTrends();

    await sendPayloads(services, [buildPayload()]);

    expect(screen.getByLabelText('This week: 15')).toBeOnTheScreen();
  });

  test('starts a new week at midnight before Monday', async () => {
    await openTrends({ now: '2027-01-10T23:59:00Z', payloads: [buildPayload()] });

    await advanceTime(60000);

    expect(getChart('Swings per week')).toHaveAccessibleName(
      /Week of 4 Jan: 15\. This week: no sessions$/,
    );
  });
});
