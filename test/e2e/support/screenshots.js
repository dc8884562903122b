import { test } from '@playwright/test';

const DEFAULT_VIEWPORT = { width: 390, height: 844 };
const ALL_VIEWPORTS = [{ width: 320, height: 568 }, DEFAULT_VIEWPORT, { width: 430, height: 932 }];
const VIEWPORTS = process.env.SCREENSHOT_VIEWPORTS === 'all' ? ALL_VIEWPORTS : [DEFAULT_VIEWPORT];
const DEVELOPMENT_OVERLAY_CSS =
  '[aria-label="Open simulator"], .__expo_fast_refresh { display: none !important; }';
const TRANSITION_DURATION_MS = 400;

const captureInBothThemes = async (page, name) => {
  const { width, height } = page.viewportSize();
  for (const colorScheme of ['light', 'dark']) {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(TRANSITION_DURATION_MS);
    await page.screenshot({
      path: `screenshots/${width}x${height}-${colorScheme}/${name}.png`,
      style: DEVELOPMENT_OVERLAY_CSS,
    });
  }
};

/** Runs `steps({ page, captureScreen })` per viewport. `captureScreen(name)` saves both themes. */
export const defineScreenshots = (title, steps) => {
  for (const viewport of VIEWPORTS) {
    test.describe(`${viewport.width}x${viewport.height}`, () => {
      test.use({ viewport, deviceScaleFactor: 2, contextOptions: { reducedMotion: 'reduce' } });
      test(title, ({ page }) =>
        steps({ page, captureScreen: (name) => captureInBothThemes(page, name) }),
      );
    });
  }
};

/** Scrolls the content under the middle of the window by `distance` points. */
export const scrollContent = async (page, distance) => {
  const { width, height } = page.viewportSize();
  await page.mouse.move(width / 2, height / 2);
  await page.mouse.wheel(0, distance);
};
