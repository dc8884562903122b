import { openApp, openTab } from './support/app';
import { defineScreenshots } from './support/screenshots';

defineScreenshots('the error boundary', async ({ page, captureScreen }) => {
  await openApp(page, 'edgeCases');
  await page.evaluate(() => {
    Object.defineProperty(Intl.NumberFormat.prototype, 'format', { value: null });
  });
  await openTab(page, 'Records');
  await page.getByText('Something went wrong').waitFor();
  await captureScreen('error-boundary');
});

defineScreenshots('the privacy dialog', async ({ page, captureScreen }) => {
  // A browser cannot launch with the app's URL scheme, so the page's own URL takes its role.
  await page.route(/\.bundle\?/, async (route) => {
    const response = await route.fetch();
    const source = await response.text();
    await route.fulfill({
      response,
      body: source.replace("'featherturn://privacy'", 'location.href'),
    });
  });
  await openApp(page, 'empty');
  await page.getByRole('dialog', { name: 'Your privacy' }).waitFor();
  await captureScreen('privacy-dialog');
});
