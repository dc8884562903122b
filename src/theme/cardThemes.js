import { heroTheme } from './themes';
import { createDisplayStyle, fontFamilies } from './typography';

/**
 * A card is laid out at this size in points on every phone, and its preview is scaled to fit.
 * From a pixel ratio of 2 the view then holds at least as many pixels as the exported image.
 */
export const CARD_SIZE = { width: 540, height: 720 };
export const CARD_IMAGE_SIZE_PX = { width: 1080, height: 1440 };

const createCardTheme = (colors) => ({
  ...heroTheme,
  colors: { ...heroTheme.colors, ...colors },
  allowsFontScaling: false,
});

const { lime, night, white, heroEnd } = heroTheme.colors;

export const posterCardTheme = createCardTheme({});
export const dialCardTheme = createCardTheme({
  background: lime,
  surfaceRaised: '#0A30242E',
  text: night,
  textMuted: '#2F4A1C',
  accent: heroEnd,
  warning: heroEnd,
});
export const dialPanelTheme = createCardTheme({});
export const courtCardTheme = createCardTheme({
  background: '#0A2A5E',
  surface: '#1550B4',
  border: white,
  text: white,
  textMuted: '#D3E2FA',
});
export const courtLeadTheme = createCardTheme({
  ...dialCardTheme.colors,
  text: courtCardTheme.colors.background,
  textMuted: courtCardTheme.colors.background,
  warning: courtCardTheme.colors.background,
});

export const cardTypography = {
  label: {
    fontFamily: fontFamilies.semiBold,
    fontSize: 18,
    lineHeight: 24,
    letterSpacing: 1.5,
    textTransform: 'uppercase',
  },
  caption: { fontFamily: fontFamilies.medium, fontSize: 21, lineHeight: 28 },
  note: { fontFamily: fontFamilies.medium, fontSize: 18, lineHeight: 24 },
  brand: { ...createDisplayStyle(27), letterSpacing: 1.5, textTransform: 'uppercase' },
  title: { ...createDisplayStyle(42), letterSpacing: 1.5, textTransform: 'uppercase' },
  numeral: createDisplayStyle(50),
  numeralLarge: createDisplayStyle(76),
  numeralHero: createDisplayStyle(124),
  numeralPosterLong: createDisplayStyle(164),
  numeralPoster: createDisplayStyle(216),
};
