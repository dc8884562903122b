import { configureFonts, MD3DarkTheme, MD3LightTheme } from 'react-native-paper';
import { fontFamilies } from './typography';

const fonts = configureFonts({
  config: { fontFamily: fontFamilies.medium, fontWeight: 'normal', letterSpacing: 0 },
});

export const createPaperTheme = (colors, isDark) => {
  const baseTheme = isDark ? MD3DarkTheme : MD3LightTheme;
  return {
    ...baseTheme,
    fonts,
    colors: {
      ...baseTheme.colors,
      primary: colors.button,
      onPrimary: colors.onButton,
      primaryContainer: colors.surfaceRaised,
      onPrimaryContainer: colors.text,
      secondaryContainer: colors.button,
      onSecondaryContainer: colors.onButton,
      error: colors.destructive,
      background: colors.surface,
      surface: colors.surface,
      onSurface: colors.text,
      surfaceVariant: colors.surfaceRaised,
      onSurfaceVariant: colors.textMuted,
      outline: colors.textMuted,
      outlineVariant: colors.border,
      inverseSurface: colors.text,
      inverseOnSurface: colors.background,
      inversePrimary: isDark ? colors.heroStart : colors.lime,
      backdrop: colors.backdrop,
      elevation: {
        ...baseTheme.colors.elevation,
        level1: colors.surface,
        level2: isDark ? colors.surfaceRaised : colors.surface,
        level3: colors.surface,
      },
    },
  };
};
