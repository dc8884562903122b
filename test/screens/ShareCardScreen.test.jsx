import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/src/jestUtils';
import { getDetailKey } from '../../src/storage/storageKeys';
import { createFakeCardExporter } from '../fakes/fakeCardExporter';
import { buildPayload } from '../support/builders';
import {
  advanceTime,
  pressButton,
  pressElement,
  renderApp,
  simulateLayout,
} from '../support/renderApp';
import { openNewestReport } from '../support/renderReport';

const LAYOUT_NAMES = ['Poster', 'Dial', 'Court'];

const openReport = async ({ payload = buildPayload(), exporterOptions } = {}) => {
  const cardExporter = createFakeCardExporter(exporterOptions);
  const services = await renderApp({ payloads: [payload], services: { cardExporter } });
  await openNewestReport();
  return services;
};

const openShareCard = async (options) => {
  const services = await openReport(options);
  await pressButton('Share card');
  await simulateLayout();
  return services;
};

const getCard = (layoutName) =>
  screen.getByRole('img', { name: new RegExp(`^${layoutName} card`) });

const selectLayout = (layoutName) =>
  pressElement(screen.getByRole('radio', { name: `${layoutName} layout` }));

const swipePager = async (translationX, velocityX = 0) => {
  await act(async () =>
    fireGestureHandler(getByGestureTestId('pager-swipe'), [{ translationX, velocityX }]),
  );
  await advanceTime();
};

describe('the cards', () => {
  test('each show the date, swings, maximum speed, duration and heart-rate sparkline', async () => {
    await openShareCard();

    for (const layoutName of LAYOUT_NAMES) {
      await selectLayout(layoutName);
      for (const text of ['Sunday 10 January 2027', '15', '60', '30', 'Peak 160 bpm']) {
        expect(within(getCard(layoutName)).getByText(text)).toBeOnTheScreen();
      }
    }
  });

  test.each([
    ['Poster', 'Swings: 15'],
    ['Dial', 'Pronation: 67 %'],
    ['Court', 'Fastest: 60 km/h'],
  ])('%s leads with "%s"', async (layoutName, expectedLead) => {
    await openShareCard();

    await selectLayout(layoutName);

    expect(getCard(layoutName)).toHaveAccessibleName(new RegExp(`2027\\. ${expectedLead}`));
  });

  test('chart the swing speed when there is no heart rate', async () => {
    await openShareCard({ payload: buildPayload({ hr: [] }) });

    expect(within(getCard('Poster')).getByText('Swing speed')).toBeOnTheScreen();
  });

  test('lead with the duration and show no empty value without swings or heart rate', async () => {
    await openShareCard({ payload: buildPayload({ swings: [], hr: [] }) });

    for (const layoutName of LAYOUT_NAMES) {
      await selectLayout(layoutName);
      expect(getCard(layoutName)).toHaveAccessibleName(/2027\. On court: 30 min/);
      expect(within(getCard(layoutName)).queryByText('—')).not.toBeOnTheScreen();
    }
  });

  test("ignore the system's text size", async () => {
    await openShareCard();

    for (const layoutName of LAYOUT_NAMES) {
      await selectLayout(layoutName);
      for (const text of within(getCard(layoutName)).getAllByText(/./)) {
        expect(text).toHaveProp('allowFontScaling', false);
      }
    }
  });

  test('show the totals when the detail is unreadable, and the chart after a retry', async () => {
    const payload = buildPayload();
    const { keyValueStore } = await openReport({ payload });
    keyValueStore.failWhen(({ keys }) => keys.includes(getDetailKey(payload.session.id)));
    await pressButton('Share card');
    expect(screen.getByText('Chart not loaded')).toBeOnTheScreen();
    expect(getCard('Poster')).toHaveAccessibleName(/Swings: 15/);

    keyValueStore.clearFailures();
    await pressButton('Retry');

    expect(within(getCard('Poster')).getByText('Peak 160 bpm')).toBeOnTheScreen();
  });

  test('wait behind a progress indicator while the detail loads', async () => {
    const { keyValueStore } = await openReport();
    keyValueStore.getItem = () => new Promise(() => {});

    await pressButton('Share card');

    expect(screen.getByLabelText('Preparing your cards')).toBeOnTheScreen();
  });
});

describe('the pager', () => {
  test.each([
    ['a long drag', -200, 0, 'Dial'],
    ['a short flick', -30, -5000, 'Dial'],
    ['a short drag', -30, 0, 'Poster'],
    ['a drag before the first card', 200, 0, 'Poster'],
  ])('answers %s (%i points at %i a second) with %s', async (_name, distance, velocity, name) => {
    await openShareCard();

    await swipePager(distance, velocity);

    expect(screen.getByRole('radio', { name: `${name} layout` })).toBeChecked();
  });
});

describe('the actions', () => {
  test('acceptance check 10: Save links to settings when denied and saves once granted', async () => {
    const { cardExporter, systemSettings } = await openShareCard({
      exporterOptions: { permission: 'denied' },
    });

    await pressButton('Save');
    expect(screen.getByText(/Allow Featherturn to add photos/)).toBeOnTheScreen();
    expect(cardExporter.savedUris).toEqual([]);
    await pressButton('Settings');
    expect(systemSettings.openCount).toBe(1);

    cardExporter.permission = 'granted';
    await pressButton('Save');
    expect(cardExporter.savedUris).toEqual([cardExporter.captures[0].uri]);
    expect(screen.getByText('Saved to your photos.')).toBeOnTheScreen();
  });

  test('share the selected layout at 1080 by 1440 pixels without photo permission', async () => {
    const { cardExporter } = await openShareCard({ exporterOptions: { permission: 'denied' } });

    for (const layoutName of ['Court', 'Dial']) {
      await selectLayout(layoutName);
      await pressButton('Share');

      const { view, sizePx, uri } = cardExporter.captures.at(-1);
      expect(view.props['aria-label']).toMatch(`${layoutName} card`);
      expect(sizePx).toEqual({ width: 1080, height: 1440 });
      expect(cardExporter.sharedUris.at(-1)).toBe(uri);
    }
  });

  test.each([
    ['Share', 'captureView', 'The card’s image could not be created. Try again.'],
    ['Save', 'captureView', 'The card’s image could not be created. Try again.'],
    ['Share', 'shareImage', 'The card could not be shared. Try again.'],
    ['Save', 'saveImage', 'The card could not be saved. Try again.'],
  ])('%s reports a failure of %s', async (buttonName, failingMethod, expectedMessage) => {
    const { cardExporter, logger } = await openShareCard({ exporterOptions: { failingMethod } });

    await pressButton(buttonName);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(logger.entries).toHaveLength(1);
    expect([...cardExporter.savedUris, ...cardExporter.sharedUris]).toEqual([]);
    expect(screen.getByRole('button', { name: buttonName })).toBeEnabled();
  });

  test('and the layouts are disabled during an export', async () => {
    const { cardExporter } = await openShareCard();
    cardExporter.captureView = () => new Promise(() => {});

    fireEvent.press(screen.getByRole('button', { name: 'Save' }));
    await advanceTime();

    expect(screen.getByRole('button', { name: 'Save' })).toBeBusy();
    expect(screen.getByRole('button', { name: 'Share' })).toBeDisabled();
    expect(screen.getByRole('radio', { name: 'Dial layout' })).toBeDisabled();
  });
});
