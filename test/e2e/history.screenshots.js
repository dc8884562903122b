import { openApp, openTab, pressButton } from './support/app';
import { defineScreenshots, scrollContent } from './support/screenshots';

const TAB_NAMES = ['Trends', 'Calendar', 'Records'];
const SCROLL_TO_END_DISTANCE = 2000;

const SCENARIOS_BY_STATE = {
  empty: 'empty',
  error: 'storageFailure',
  'edge-cases': 'edgeCases',
  inactive: 'inactive',
  'long-history': 'longHistory',
};

defineScreenshots(
  'trends, calendar and records with a history',
  async ({ page, captureScreen }) => {
    await openApp(page);

    await openTab(page, 'Trends');
    await captureScreen('trends');
    await page
      .getByRole('slider', { name: /^Swings per week/ })
      .click({ position: { x: 90, y: 60 } });
    await scrollContent(page, SCROLL_TO_END_DISTANCE);
    await captureScreen('trends-selected-week');

    await openTab(page, 'Calendar');
    await captureScreen('calendar');
    await pressButton(page, 'Previous month');
    await scrollContent(page, SCROLL_TO_END_DISTANCE);
    await captureScreen('calendar-previous-month');

    await openTab(page, 'Records');
    await captureScreen('records');
  },
);

for (const [state, scenario] of Object.entries(SCENARIOS_BY_STATE)) {
  defineScreenshots(`trends, calendar and records: ${state}`, async ({ page, captureScreen }) => {
    await openApp(page, scenario);
    for (const tabName of TAB_NAMES) {
      await openTab(page, tabName);
      await captureScreen(`${tabName.toLowerCase()}-${state}`);
    }
  });
}
