import { openApp, openTab, pressButton } from './support/app';
import { defineScreenshots } from './support/screenshots';

const openSettings = async (page, scenario) => {
  await openApp(page, scenario);
  await openTab(page, 'Settings');
};

const scrollToText = (page, text) =>
  page
    .getByText(text, { exact: true })
    .filter({ visible: true })
    .evaluate((element) => {
      element.style.scrollMarginTop = '24px';
      element.scrollIntoView({ block: 'start' });
    });

const toggleReminder = (page, weekdayName) =>
  page.getByRole('switch', { name: `${weekdayName} reminder` }).click();

defineScreenshots('settings', async ({ page, captureScreen }) => {
  await openSettings(page, 'empty');
  await captureScreen('settings');

  for (const weekdayName of ['Tuesday', 'Wednesday', 'Saturday']) {
    await toggleReminder(page, weekdayName);
  }
  await pressButton(page, 'Saturday at 18:00');
  await page.getByRole('textbox', { name: 'Time' }).fill('09:30');
  await pressButton(page, 'Set time');
  await scrollToText(page, 'Reminders');
  await captureScreen('settings-reminders');

  await scrollToText(page, 'Racket hand');
  await captureScreen('settings-zones');
  await page.getByLabel('Birth year').fill('2030');
  await page.getByLabel('Max heart rate').fill('300');
  await scrollToText(page, 'Heart-rate zones');
  await captureScreen('settings-zones-invalid');

  await scrollToText(page, 'Privacy');
  await captureScreen('settings-privacy');
  await pressButton(page, 'Delete all data');
  await captureScreen('settings-delete-all');
});

defineScreenshots('settings with permissions denied', async ({ page, captureScreen }) => {
  await openSettings(page, 'denied');
  await toggleReminder(page, 'Tuesday');
  await page.getByText('Reminders need permission').waitFor({ state: 'visible' });
  await page.getByText('Reminders need permission').waitFor({ state: 'hidden' });
  await scrollToText(page, 'Reminders');
  await captureScreen('settings-denied');
});

defineScreenshots('settings without a watch', async ({ page, captureScreen }) => {
  await openSettings(page, 'notPaired');
  await captureScreen('settings-not-paired');
});
