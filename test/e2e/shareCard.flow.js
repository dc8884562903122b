import { readFile } from 'node:fs/promises';
import { expect, test } from '@playwright/test';
import { openApp, pressButton } from './support/app';
import { downloadCard, getCard, openShareCard, selectLayout } from './support/shareCard';

const PNG_WIDTH_OFFSET = 16;
const PNG_HEIGHT_OFFSET = 20;

const readCardImage = async (page, buttonName) =>
  readFile(await (await downloadCard(page, buttonName)).path());

const dragCard = async (page, startX, endX) => {
  const y = page.viewportSize().height / 2;
  await page.mouse.move(startX, y);
  await page.mouse.down();
  await page.mouse.move(endX, y, { steps: 10 });
  await page.mouse.up();
};

test('swiping moves through the three layouts and back', async ({ page }) => {
  await openApp(page);
  await openShareCard(page);

  await dragCard(page, 320, 60);
  await expect(getCard(page, 'Dial')).toBeInViewport({ ratio: 0.99 });
  await dragCard(page, 320, 60);
  await expect(getCard(page, 'Court')).toBeInViewport({ ratio: 0.99 });
  await dragCard(page, 60, 320);
  await expect(getCard(page, 'Dial')).toBeInViewport({ ratio: 0.99 });
});

test('Save exports a PNG of 1080 by 1440 pixels', async ({ page }) => {
  await openApp(page);
  await openShareCard(page);

  const image = await readCardImage(page, 'Save');

  expect(image.readUInt32BE(PNG_WIDTH_OFFSET)).toBe(1080);
  expect(image.readUInt32BE(PNG_HEIGHT_OFFSET)).toBe(1440);
  await expect(page.getByText('Saved to your photos.')).toBeVisible();
});

test('the image depends on the layout, not on the theme or the screen size', async ({ page }) => {
  await openApp(page);
  await openShareCard(page);
  const darkImage = await readCardImage(page, 'Share');

  await page.emulateMedia({ colorScheme: 'light' });
  await page.setViewportSize({ width: 320, height: 568 });
  const lightImage = await readCardImage(page, 'Share');
  await selectLayout(page, 'Dial');
  const dialImage = await readCardImage(page, 'Share');

  expect(lightImage.equals(darkImage)).toBe(true);
  expect(dialImage.equals(darkImage)).toBe(false);
});

test('Save without photo permission offers the settings', async ({ page }) => {
  await openApp(page, 'denied');
  await openShareCard(page);

  await pressButton(page, 'Save');

  await expect(page.getByText(/Allow Featherturn to add photos/)).toBeVisible();
  await expect(page.getByRole('button', { name: 'Settings' })).toBeVisible();
});

test('the card and both actions fit the smallest phone', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openApp(page);
  await openShareCard(page);

  await expect(getCard(page, 'Poster')).toBeInViewport({ ratio: 0.99 });
  await expect(page.getByRole('button', { name: 'Save' })).toBeInViewport({ ratio: 1 });
  await expect(page.getByRole('button', { name: 'Share' })).toBeInViewport({ ratio: 1 });
});
