import { create } from 'twrnc';
import { darkColors, heroColors, lightColors } from './colors';
import { createPaperTheme } from './paperTheme';

export const MIN_TOUCH_TARGET = 44;
export const TAB_BAR_HEIGHT = 64;

const createTheme = (colors, isDark) => ({
  colors,
  isDark,
  allowsFontScaling: true,
  paperTheme: createPaperTheme(colors, isDark),
  // Tailwind's spacing steps 1, 2, 3, 4, 6, 8 and 12 are the design's 4 to 48 points.
  tw: create({
    theme: {
      extend: {
        colors,
        borderRadius: { card: '20px', hero: '24px' },
        minHeight: { touch: `${MIN_TOUCH_TARGET}px` },
        minWidth: { touch: `${MIN_TOUCH_TARGET}px` },
      },
    },
  }),
});

export const darkTheme = createTheme(darkColors, true);
export const lightTheme = createTheme(lightColors, false);
export const heroTheme = createTheme(heroColors, true);
