import { expect } from '@playwright/test';
import { openSession, pressButton } from './app';

export const LAYOUT_NAMES = ['Poster', 'Dial', 'Court'];

export const getCard = (page, layoutName) =>
  page.getByRole('img', { name: new RegExp(`^${layoutName} card`) });

/** Opens the share screen of the listed session at `sessionIndex`. */
export const openShareCard = async (page, sessionIndex = 0) => {
  await openSession(page, sessionIndex);
  await pressButton(page, 'Share');
  await expect(getCard(page, 'Poster')).toBeVisible();
};

export const selectLayout = (page, layoutName) =>
  page.getByRole('radio', { name: `${layoutName} layout` }).click();

/** Presses Save or Share and returns the download that the browser stand-in starts. */
export const downloadCard = async (page, buttonName) => {
  const downloadPromise = page.waitForEvent('download');
  await pressButton(page, buttonName);
  return downloadPromise;
};
