import { chromium } from '@playwright/test';
import { SHUTTLECOCK_PATHS } from '../src/constants/artwork.constants.js';
import { darkColors } from '../src/theme/colors.js';
import { findChromiumPath } from './findChromium.cjs';

const { heroStart, heroEnd, lime, white } = darkColors;

const BACKGROUND = `
  <linearGradient id="court" x2="1" y2="1">
    <stop stop-color="${heroStart}" /><stop offset="1" stop-color="${heroEnd}" />
  </linearGradient>
  <rect x="-100" y="-100" width="200" height="200" fill="url(#court)" />`;

/** A shuttlecock inside a turning arrow. The ribs are cut out, so one colour also works. */
const drawMark = (accentColor, scale) => `
  <g transform="scale(${scale})" stroke-linecap="round" stroke-linejoin="round">
    <path d="M-62 36A72 72 0 1 1 30 65.5M36 44L28 66.5L52 70" fill="none" stroke="${accentColor}" stroke-width="9" />
    <g transform="rotate(35)">
      <mask id="ribs">
        <path d="${SHUTTLECOCK_PATHS.skirt}" fill="white" />
        <path d="${SHUTTLECOCK_PATHS.ribs}" fill="none" stroke="black" stroke-width="3" />
      </mask>
      <path d="${SHUTTLECOCK_PATHS.skirt}" fill="${white}" mask="url(#ribs)" />
      <path d="${SHUTTLECOCK_PATHS.cork}" fill="${accentColor}" />
    </g>
  </g>`;

// Android shows only the central 61% of an adaptive icon in every mask shape.
const ICONS = [
  { name: 'icon', size: 1024, content: BACKGROUND + drawMark(lime, 0.95) },
  { name: 'adaptive-icon', size: 1024, content: drawMark(lime, 0.64) },
  { name: 'monochrome-icon', size: 1024, content: drawMark(white, 0.64) },
  { name: 'notification-icon', size: 96, content: drawMark(white, 1.15) },
];

const browser = await chromium.launch({ executablePath: findChromiumPath() });
for (const { name, size, content } of ICONS) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  await page.setContent(
    `<body style="margin:0"><svg viewBox="-100 -100 200 200" display="block">${content}</svg>`,
  );
  await page.screenshot({ path: `assets/${name}.png`, omitBackground: true });
}
await browser.close();
