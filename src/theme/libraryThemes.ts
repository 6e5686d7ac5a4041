import { DefaultTheme, type Theme as NavigationTheme } from '@react-navigation/native';
import type { MD3Theme } from 'react-native-paper';
import { configureFonts } from 'react-native-paper';
import type { Theme } from './theme';

const PAPER_FONTS = configureFonts({ config: { letterSpacing: 0 } });

/**
 * Assigns every MD3 color role, so that none of Paper's default colors shows. PaperProvider fills in the
 * other fields: importing its base themes would pull the whole library into the bundle.
 */
export function createPaperTheme({
  isDark,
  palette,
}: Theme): Pick<MD3Theme, 'version' | 'dark' | 'fonts' | 'colors'> {
  return {
    version: 3,
    dark: isDark,
    fonts: PAPER_FONTS,
    colors: {
      primary: palette.primary,
      onPrimary: palette.onPrimary,
      primaryContainer: palette.primaryContainer,
      onPrimaryContainer: palette.primary,
      secondary: palette.primary,
      onSecondary: palette.onPrimary,
      secondaryContainer: palette.primaryContainer,
      onSecondaryContainer: palette.primary,
      tertiary: palette.voltage,
      onTertiary: palette.onPrimary,
      tertiaryContainer: palette.surfaceVariant,
      onTertiaryContainer: palette.voltage,
      error: palette.error,
      onError: palette.onPrimary,
      errorContainer: palette.surfaceVariant,
      onErrorContainer: palette.error,
      background: palette.background,
      onBackground: palette.onSurface,
      surface: palette.surface,
      onSurface: palette.onSurface,
      surfaceVariant: palette.surfaceVariant,
      onSurfaceVariant: palette.onSurfaceVariant,
      surfaceDisabled: `${palette.onSurface}1F`,
      onSurfaceDisabled: `${palette.onSurface}61`,
      outline: palette.outline,
      outlineVariant: palette.outline,
      inverseSurface: palette.onSurface,
      inverseOnSurface: palette.surface,
      inversePrimary: palette.primaryContainer,
      shadow: '#000000',
      scrim: '#000000',
      backdrop: '#03050CA6',
      elevation: {
        level0: 'transparent',
        level1: palette.surface,
        level2: isDark ? palette.surfaceVariant : palette.surface,
        level3: palette.surface,
        level4: palette.surfaceVariant,
        level5: palette.surfaceVariant,
      },
    },
  };
}

export function createNavigationTheme({ isDark, palette }: Theme): NavigationTheme {
  return {
    dark: isDark,
    fonts: DefaultTheme.fonts,
    colors: {
      primary: palette.primary,
      background: palette.background,
      card: palette.background,
      text: palette.onSurface,
      border: palette.outline,
      notification: palette.error,
    },
  };
}
