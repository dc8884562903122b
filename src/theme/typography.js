export const fontFamilies = {
  regular: 'Barlow_400Regular',
  medium: 'Barlow_500Medium',
  semiBold: 'Barlow_600SemiBold',
  display: 'BarlowCondensed_700Bold',
};

/** Barlow's ascent plus descent. iOS and Android clip glyphs in a shorter line; browsers do not. */
const MIN_LINE_HEIGHT_RATIO = 1.2;

export const MAX_FONT_SCALE = 2;
export const MAX_DISPLAY_FONT_SCALE = 1.3;

const createTextStyle = (fontFamily, fontSize, lineHeight) => ({
  fontFamily,
  fontSize,
  lineHeight,
});

export const createDisplayStyle = (fontSize) =>
  createTextStyle(fontFamilies.display, fontSize, Math.ceil(fontSize * MIN_LINE_HEIGHT_RATIO));

const createNumeralStyle = (fontSize) => ({
  ...createDisplayStyle(fontSize),
  fontVariant: ['tabular-nums'],
});

export const typography = {
  title: createDisplayStyle(36),
  subtitle: createDisplayStyle(28),
  heading: createTextStyle(fontFamilies.semiBold, 17, 22),
  body: createTextStyle(fontFamilies.regular, 16, 22),
  bodyStrong: createTextStyle(fontFamilies.semiBold, 16, 22),
  caption: createTextStyle(fontFamilies.regular, 14, 19),
  captionStrong: createTextStyle(fontFamilies.semiBold, 14, 19),
  footnote: createTextStyle(fontFamilies.medium, 12, 16),
  footnoteStrong: createTextStyle(fontFamilies.semiBold, 12, 16),
  tabLabel: createTextStyle(fontFamilies.semiBold, 11, 15),
  label: {
    ...createTextStyle(fontFamilies.semiBold, 12, 16),
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
  numeralTiny: createNumeralStyle(17),
  numeralSmall: createNumeralStyle(21),
  numeral: createNumeralStyle(28),
  numeralLarge: createNumeralStyle(52),
  numeralHero: createNumeralStyle(64),
  numeralGiant: createNumeralStyle(108),
};

/** Display text is large already, so it follows the system's text size less than body text does. */
export const getMaxFontScale = (variant) => {
  const { fontSize } = typography[variant];
  if (fontSize >= 52) return 1;
  return fontSize >= 28 ? MAX_DISPLAY_FONT_SCALE : MAX_FONT_SCALE;
};
