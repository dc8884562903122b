import { screen } from '@testing-library/react-native';
import { buildPayload, buildSwings } from '../support/builders';
import { openTab, pressButton, renderApp, sendPayloads } from '../support/renderApp';

const buildResult = (date, { speedKmh = 60, swingCount = 10, activeSeconds = 600 } = {}) =>
  buildPayload({
    startedAt: `${date}T18:00:00Z`,
    activeSeconds,
    swings: buildSwings(swingCount, { speedKmh }),
  });

const openRecords = async (payloads) => {
  const services = await renderApp({ payloads });
  await openTab('Records');
  return services;
};

describe('RecordsScreen', () => {
  test('acceptance check 7: a faster session updates the record and its report shows a badge', async () => {
    const services = await openRecords([buildResult('2027-01-05', { speedKmh: 90 })]);
    expect(screen.getByRole('button', { name: /^Fastest swing: 90 km\/h/ })).toBeOnTheScreen();

    await sendPayloads(services, [buildResult('2027-01-10', { speedKmh: 104 })]);
    await pressButton('Fastest swing: 104 km/h. Today. 14 km/h above your previous best');

    expect(screen.getByRole('heading', { name: 'Today, 18:00' })).toBeOnTheScreen();
    expect(screen.getByLabelText('Record: Fastest swing')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Record: Most swings')).not.toBeOnTheScreen();
  });

  test.each([
    ['Fastest swing: 90 km/h. Tue 5 Jan. The one to beat', 'Tue 5 Jan, 18:00'],
    ['Longest session: 1:10 h. Wed 6 Jan. 1 h above your previous best', 'Wed 6 Jan, 18:00'],
    ['Most swings: 40 swings. Thu 7 Jan. 30 swings above your previous best', 'Thu 7 Jan, 18:00'],
  ])('opens the session of "%s"', async (recordName, expectedTitle) => {
    await openRecords([
      buildResult('2027-01-05', { speedKmh: 90 }),
      buildResult('2027-01-06', { activeSeconds: 4200 }),
      buildResult('2027-01-07', { swingCount: 40 }),
    ]);

    await pressButton(recordName);

    expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
  });

  test('marks only a record from the last seven days as new', async () => {
    await openRecords([buildResult('2027-01-03'), buildResult('2027-01-04', { speedKmh: 90 })]);

    expect(screen.getAllByText('New')).toHaveLength(1);
  });

  test('does not claim a margin of 0 km/h', async () => {
    await openRecords([buildResult('2027-01-05'), buildResult('2027-01-06', { speedKmh: 60.2 })]);

    expect(screen.getByText('Just above your previous best')).toBeOnTheScreen();
  });

  test('sets only the longest session from a session without swings', async () => {
    await openRecords([buildResult('2027-01-05', { swingCount: 0 })]);

    expect(screen.getByRole('button', { name: /^Longest session: 10 min/ })).toBeOnTheScreen();
    expect(screen.getByLabelText('Fastest swing: none yet')).toBeOnTheScreen();
    expect(screen.getByLabelText('Most swings: none yet')).toBeOnTheScreen();
  });
});
