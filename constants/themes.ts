import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';
import { type Colors, DARK_COLORS, LIGHT_COLORS, OVERLAY_COLORS } from './colors';
import { FONT_FAMILIES, TEXT_SIZES } from './typography';

export type AppTheme = MD3Theme & { colors: Colors };

const PAPER_FONTS = configureFonts({ config: { fontFamily: FONT_FAMILIES.medium, fontWeight: 'normal' } });

function buildTheme(baseTheme: MD3Theme, colors: Colors): AppTheme {
  const { surface } = colors;
  return {
    ...baseTheme,
    // The calendar sets its days in bodySmall and its months in titleSmall.
    fonts: {
      ...PAPER_FONTS,
      bodySmall: { ...PAPER_FONTS.bodySmall, ...TEXT_SIZES.body },
      titleSmall: { ...PAPER_FONTS.titleSmall, ...TEXT_SIZES.body },
    },
    colors: {
      ...baseTheme.colors,
      ...colors,
      onPrimaryContainer: colors.primary,
      secondary: colors.primary,
      secondaryContainer: colors.primaryContainer,
      onSecondaryContainer: colors.primary,
      onBackground: colors.text,
      onSurface: colors.text,
      // The calendar draws this colour at 70% opacity, where textMuted has a contrast below 4.5.
      onSurfaceVariant: colors.text,
      outlineVariant: colors.outline,
      backdrop: OVERLAY_COLORS.scrim,
      elevation: {
        level0: 'transparent',
        level1: surface,
        level2: surface,
        level3: surface,
        level4: surface,
        level5: surface,
      },
    },
  };
}

export const LIGHT_THEME = buildTheme(MD3LightTheme, LIGHT_COLORS);
export const DARK_THEME = buildTheme(MD3DarkTheme, DARK_COLORS);
