import { expect, test } from '@playwright/test';
import { openApp, openSession, openTab, pressButton } from './support/app';

test("no request leaves the page's origin on any screen", async ({ page, baseURL }) => {
  const urls = [];
  page.on('request', (request) => urls.push(new URL(request.url())));
  page.on('websocket', (socket) => urls.push(new URL(socket.url())));

  await openApp(page);
  for (const name of ['Trends', 'Calendar', 'Records', 'Settings', 'Sessions']) {
    await openTab(page, name);
    await expect(page.getByRole('heading', { name, exact: true })).toBeVisible();
  }
  await openSession(page);
  await pressButton(page, 'Share card');
  await expect(page.getByRole('heading', { name: 'Share card' })).toBeVisible();

  const networkUrls = urls.filter((url) => !['data:', 'blob:'].includes(url.protocol));
  expect([...new Set(networkUrls.map((url) => url.host))]).toEqual([new URL(baseURL).host]);
});
