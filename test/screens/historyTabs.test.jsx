import { screen } from '@testing-library/react-native';
import { SUMMARY_KEY_PREFIX } from '../../src/storage/storageKeys';
import { createFakeKeyValueStore } from '../fakes/fakeKeyValueStore';
import { buildPayload, buildSwings } from '../support/builders';
import { launchApp, openTab, pressButton, renderApp } from '../support/renderApp';

const FIRST_RUN_BUTTON_NAMES = ['Get started', 'Continue', 'Continue', 'Not now', 'Not now'];

const CONTENT_LABELS = {
  Trends: 'This week: 15',
  Calendar: 'Current streak: 1 day',
  Records: /^Most swings: 15 swings/,
};

describe('the tabs that derive from the sessions', () => {
  test('acceptance check 1: a fresh install has an empty list, no records and no trends', async () => {
    await renderApp({ profile: null });
    for (const buttonName of FIRST_RUN_BUTTON_NAMES) await pressButton(buttonName);

    expect(screen.getByText('No sessions yet — start one on your watch.')).toBeOnTheScreen();
    await openTab('Records');
    expect(screen.getAllByText('—')).toHaveLength(3);
    await openTab('Trends');
    expect(screen.getByText('No trends yet')).toBeOnTheScreen();
  });

  test('acceptance check 12: a deleted session leaves the list, trends and records', async () => {
    await renderApp({
      payloads: [
        buildPayload({ startedAt: '2027-01-05T18:00:00Z', swings: buildSwings(10) }),
        buildPayload({ activeSeconds: 3000, swings: buildSwings(30, { speedKmh: 100 }) }),
      ],
    });
    await openTab('Trends');
    expect(screen.getByLabelText('This week: 40')).toBeOnTheScreen();
    await openTab('Records');
    await pressButton(/^Fastest swing: 100 km\/h/);

    await pressButton('Delete session');
    await pressButton('Delete');

    expect(screen.getByLabelText(/^Fastest swing: 60 km\/h/)).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Longest session: 30 min/)).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Most swings: 10 swings/)).toBeOnTheScreen();
    await openTab('Trends');
    expect(screen.getByLabelText('This week: 10')).toBeOnTheScreen();
    expect(screen.getByLabelText('This week: 60 km/h')).toBeOnTheScreen();
    await openTab('Sessions');
    expect(screen.getByRole('button', { name: /, 10 swings, / })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /, 30 swings, / })).not.toBeOnTheScreen();
  });

  describe.each(Object.keys(CONTENT_LABELS))('%s', (tabName) => {
    test('shows a progress indicator while the sessions load', async () => {
      const keyValueStore = createFakeKeyValueStore();
      keyValueStore.getAllKeys = () => new Promise(() => {});
      await renderApp({ services: { keyValueStore } });

      await openTab(tabName);

      expect(screen.getByLabelText('Loading sessions')).toBeOnTheScreen();
    });

    test('reports a failed read and recovers on retry', async () => {
      const services = await renderApp({ payloads: [buildPayload()] });
      screen.unmount();
      services.keyValueStore.failWhen(({ keys }) =>
        keys.some((key) => key.startsWith(SUMMARY_KEY_PREFIX)),
      );
      await launchApp(services);
      await openTab(tabName);
      expect(screen.getByText('Your sessions could not be loaded')).toBeOnTheScreen();

      services.keyValueStore.clearFailures();
      await pressButton('Try again');

      expect(screen.getByLabelText(CONTENT_LABELS[tabName])).toBeOnTheScreen();
    });
  });
});
