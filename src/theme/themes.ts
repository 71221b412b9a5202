import type { Theme as NavigationTheme } from '@react-navigation/native';
import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';
import { type Colors, darkColors, lightColors } from './colors';
import { fontFamilies } from './typography';

export interface AppTheme extends MD3Theme {
  appColors: Colors;
}

function toFont(fontFamily: string) {
  return { fontFamily, fontWeight: 'normal' } as const;
}

function createTheme(baseTheme: MD3Theme, colors: Colors): AppTheme {
  return {
    ...baseTheme,
    appColors: colors,
    fonts: configureFonts({ config: toFont(fontFamilies.medium) }),
    colors: {
      ...baseTheme.colors,
      primary: colors.primary,
      onPrimary: colors.onPrimary,
      primaryContainer: colors.successContainer,
      onPrimaryContainer: colors.success,
      secondary: colors.primary,
      onSecondary: colors.onPrimary,
      secondaryContainer: colors.successContainer,
      onSecondaryContainer: colors.success,
      tertiary: colors.primary,
      onTertiary: colors.onPrimary,
      tertiaryContainer: colors.successContainer,
      onTertiaryContainer: colors.success,
      error: colors.error,
      onError: colors.onError,
      errorContainer: colors.errorContainer,
      onErrorContainer: colors.error,
      background: colors.background,
      onBackground: colors.text,
      surface: colors.surface,
      onSurface: colors.text,
      surfaceVariant: colors.surfaceVariant,
      onSurfaceVariant: colors.secondaryText,
      outline: colors.switchTrack,
      outlineVariant: colors.border,
      inverseSurface: colors.inverseSurface,
      inverseOnSurface: colors.inverseHeading,
      inversePrimary: colors.inverseAccent,
      backdrop: colors.scrim,
      elevation: {
        level0: 'transparent',
        level1: colors.surface,
        level2: colors.surface,
        level3: colors.surface,
        level4: colors.surface,
        level5: colors.surface,
      },
    },
  };
}

export const lightTheme = createTheme(MD3LightTheme, lightColors);

export const darkTheme = createTheme(MD3DarkTheme, darkColors);

export function toNavigationTheme({ dark, appColors }: AppTheme): NavigationTheme {
  return {
    dark,
    colors: {
      primary: appColors.primary,
      background: appColors.background,
      card: appColors.surface,
      text: appColors.heading,
      border: appColors.border,
      notification: appColors.error,
    },
    fonts: {
      regular: toFont(fontFamilies.regular),
      medium: toFont(fontFamilies.medium),
      bold: toFont(fontFamilies.bold),
      heavy: toFont(fontFamilies.extraBold),
    },
  };
}
