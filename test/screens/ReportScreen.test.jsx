import { act, screen } from '@testing-library/react-native';
import { GestureDetector, State } from 'react-native-gesture-handler';
import { fireGestureHandler } from 'react-native-gesture-handler/src/jestUtils';
import { createSamplePayload, omitOptionalFields } from '../../dev/sampleData/samplePayload';
import { getDetailKey } from '../../src/storage/storageKeys';
import { createFakeHealthStore } from '../fakes/fakeHealthStore';
import { buildPayload, buildSwings } from '../support/builders';
import { pressButton, pressElement, renderApp } from '../support/renderApp';
import { openNewestReport, renderReport } from '../support/renderReport';
import { parseSwingPattern } from '../support/swingPatterns';

const PRONATION_CHART = /^Pronation chart/;
const HEART_RATE_CHART = /^Heart-rate chart/;

const buildPatternPayload = (pattern) => buildPayload({ swings: parseSwingPattern(pattern) });

const expectLabels = (...labels) =>
  labels.forEach((label) => expect(screen.getByLabelText(label)).toBeOnTheScreen());

const tapChart = async (chartLabel, point) => {
  let node = screen.getByLabelText(chartLabel);
  while (node.type !== GestureDetector) node = node.parent;
  const tapGesture = node.props.gesture.toGestureArray().at(-1);
  await act(async () => fireGestureHandler(tapGesture, [{ state: State.ACTIVE, ...point }]));
};

describe('the report', () => {
  test('acceptance check 6: shows 67%/33%, the heart-rate chart, zones and speeds', async () => {
    const swings = [
      ...buildSwings(10, { speedKmh: 90 }),
      ...buildSwings(5, { side: 'backhand', speedKmh: 60 }),
    ];

    await renderReport(buildPayload({ swings }));

    expectLabels('Ratio: 67% forehand, 33% backhand', HEART_RATE_CHART);
    expectLabels('Average: 80 km/h', 'Fastest: 90 km/h');
    expect(screen.getByText('33%')).toBeOnTheScreen();
    expect(screen.getAllByLabelText(/ zone, /)).toHaveLength(5);
  });

  test('shows the duration and the calories', async () => {
    await renderReport(buildPayload({ activeSeconds: 3480, calories: 485.6 }));

    expectLabels('Duration: 58 min', 'Calories: 486 kcal');
  });

  test('shows a badge for each record that the session set', async () => {
    const earlierPayload = buildPayload({ startedAt: '2027-01-09T09:00:00Z' });
    const fasterPayload = buildPayload({ swings: buildSwings(3, { speedKmh: 110 }) });
    await renderApp({ payloads: [earlierPayload, fasterPayload] });

    await openNewestReport();

    expect(screen.getByLabelText(/^Record: /)).toHaveTextContent(/Fastest swing/);
  });

  test('gives dashes and advice for a session without swings', async () => {
    await renderReport(buildPayload({ swings: [] }));

    expectLabels('Pronation: none', 'Average: none', 'Fastest: none', 'Ratio: no swings');
    expect(screen.getByText('No forehands detected')).toBeOnTheScreen();
  });

  test('draws a 6-hour session in few SVG nodes', async () => {
    await renderReport(
      createSamplePayload({ activeSeconds: 21599, swingCount: 12345, hrIntervalS: 1 }),
    );

    for (const label of [PRONATION_CHART, HEART_RATE_CHART]) {
      const svgNodes = screen
        .getByLabelText(label)
        .findAll((node) => typeof node.type === 'string' && node.type.startsWith('RNSVG'));
      expect(svgNodes.length).toBeGreaterThan(0);
      expect(svgNodes.length).toBeLessThan(20);
    }
  });

  test('keeps the totals when the detail record is unreadable, and retries', async () => {
    const payload = buildPayload();
    const { keyValueStore } = await renderApp({ payloads: [payload] });
    keyValueStore.failWhen(({ keys }) => keys.includes(getDetailKey(payload.session.id)));
    await openNewestReport();
    expect(screen.getByText('The charts could not be loaded')).toBeOnTheScreen();
    expectLabels('Ratio: 67% forehand, 33% backhand', 'Maximum: 160 bpm');

    keyValueStore.clearFailures();
    await pressButton('Retry');

    expectLabels(PRONATION_CHART, HEART_RATE_CHART);
  });
});

