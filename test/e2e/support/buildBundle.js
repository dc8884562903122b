import { chromium } from '@playwright/test';

const COLD_BUILD_TIMEOUT_MS = 600000;

/** Loads the page once, so that Metro's first build counts against no test's timeout. */
const buildBundle = async (config) => {
  const { baseURL, launchOptions } = config.projects[0].use;
  const browser = await chromium.launch(launchOptions);
  const page = await browser.newPage();
  await page.goto(baseURL, { timeout: COLD_BUILD_TIMEOUT_MS });
  await browser.close();
};

export default buildBundle;
