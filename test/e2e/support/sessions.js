const DRAG_STEP_COUNT = 12;

export const getSessionRows = (page) => page.getByRole('button', { name: /\d swings?, / });

export const getPronationChart = (page) => page.getByRole('img', { name: /^Pronation chart/ });

export const getHeartRateChart = (page) => page.getByRole('img', { name: /^Heart-rate chart/ });

/** Drags the mouse across the middle of `locator`, between two fractions of its width. */
export const dragAcross = async (locator, startFraction, endFraction) => {
  const { mouse } = locator.page();
  await locator.hover();
  const { x, y, width, height } = await locator.boundingBox();
  await mouse.move(x + width * startFraction, y + height / 2);
  await mouse.down();
  await mouse.move(x + width * endFraction, y + height / 2, { steps: DRAG_STEP_COUNT });
  await mouse.up();
};

export const swipeRowLeft = (row) => dragAcross(row, 0.8, 0.3);

/** Scrolls the card with this title to the top of the screen. */
export const scrollToCard = (page, title) =>
  page
    .getByRole('heading', { name: title, exact: true })
    .evaluate((heading) => heading.parentElement.parentElement.scrollIntoView());
