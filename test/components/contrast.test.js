import { darkColors, heroColors, lightColors } from '../../src/theme/colors';

const MIN_TEXT_CONTRAST = 4.5;

const TEXT_COLORS_BY_BACKGROUND = {
  background: ['text', 'textMuted', 'accent', 'destructive'],
  surface: [
    'text',
    'textMuted',
    'accent',
    'forehand',
    'backhand',
    'swings',
    'speed',
    'heartRate',
    'destructive',
  ],
  surfaceRaised: ['text', 'textMuted', 'accent'],
  warningSurface: ['text', 'textMuted', 'warning'],
  destructiveSurface: ['text', 'textMuted', 'destructive'],
  button: ['onButton'],
  destructive: ['onButton'],
};

/** Relative luminance as WCAG 2 defines it, for a colour written as #RRGGBB. */
const calculateLuminance = (hexColor) => {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((digits) => {
    const channel = parseInt(digits, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
};

const calculateContrast = (...hexColors) => {
  const luminances = hexColors.map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
};

const listLowContrastColors = (colors, background, textColors) =>
  textColors.filter(
    (name) => calculateContrast(colors[name], colors[background]) < MIN_TEXT_CONTRAST,
  );

describe.each([
  ['dark', darkColors],
  ['light', lightColors],
])('the %s theme', (_name, colors) => {
  it.each(Object.entries(TEXT_COLORS_BY_BACKGROUND))(
    'has a text contrast of 4.5 on %s',
    (background, textColors) => {
      expect(listLowContrastColors(colors, background, textColors)).toEqual([]);
    },
  );
});

describe('the hero gradient', () => {
  it.each(['heroStart', 'heroEnd'])('has a text contrast of 4.5 on %s', (background) => {
    expect(listLowContrastColors(heroColors, background, ['text', 'textMuted', 'accent'])).toEqual(
      [],
    );
  });
});
