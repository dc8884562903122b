import { pressButton } from './support/app';
import { defineScreenshots } from './support/screenshots';
import { getReminderSwitch, openSettings } from './support/settings';

const scrollToText = (page, text) =>
  page
    .getByText(text, { exact: true })
    .filter({ visible: true })
    .evaluate((element) => {
      element.style.scrollMarginTop = '24px';
      element.scrollIntoView({ block: 'start' });
    });

defineScreenshots('settings', async ({ page, captureScreen }) => {
  await openSettings(page, 'empty');
  await captureScreen('settings');

  for (const weekdayName of ['Tuesday', 'Wednesday', 'Saturday']) {
    await getReminderSwitch(page, weekdayName).click();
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
  await getReminderSwitch(page, 'Tuesday').click();
  await page.getByText('Notifications are off').waitFor();
  await page.getByText('Reminders need permission').waitFor({ state: 'hidden' });
  await scrollToText(page, 'Reminders');
  await captureScreen('settings-denied');
});

const STATES = [
  { scenario: 'notPaired', name: 'settings-not-paired' },
  { scenario: 'appNotInstalled', name: 'settings-app-not-installed' },
  { scenario: 'settingsFailure', name: 'settings-unreadable' },
  { scenario: 'healthUnavailable', name: 'settings-health-unavailable', section: 'Health sync' },
  { scenario: 'healthWriteFailure', name: 'settings-health-write-failure', section: 'Health sync' },
];

for (const { scenario, name, section } of STATES) {
  defineScreenshots(`settings in the scenario ${scenario}`, async ({ page, captureScreen }) => {
    await openSettings(page, scenario);
    if (section) await scrollToText(page, section);
    await captureScreen(name);
  });
}