describe('pronation in the report', () => {
  test('shows both rates, the average turn and the best run', async () => {
    await renderReport(buildPatternPayload('CCBCNB'));

    expectLabels('Pronation: 50% of all swings', 'Of forehands: 75%', 'Best run: 3 in a row');
    expectLabels('Avg. turn: 11.3 rad/s', /3 of 4 forehands turned faster than 10 rad\/s/);
  });

  test('gives the value of a touched forehand', async () => {
    await renderReport(buildPatternPayload('CS'));

    await tapChart(PRONATION_CHART, { x: 30, y: 180 });

    expect(screen.getByText('3.0 rad/s · Too slow')).toBeOnTheScreen();
  });

  test('coaches from the numbers of the session', async () => {
    await renderReport(buildPatternPayload('CNS'.repeat(12)));

    expect(screen.getByText(/^12 of your 24 slow turns/)).toBeOnTheScreen();
  });

  test('does not coach on 19 forehands', async () => {
    await renderReport(buildPatternPayload('C'.repeat(19)));

    expect(screen.queryByText('Next time')).toBeNull();
  });

  test('replaces the chart with thirds for a payload without optional fields', async () => {
    await renderReport(omitOptionalFields(buildPatternPayload('SSCSCC')));

    expect(screen.queryByLabelText(PRONATION_CHART)).toBeNull();
    expectLabels('Early forehands: 0 of 2 correct', 'Late forehands: 2 of 2 correct');
  });

  test('explains why there are two rates', async () => {
    await renderReport();

    await pressButton('About pronation');

    expect(screen.getByText(/The ring counts every swing/)).toBeOnTheScreen();
  });
});

describe('heart rate in the report', () => {
  test('gives each zone its range and time for the maximum in the profile', async () => {
    await renderReport(buildPayload(), { profile: { maxHrOverride: 200 } });

    expectLabels('Light zone, 120–139 bpm: 10 s', 'Moderate zone, 140–159 bpm: 10 s');
  });

  test('gives the value and the zone of a touched time', async () => {
    await renderReport();

    await tapChart(HEART_RATE_CHART, { x: 300, y: 50 });

    expect(screen.getByText('160 bpm · Hard')).toBeOnTheScreen();
  });

  test('marks a sample taken during a pause', async () => {
    await renderReport(buildPayload({ swings: [], pauses: [{ startT: 15, endT: 300 }] }));

    await tapChart(HEART_RATE_CHART, { x: 300, y: 50 });

    expect(screen.getByText('Pause')).toBeOnTheScreen();
    expect(screen.getByText('160 bpm · Paused')).toBeOnTheScreen();
  });

  test('says when there is no data', async () => {
    await renderReport(buildPayload({ hr: [] }));

    expect(screen.getByText('No heart-rate data')).toBeOnTheScreen();
    expect(screen.queryByLabelText(/ zone, /)).toBeNull();
  });
});

describe('the health status in the report', () => {
  test.each([
    ['a saved workout', true, false, 'Saved to Apple Health'],
    ['a failed write', true, true, /^Not saved to Apple Health yet/],
    ['sync being off', false, false, /Health sync is off/],
  ])('reports %s', async (_description, healthSyncEnabled, isFailing, expectedText) => {
    const healthStore = Object.assign(createFakeHealthStore(), { isFailing });

    await renderReport(buildPayload(), {
      profile: { healthSyncEnabled },
      services: { healthStore },
    });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe('the actions of the report', () => {
  test.each(['Share', 'Share card'])('%s opens the share card', async (buttonName) => {
    await renderReport();

    await pressButton(buttonName);

    expect(screen.getByRole('heading', { name: 'Share card' })).toBeOnTheScreen();
  });

  test('Delete removes the session and returns to the list', async () => {
    await renderReport();

    await pressButton('Delete session');
    await pressButton('Delete');

    expect(screen.getByText(/^No sessions yet/)).toBeOnTheScreen();
  });

  test('a session that is deleted elsewhere leaves a way back', async () => {
    await renderReport();

    await pressElement(screen.getAllByLabelText('Delete session', { hidden: true })[0]);
    await pressButton('Delete');
    expect(screen.getByText('This session is no longer here')).toBeOnTheScreen();
    await pressButton('Go back');

    expect(screen.getByText(/^No sessions yet/)).toBeOnTheScreen();
  });
});
